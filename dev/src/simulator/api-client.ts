import { apiErrorBodySchema, LIMITS, type ApiErrorBody, type Page } from '@wantaem/domain';
import { randomUUID } from 'node:crypto';

class RequestError extends Error {
  readonly statusCode: number;

  constructor(request: string, body: ApiErrorBody) {
    super(`${request} failed: ${JSON.stringify(body)}`);
    this.statusCode = body.statusCode;
  }
}

/** For `catch`: 404 and 409 are expected when another party changed the entity first. */
export function ignoreConflict(error: unknown): null {
  if (error instanceof RequestError && [404, 409].includes(error.statusCode)) return null;
  throw error;
}

export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly credentials: Record<string, string> = {},
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  /** Returns the first page, which holds the newest entities. */
  async listItems<Item>(path: string, query: Record<string, string> = {}): Promise<Item[]> {
    const parameters = new URLSearchParams({ limit: String(LIMITS.pageSize), ...query });
    const page = await this.get<Page<Item>>(`${path}?${parameters.toString()}`);
    return page.items;
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendJson('POST', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendJson('PATCH', path, body);
  }

  async putImage(path: string, image: Buffer): Promise<void> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(image)]), 'image.jpg');
    await this.sendRequest('PUT', path, form);
  }

  private sendJson<Result>(method: string, path: string, body: object): Promise<Result> {
    return this.sendRequest(method, path, JSON.stringify(body), {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    });
  }

  private async sendRequest<Result>(
    method: string,
    path: string,
    body?: string | FormData,
    headers?: Record<string, string>,
  ): Promise<Result> {
    const response = await fetch(this.apiUrl + path, {
      method,
      body,
      headers: { ...this.credentials, ...headers },
    });
    const result: unknown = response.status === 204 ? null : await response.json();
    if (!response.ok) throw new RequestError(`${method} ${path}`, apiErrorBodySchema.parse(result));
    return result as Result;
  }
}
