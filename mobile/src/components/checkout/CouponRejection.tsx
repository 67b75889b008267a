import type { ReactElement } from 'react';
import { useErrorMessage } from '../../i18n';
import { FieldError } from '../FieldError';
import type { Checkout } from './useCheckout';

export function CouponRejection({ checkout }: { checkout: Checkout }): ReactElement {
  const getErrorMessage = useErrorMessage();
  const couponError = checkout.quote?.couponError;
  return (
    <FieldError
      message={couponError && getErrorMessage({ code: couponError.code, details: couponError })}
    />
  );
}
