import { apiErrorBodySchema, isInputErrorCode, LIMITS, POLICY } from '@wantaem/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormat } from './useFormat';

const codedErrorSchema = z.object({
  code: z.enum([...apiErrorBodySchema.shape.code.options, 'NETWORK', 'TIMEOUT']),
  details: z
    .object({
      minSubtotal: z.number(),
      retryAfterSeconds: z.number(),
      fields: z.array(z.object({ code: z.string().optional() })),
    })
    .partial()
    .nullish(),
});

/** Translates a schema issue's message, which is an `InputErrorCode`. */
export function useInputErrorMessage(): (code: string | undefined) => string {
  const { t } = useTranslation();
  const { formatVatu } = useFormat();
  return useCallback(
    (code) =>
      code && isInputErrorCode(code)
        ? t(`errors.input.${code}`, {
            minTopUp: formatVatu(POLICY.topUp.minAmount),
            maxTopUp: formatVatu(POLICY.topUp.maxAmount),
            maxWeightKg: LIMITS.parcelWeightKg,
          })
        : t('errors.api.VALIDATION_FAILED'),
    [t, formatVatu],
  );
}

/** Translates an `ApiError` or a quote's `couponError`. Any other value gets a general message. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatVatu, formatDuration } = useFormat();
  const getInputErrorMessage = useInputErrorMessage();
  return useCallback(
    (error) => {
      const { data } = codedErrorSchema.safeParse(error);
      if (!data) return t('errors.unknown');
      const { fields, minSubtotal, retryAfterSeconds } = data.details ?? {};
      if (fields) return getInputErrorMessage(fields[0]?.code);
      if (data.code === 'COUPON_MIN_SUBTOTAL' && minSubtotal) {
        return t('errors.couponMinSubtotal', { amount: formatVatu(minSubtotal) });
      }
      if (data.code === 'RATE_LIMITED' && retryAfterSeconds) {
        const duration = formatDuration(Math.ceil(retryAfterSeconds / 60));
        return t('errors.retryAfter', { duration });
      }
      return t(`errors.api.${data.code}`);
    },
    [t, formatVatu, formatDuration, getInputErrorMessage],
  );
}
