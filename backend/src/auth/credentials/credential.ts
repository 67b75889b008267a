import { MINUTE_MS } from '@wantaem/domain';
import type { Principal } from '../../common/access.ts';

/** A verified access token or API key. */
export interface Credential {
  /** The id of the session or of the API key, which is what a revocation names. */
  id: string;
  principal: Principal;
  expiresAtMs: number;
}

export const CREDENTIAL_CACHE_TTL_MS = 15 * MINUTE_MS;

/** A revocation must outlive every cache entry that it invalidates. */
export const REVOCATION_RETENTION_MS = 2 * CREDENTIAL_CACHE_TTL_MS;
