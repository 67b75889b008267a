import { Inject, Injectable } from '@nestjs/common';
import type { AuthTokens } from '@wantaem/domain';
import { jwtVerify, SignJWT } from 'jose';
import { Clock } from '../../common/clock.ts';
import { CONFIG, type Config } from '../../config/config.ts';
import { KeyedHasher } from '../keyed-hasher.ts';

const ALGORITHM = 'HS256';

interface AccessClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  exp: number;
}

interface RefreshClaims {
  sessionId: string;
  /** The number of rotations that precede this token. */
  generation: number;
}

@Injectable()
export class TokensService {
  private readonly signingKey: Uint8Array;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly hasher: KeyedHasher,
    private readonly clock: Clock,
  ) {
    this.signingKey = Buffer.from(config.JWT_SECRET);
  }

  /** The refresh token depends on its claims alone, so a repeated refresh returns the same one. */
  async createTokens(
    userId: string,
    { sessionId, generation }: RefreshClaims,
  ): Promise<AuthTokens> {
    const nowSeconds = Math.floor(this.clock.now().getTime() / 1000);
    const accessToken = await new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + this.config.ACCESS_TOKEN_TTL_SECONDS)
      .sign(this.signingKey);
    const signature = this.hasher.createHash(['refresh-token', sessionId, String(generation)]);
    return { accessToken, refreshToken: [sessionId, generation, signature].join('.') };
  }

  /** Returns null for a forged or expired token. */
  verifyAccessToken(accessToken: string): Promise<AccessClaims | null> {
    return jwtVerify<AccessClaims>(accessToken, this.signingKey, {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'sid', 'exp'],
      currentDate: this.clock.now(),
    }).then(
      ({ payload }) => payload,
      () => null,
    );
  }

  /** Returns null for a forged token. */
  verifyRefreshToken(refreshToken: string): RefreshClaims | null {
    const [sessionId = '', generation = '', ...signatureParts] = refreshToken.split('.');
    const isAuthentic = this.hasher.verifyHash(
      ['refresh-token', sessionId, generation],
      signatureParts.join('.'),
    );
    return isAuthentic ? { sessionId, generation: Number(generation) } : null;
  }
}
