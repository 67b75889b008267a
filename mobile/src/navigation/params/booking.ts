import type { Order, OrderInputOf, ServiceOffer } from '@wantaem/domain';

/** An earlier order, whose values prefill the parcel form. */
export type ParcelTemplate = Pick<Order, 'pickup' | 'dropoff' | 'parcel'>;

export type BookingParamList = {
  ParcelForm: { template: ParcelTemplate } | undefined;
  ParcelCheckout: { input: OrderInputOf<'parcel'> };
  Services: undefined;
  ServiceDetail: { offerId: string };
  SlotPicker: { offerId: string };
  ServiceCheckout: { offer: ServiceOffer; slotStart: string; hours: number };
};
