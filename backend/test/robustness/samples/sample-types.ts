import type { Customer, Operator } from '../../support/actors.ts';
import type { ApiClient } from '../../support/api-client.ts';
import type { TestServer } from '../../support/test-server.ts';

export interface SampleRequest {
  /** Defaults to a client with the route's first role. */
  client?: ApiClient;
  /** The value of the route's path parameter. */
  id?: string;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface SampleContext {
  server: TestServer;
  operator: Operator;
  /** A new customer. */
  customer: Customer;
}

type SampleFactory = (context: SampleContext) => SampleRequest | Promise<SampleRequest>;

/** Requests that succeed, by route name. They leave out every optional field. */
export type Samples = Record<string, SampleFactory | SampleFactory[]>;
