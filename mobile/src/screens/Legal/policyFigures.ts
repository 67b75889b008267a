import { LIMITS, POLICY, TARIFFS } from '@wantaem/domain';
import type { Formatter } from '../../i18n';

/** The placeholders of legal.json, taken from the constants that the backend enforces. */
export function getPolicyFigures({
  formatVatu,
  formatNumber,
  formatDistance,
}: Formatter): Record<string, string | number> {
  const { taxi, localParcel, regionalParcel, foodDelivery } = TARIFFS;
  const { cancellation, loyalty } = POLICY;
  return {
    taxiBase: formatVatu(taxi.base),
    taxiPerKm: formatVatu(taxi.perKm),
    taxiPerMinute: formatVatu(taxi.perMinute),
    taxiMinimum: formatVatu(taxi.minimum),
    premiumMultiplier: formatNumber(taxi.premiumMultiplier),
    localBase: formatVatu(localParcel.base),
    localPerKm: formatVatu(localParcel.perKm),
    regionalBase: formatVatu(regionalParcel.base),
    regionalPerKg: formatVatu(regionalParcel.perKg),
    maxWeightKg: LIMITS.parcelWeightKg,
    deliveryBase: formatVatu(foodDelivery.base),
    deliveryPerKm: formatVatu(foodDelivery.perKm),
    includedDistance: formatDistance(foodDelivery.includedKm),
    flatFee: formatVatu(cancellation.flatFee),
    serviceFeePercent: cancellation.serviceFeePercent,
    serviceFreeHours: cancellation.serviceFreeHours,
    cashBlockingAmount: formatVatu(POLICY.cashBlockingAmountDue),
    refundWindowHours: POLICY.refundWindowHours,
    returnWindowDays: POLICY.returnWindowDays,
    vatuPerPoint: formatVatu(loyalty.vatuPerPoint),
    redemptionPoints: loyalty.redemptionPoints,
    redemptionValue: formatVatu(loyalty.redemptionValue),
    deletionGraceDays: POLICY.deletionGraceDays,
  };
}
