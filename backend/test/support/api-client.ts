import { randomUUID } from 'node:crypto';

type Headers = Record<string, string>;

/** `request` returns any response. The other methods return the body of a 2xx, or throw. */
export function createApiClient(baseUrl: string, defaultHeaders: Headers = {}) {
  async function request(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** The thrown error has the fields of the error body, for `rejects.toMatchObject({ code })`. */
  async function requestBody(method: string, path: string, body?: unknown, headers?: Headers) {
    const response = await request(method, path, body, headers);
    if (response.status < 300) return response.body;
    throw Object.assign(new Error(), { name: `${method} ${path}` }, response.body);
  }

  return {
    request,
    get: (path: string) => requestBody('GET', path),
    post: (path: string, body: unknown = {}, idempotencyKey: string = randomUUID()) =>
      requestBody('POST', path, body, { 'Idempotency-Key': idempotencyKey }),
    put: (path: string, body: unknown) => requestBody('PUT', path, body),
    patch: (path: string, body: unknown) => requestBody('PATCH', path, body),
    delete: (path: string, body?: unknown) => requestBody('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createFileForm(content: Buffer, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([content]), fileName);
  return form;
}
