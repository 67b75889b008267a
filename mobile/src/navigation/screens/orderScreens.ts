import { AddressesScreen } from '../../screens/Addresses/AddressesScreen';
import { AddressFormScreen } from '../../screens/Addresses/AddressFormScreen';
import { AddressPickerScreen } from '../../screens/Addresses/AddressPickerScreen';
import { AddressPinScreen } from '../../screens/Addresses/AddressPinScreen';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';
import { TaxiBookingScreen } from '../../screens/Taxi/TaxiBookingScreen';
import { OrderTrackingScreen } from '../../screens/Tracking/OrderTrackingScreen';

export const orderScreens = {
  Addresses: AddressesScreen,
  AddressForm: AddressFormScreen,
  AddressPicker: AddressPickerScreen,
  AddressPin: AddressPinScreen,
  TaxiBooking: TaxiBookingScreen,
  OrderTracking: OrderTrackingScreen,
  Orders: OrdersScreen,
};
