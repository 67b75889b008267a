import * as z from 'zod';

/** Each code's HTTP status and default message. The app translates by code. */
export const API_ERRORS = {
  VALIDATION_FAILED: [400, 'Validation failed'],
  INVALID_IMAGE: [400, 'The file is not a JPEG, PNG or WebP image within the pixel limit'],
  PHONE_NOT_MOBILE: [400, 'An SMS requires a mobile number'],
  SMS_COUNTRY_UNSUPPORTED: [400, 'SMS is not sent to this country'],
  UNAUTHENTICATED: [401, 'Missing or invalid credentials'],
  INVALID_CREDENTIALS: [401, 'Invalid email or password'],
  INVALID_CODE: [401, 'Invalid or expired code'],
  INVALID_REFRESH_TOKEN: [401, 'Invalid refresh token'],
  INVALID_SOCIAL_TOKEN: [401, 'Invalid identity token'],
  FORBIDDEN: [403, 'These credentials do not permit this action'],
  NOT_FOUND: [404, 'Not found'],
  EMAIL_TAKEN: [409, 'The email is already registered'],
  PHONE_TAKEN: [409, 'The phone number signs in to another account'],
  ACTIVE_ORDERS_EXIST: [409, 'The account has active orders'],
  DELETION_PENDING: [409, 'The account has a pending deletion request'],
  INSUFFICIENT_BALANCE: [409, 'Insufficient balance'],
  INSUFFICIENT_POINTS: [409, 'Insufficient loyalty points'],
  CASH_UNAVAILABLE: [409, 'Cash is unavailable until amountDue is paid'],
  TOO_MANY_UNPAID_ORDERS: [409, 'The limit of unpaid active orders is reached'],
  TOO_MANY_PENDING_TOP_UPS: [409, 'The limit of pending top-ups is reached'],
  PRICE_CHANGED: [409, 'The total differs from expectedTotal'],
  CANCEL_FEE_CHANGED: [409, 'The cancellation fee exceeds expectedFee'],
  INVALID_TRANSITION: [409, 'Invalid status transition'],
  DRIVER_BUSY: [409, 'The driver already has an active order'],
  OUT_OF_STOCK: [409, 'Out of stock'],
  SLOT_UNAVAILABLE: [409, 'The slot is unavailable'],
  PROVIDER_CLOSED: [409, 'The provider is closed'],
  REFUND_EXCEEDS_PAID: [409, 'The refund exceeds the refundable amount'],
  REFUND_NOT_ELIGIBLE: [409, 'The order is not eligible for a refund'],
  RETURN_NOT_ELIGIBLE: [409, 'The items are not eligible for a return'],
  RATING_NOT_ALLOWED: [409, 'Only a completed order can be rated, once'],
  TRANSFER_NOT_PENDING: [409, 'The bank transfer is not pending'],
  DEPOSIT_CONFLICT: [409, 'The request conflicts with the recorded bank deposit'],
  COUPON_CODE_TAKEN: [409, 'The coupon code already exists'],
  IDEMPOTENCY_KEY_VOIDED: [409, 'The Idempotency-Key was voided'],
  PAYLOAD_TOO_LARGE: [413, 'The request body exceeds the size limit'],
  IDEMPOTENCY_KEY_REUSED: [422, 'The Idempotency-Key was used with another request'],
  NO_ROUTE: [422, 'No road connects the two points'],
  ITEM_UNAVAILABLE: [422, 'The item is unavailable'],
  INVALID_OPTIONS: [422, 'Invalid item options'],
  ORDER_TOO_LARGE: [422, 'The total exceeds the maximum amount'],
  COUPON_NOT_FOUND: [422, 'Coupon not found'],
  COUPON_EXPIRED: [422, 'Coupon expired'],
  COUPON_MIN_SUBTOTAL: [422, 'The subtotal is below minSubtotal'],
  COUPON_WRONG_SERVICE: [422, 'The coupon does not apply to this service'],
  COUPON_EXHAUSTED: [422, 'The coupon has no uses left'],
  RATE_LIMITED: [429, 'Rate limit exceeded'],
  INTERNAL_ERROR: [500, 'Internal server error'],
  SMS_UNAVAILABLE: [503, 'The SMS could not be sent'],
  SERVICE_UNAVAILABLE: [503, 'Service unavailable'],
} as const satisfies Record<string, readonly [statusCode: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiErrorBodySchema = z.object({
  statusCode: z.int(),
  code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string(),
  /**
   * VALIDATION_FAILED: `fields: {path, code?, message}[]`. PRICE_CHANGED: `total`.
   * CANCEL_FEE_CHANGED: `fee`. COUPON_MIN_SUBTOTAL: `minSubtotal`. RATE_LIMITED: `retryAfterSeconds`.
   * ITEM_UNAVAILABLE, INVALID_OPTIONS, OUT_OF_STOCK: `lineIndex`, `refId`, and `group` or `stock`.
   */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
