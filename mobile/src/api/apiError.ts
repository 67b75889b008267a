import { apiErrorBodySchema, type ApiErrorBody, type ApiErrorCode } from '@wantaem/domain';
import { AxiosError } from 'axios';

export type ClientErrorCode = ApiErrorCode | 'NETWORK' | 'TIMEOUT';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ClientErrorCode,
    message: string = code,
    readonly details?: ApiErrorBody['details'],
  ) {
    super(message);
  }
}

/** For responses without a JSON error body: those of a reverse proxy, and binary downloads. */
const CODES_BY_STATUS: Partial<Record<number, ClientErrorCode>> = {
  401: 'UNAUTHENTICATED',
  413: 'PAYLOAD_TOO_LARGE',
  502: 'NETWORK',
  503: 'NETWORK',
  504: 'TIMEOUT',
};

export function convertAxiosError(
  { code, config, message, response }: AxiosError,
  elapsedMs: number,
): ApiError {
  if (!response?.status) {
    // React Native on Android reports an expired timeout as a network error.
    const isTimeout = code === AxiosError.ETIMEDOUT || elapsedMs >= (config?.timeout ?? Infinity);
    return new ApiError(isTimeout ? 'TIMEOUT' : 'NETWORK', message);
  }
  const { data: body } = apiErrorBodySchema.safeParse(response.data);
  return body
    ? new ApiError(body.code, body.message, body.details)
    : new ApiError(CODES_BY_STATUS[response.status] ?? 'INTERNAL_ERROR', message);
}

export function hasErrorCode(error: unknown, ...codes: ClientErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** After a transient error the request may or may not have taken effect. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'NETWORK', 'TIMEOUT', 'SERVICE_UNAVAILABLE', 'INTERNAL_ERROR');
}
