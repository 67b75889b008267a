import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { createApiClient, type ApiClient } from '../../../backend/test/support/api-client.ts';

const MAX_ATTEMPT_COUNT = 200;
const BACKOFF_STEP_MS = 5;

interface LoadBalancer {
  instances: { url: string }[];
  requestCount: number;
  /** A refused connection is not counted, because its request had no chance of an effect. */
  retryCounts: { network: number; unavailable: number };
}

/** Sends to the instances in turn, and repeats a request unchanged after a network error or 503. */
export function createRetryingClient(balancer: LoadBalancer, headers: Record<string, string> = {}) {
  const { instances, retryCounts } = balancer;

  async function sendWithRetries(sendRequest: (client: ApiClient) => Promise<unknown>) {
    const firstIndex = balancer.requestCount++;
    for (let attemptIndex = 0; ; attemptIndex++) {
      const { url } = instances[(firstIndex + attemptIndex) % instances.length];
      try {
        return await sendRequest(createApiClient(url, headers));
      } catch (error) {
        const isTransient = error instanceof TypeError || error.statusCode === 503;
        if (!isTransient || attemptIndex === MAX_ATTEMPT_COUNT) throw error;
        if (error.statusCode === 503) retryCounts.unavailable++;
        else if (error.cause?.code !== 'ECONNREFUSED') retryCounts.network++;
        await setTimeout(attemptIndex * BACKOFF_STEP_MS);
      }
    }
  }

  return {
    get: (path: string) => sendWithRetries((client) => client.get(path)),
    post: (path: string, body?: unknown, idempotencyKey = randomUUID()) =>
      sendWithRetries((client) => client.post(path, body, idempotencyKey)),
  };
}
