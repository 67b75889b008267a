import type { CouponInput } from '@wantaem/domain';

/** `expiryDayOffset` counts from the day of seeding. */
export const COUPONS: (Omit<CouponInput, 'expiresAt'> & { expiryDayOffset: number })[] = [
  { code: 'KRISMAS', kind: 'percent', value: 10, expiryDayOffset: -1 },
  {
    code: 'EAPOT',
    kind: 'fixed',
    value: 300,
    services: ['taxi'],
    minSubtotal: 1000,
    usesPerUser: 2,
    expiryDayOffset: 180,
  },
  {
    code: 'WELKAM',
    kind: 'percent',
    value: 20,
    services: ['food'],
    minSubtotal: 500,
    expiryDayOffset: 90,
  },
];
