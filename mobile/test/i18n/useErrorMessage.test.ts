import { renderHook } from '@testing-library/react-native';
import { ApiError } from '../../src/api/apiError';
import { useErrorMessage } from '../../src/i18n';

it.each([
  [new ApiError('INSUFFICIENT_BALANCE'), 'Insufficient balance'],
  [new ApiError('RATE_LIMITED', '', { retryAfterSeconds: 61 }), 'Try again in 2 min.'],
  [new ApiError('VALIDATION_FAILED', '', { fields: [{ code: 'TOO_LONG' }] }), 'This is too long'],
  [new ApiError('VALIDATION_FAILED', '', { fields: [{ path: 'id' }] }), 'Check what you entered'],
  [{ code: 'COUPON_MIN_SUBTOTAL', details: { minSubtotal: 1500 } }, 'at least 1,500'],
  [new TypeError('undefined is not a function'), 'Something went wrong.'],
])('translates %j', async (error, expectedText) => {
  const { result } = await renderHook(useErrorMessage);
  expect(result.current(error)).toContain(expectedText);
});
