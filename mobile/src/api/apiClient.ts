import type { Photo } from '../platform';
import { ApiError, hasErrorCode } from './apiError';
import type { Credentials } from './credentials';
import type { HttpRequest, SendRequest } from './transport';

/** Enough for a photo of 500 KB at 40 kbit/s. */
const PHOTO_TIMEOUT_MS = 120_000;

interface ReadOptions {
  params?: object;
  signal?: AbortSignal;
}

/** A write is retried only if it has `idempotencyKey` or `isIdempotent`. */
interface WriteOptions extends ReadOptions {
  idempotencyKey?: string;
  isIdempotent?: boolean;
}

type Write = <Result = void>(
  path: string,
  body?: object,
  options?: WriteOptions,
) => Promise<Result>;

/** Each method resolves with the response body and rejects with an `ApiError`. */
export interface ApiClient {
  get: <Result>(path: string, options?: ReadOptions) => Promise<Result>;
  post: Write;
  patch: Write;
  delete: Write;
  /** `onProgress` receives the fraction sent, from 0 to 1. */
  uploadPhoto: <Result>(
    path: string,
    photo: Photo,
    onProgress?: (fraction: number) => void,
  ) => Promise<Result>;
  downloadPhoto: (path: string, options?: ReadOptions) => Promise<Blob>;
}

export function createApiClient(
  sendRequest: SendRequest,
  getCredentials: () => Credentials | null,
): ApiClient {
  async function sendAuthenticated<Result>(request: HttpRequest): Promise<Result> {
    const credentials = getCredentials();
    if (!credentials) return sendRequest(request);

    const sendWithToken = (accessToken: string) =>
      sendRequest<Result>({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      });

    const { accessToken } = credentials.tokens;
    const result = await sendWithToken(accessToken).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'UNAUTHENTICATED') || credentials !== getCredentials()) throw error;
      await credentials.refreshTokens(accessToken);
      return sendWithToken(credentials.tokens.accessToken);
    });

    // A late response must not reach the next customer's cache.
    if (credentials !== getCredentials()) {
      throw new ApiError('UNAUTHENTICATED', `Signed out during the request: url=${request.url}`);
    }
    return result;
  }

  function createWrite(method: string): Write {
    return (url, data, { idempotencyKey, isIdempotent = !!idempotencyKey, ...options } = {}) =>
      sendAuthenticated({
        ...options,
        method,
        url,
        data: data ?? {},
        isIdempotent,
        headers: { 'Idempotency-Key': idempotencyKey },
      });
  }

  return {
    get: (url, options) => sendAuthenticated({ ...options, url, isIdempotent: true }),
    post: createWrite('POST'),
    patch: createWrite('PATCH'),
    delete: createWrite('DELETE'),
    uploadPhoto: (url, photo, onProgress) => {
      const form = new FormData();
      photo.appendTo(form, 'file');
      return sendAuthenticated({
        method: 'POST',
        url,
        data: form,
        // Android refuses a form under axios's default content type; each platform adds the boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: PHOTO_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
      });
    },
    downloadPhoto: (url, options) =>
      sendAuthenticated({
        ...options,
        url,
        responseType: 'blob',
        timeout: PHOTO_TIMEOUT_MS,
        isIdempotent: true,
      }),
  };
}
