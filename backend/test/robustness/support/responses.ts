import { apiErrorBodySchema } from '@wantaem/domain';
import { expect } from 'vitest';
import { z } from 'zod';
import type { Route } from './routes.ts';

/** Returns a check that a response is no 5xx, and has exactly the documented fields. */
export function createResponseCheck({ responseSchema }: Route) {
  const successSchema = responseSchema ? z.fromJSONSchema(responseSchema) : z.instanceof(Buffer);
  return ({ status, body }: { status: number; body: unknown }, description?: string) => {
    expect.soft(status, description).toBeLessThan(500);
    const { error } = (status < 300 ? successSchema : apiErrorBodySchema).safeParse(body);
    expect.soft(error && z.prettifyError(error), description).toBeUndefined();
  };
}
