export { AddressList } from './AddressList';
export { DeliveryAddressChip } from './DeliveryAddressChip';
export { DeliveryAddressRow } from './DeliveryAddressRow';
export { LocationBanner } from './LocationBanner';
export {
  areStopsIdentical,
  createAddress,
  formatAddress,
  getAddressName,
  type SelectedAddress,
} from './selectedAddress';
export { StopMarker } from './StopMarker';
export { TripCard } from './TripCard';
export { completeAddressSelection, useAddressPicker } from './useAddressPicker';
export { useCurrentAddress, useDefaultPickup, usePositionAddress } from './usePositionAddress';
export { useDeliveryAddress } from './useDeliveryAddress';
export { useDeviceLocation } from './useDeviceLocation';
export { useKnownAddresses } from './useKnownAddresses';
