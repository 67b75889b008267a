import { API_ERRORS, type ApiErrorCode } from '@wantaem/domain';
import axios, { AxiosError } from 'axios';

export function createHttpError(status: number, data: unknown) {
  return new AxiosError(`Status ${status}`, undefined, undefined, undefined, { status, data });
}

export function createErrorResponse(code: ApiErrorCode, details?: object) {
  const [statusCode, message] = API_ERRORS[code];
  return createHttpError(statusCode, { statusCode, code, message, details });
}

export const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const TIMEOUT_ERROR = new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);

/**
 * Answers the requests of axios instances created afterwards. `routes` maps `'GET /me'` to a
 * response body, an error, or a function of the request that returns either.
 */
export function installFakeServer(routes = {}) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { ...config, route, body };
    requests.push(request);
    const handler = routes[route] ?? createErrorResponse('NOT_FOUND');
    const data = typeof handler === 'function' ? await handler(request) : handler;
    if (axios.isAxiosError(data)) throw data;
    return { status: 200, statusText: 'OK', headers: {}, config, data };
  };
  return { routes, getRequests: (route) => requests.filter((request) => request.route === route) };
}
