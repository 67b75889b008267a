export type BookingParamList = {
  ParcelForm: undefined;
  Services: undefined;
  ServiceDetail: { offerId: string };
  SlotPicker: { offerId: string };
};
