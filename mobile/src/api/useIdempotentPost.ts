import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useApi } from './ApiContext';

/** Reuses the `Idempotency-Key` while the same request is repeated after a failure. */
export function useIdempotentPost(): <Result>(path: string, body: object) => Promise<Result> {
  const api = useApi();
  const attemptRef = useRef<{ fingerprint: string; idempotencyKey: string }>(null);
  return async <Result>(path: string, body: object) => {
    const fingerprint = JSON.stringify([path, body]);
    if (attemptRef.current?.fingerprint !== fingerprint) {
      attemptRef.current = { fingerprint, idempotencyKey: randomUUID() };
    }
    const { idempotencyKey } = attemptRef.current;
    const result = await api.post<Result>(path, body, { idempotencyKey });
    attemptRef.current = null;
    return result;
  };
}
