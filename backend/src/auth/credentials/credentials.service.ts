import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { ApiError } from '../../common/api-error.ts';
import { Clock } from '../../common/clock.ts';
import { ApiKeysService } from '../api-keys/api-keys.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { CREDENTIAL_CACHE_TTL_MS, type Credential } from './credential.ts';
import { RevocationsService } from './revocations.service.ts';

const MAX_CACHED_CREDENTIAL_COUNT = 50_000;

/** Verifies a token or key against the database once, and from memory afterwards. */
@Injectable()
export class CredentialsService {
  private readonly cache = new LRUCache<string, Credential>({
    max: MAX_CACHED_CREDENTIAL_COUNT,
    ttl: CREDENTIAL_CACHE_TTL_MS,
  });

  constructor(
    private readonly apiKeys: ApiKeysService,
    private readonly sessions: SessionsService,
    private readonly revocations: RevocationsService,
    private readonly clock: Clock,
  ) {}

  async verifyCredential(type: 'accessToken' | 'apiKey', secret: string): Promise<Credential> {
    const cacheKey = hash('sha256', `${type}:${secret}`, 'base64');
    let credential = this.cache.get(cacheKey);
    if (!credential) {
      credential = await (type === 'apiKey' ? this.apiKeys : this.sessions).findCredential(secret);
      if (credential) this.cache.set(cacheKey, credential);
    } else if (this.revocations.isStale()) {
      await this.revocations.pollRevocations();
    }
    if (!credential || !this.isActive(credential)) throw new ApiError('UNAUTHENTICATED');
    return credential;
  }

  isActive({ id, expiresAtMs }: Credential): boolean {
    return this.clock.now().getTime() < expiresAtMs && !this.revocations.isRevoked(id);
  }
}
