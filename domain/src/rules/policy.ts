/** The figures that the backend enforces and the app's policy pages state. */
export const POLICY = {
  cancellation: { flatFee: 200, serviceFeePercent: 10, serviceFreeHours: 2 },
  refundWindowHours: 48,
  returnWindowDays: 7,
  loyalty: {
    vatuPerPoint: 100,
    redemptionPoints: 100,
    redemptionValue: 100,
    couponValidityDays: 365,
  },
  topUp: { minAmount: 100, maxAmount: 200_000, maxPendingCount: 5, slipTimeoutDays: 7 },
  /** Cash is unavailable from this `amountDue`. */
  cashBlockingAmountDue: 1000,
  maxUnpaidOrderCount: 10,
  maxAwaitingPaymentOrderCount: 3,
  dispatchRadiusKm: 30,
  positionDelaySeconds: 60,
  regionalParcelDays: 3,
  bookingHorizonDays: 14,
  deletionGraceDays: 14,
} as const;

export const LIMITS = {
  nameLength: 100,
  addressLength: 200,
  noteLength: 500,
  descriptionLength: 4000,
  orderLineCount: 100,
  quantity: 99,
  parcelWeightKg: 20,
  serviceHours: 12,
  pageSize: 100,
  photoBytes: 15 * 1024 * 1024,
} as const;
