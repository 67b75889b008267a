import type { PaymentMethod, Service } from '@wantaem/domain';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

export const SERVICE_ICONS: Record<Service, LucideIcon> = {
  taxi: CarTaxiFront,
  food: Utensils,
  parcel: Package,
  shop: ShoppingBag,
  service: Wrench,
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  wallet: Wallet,
  cash: Banknote,
  bank: Landmark,
};
