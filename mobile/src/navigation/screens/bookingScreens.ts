import { ParcelCheckoutScreen } from '../../screens/Parcel/ParcelCheckoutScreen';
import { ParcelFormScreen } from '../../screens/Parcel/ParcelFormScreen';
import { ServiceCheckoutScreen } from '../../screens/Services/ServiceCheckoutScreen';
import { ServiceDetailScreen } from '../../screens/Services/ServiceDetailScreen';
import { ServicesScreen } from '../../screens/Services/ServicesScreen';
import { SlotPickerScreen } from '../../screens/Services/SlotPickerScreen';

export const bookingScreens = {
  ParcelForm: ParcelFormScreen,
  ParcelCheckout: ParcelCheckoutScreen,
  Services: ServicesScreen,
  ServiceDetail: ServiceDetailScreen,
  SlotPicker: SlotPickerScreen,
  ServiceCheckout: ServiceCheckoutScreen,
};
