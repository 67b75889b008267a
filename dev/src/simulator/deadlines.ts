import type { Database } from '@wantaem/backend';

/** Takes the id of an order or a top-up. */
export type ExpireDeadline = (id: string) => Promise<void>;

/**
 * The only control that bypasses the API, which cannot skip 24 hours. It moves the deadline to
 * the present, and the backend's own job enforces it.
 */
export async function expireDeadline({ pool }: Database, id: string): Promise<void> {
  for (const table of ['orders', 'bank_transfers']) {
    await pool.query(
      `UPDATE ${table} SET expires_at = now() WHERE id = $1 AND expires_at IS NOT NULL`,
      [id],
    );
  }
}
