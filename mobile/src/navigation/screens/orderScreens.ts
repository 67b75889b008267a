import { AddressesScreen } from '../../screens/Addresses/AddressesScreen';
import { AddressFormScreen } from '../../screens/Addresses/AddressFormScreen';
import { AddressPickerScreen } from '../../screens/Addresses/AddressPickerScreen';
import { AddressPinScreen } from '../../screens/Addresses/AddressPinScreen';
import { OrdersScreen } from '../../screens/Orders/OrdersScreen';

export const orderScreens = {
  Addresses: AddressesScreen,
  AddressForm: AddressFormScreen,
  AddressPicker: AddressPickerScreen,
  AddressPin: AddressPinScreen,
  Orders: OrdersScreen,
};
