import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { useConnectionStore } from '../stores/connectionStore';
import { convertAxiosError, hasErrorCode, isTransientError } from './apiError';
import { synchronizeClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 500;

export interface HttpRequest extends AxiosRequestConfig {
  headers?: Record<string, string | undefined>;
  /** Allows one retry after a transient error. */
  isIdempotent?: boolean;
}

export type SendRequest = <Result>(request: HttpRequest) => Promise<Result>;

/** Sends requests with the timeout and the retry, and records the server's reachability and time. */
export function createTransport(apiUrl: string): SendRequest {
  const http = axios.create({
    baseURL: apiUrl,
    // Paths come from responses too, and the bearer token must never go to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Result>({ isIdempotent, ...config }: HttpRequest): Promise<Result> {
    const sentAtMs = Date.now();
    try {
      const { data, headers } = await http.request<Result>(config);
      synchronizeClock(String(headers.date), sentAtMs);
      useConnectionStore.setState({ isServerReachable: true });
      return data;
    } catch (cause) {
      if (!isAxiosError(cause) || config.signal?.aborted) throw cause;
      const error = convertAxiosError(cause, Date.now() - sentAtMs);
      if (isIdempotent && isTransientError(error)) {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
        return sendRequest(config);
      }
      if (hasErrorCode(error, 'NETWORK')) useConnectionStore.setState({ isServerReachable: false });
      throw error;
    }
  }

  return sendRequest;
}
