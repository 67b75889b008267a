import { Injectable } from '@nestjs/common';
import { addMilliseconds, DAY_MS, type AuthResult, type AuthTokens } from '@wantaem/domain';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/api-error.ts';
import { Database, type Transaction } from '../../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../../database/prepared-query.ts';
import { UsersService } from '../../users/users.service.ts';
import { sessions } from '../auth.tables.ts';
import type { Credential } from '../credentials/credential.ts';
import { RevocationsService } from '../credentials/revocations.service.ts';
import { TokensService } from './tokens.service.ts';

/** Each refresh restarts this timeout. */
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

const selectSession = definePreparedQuery(
  'select_session',
  (orm, { id }: Placeholders<{ id: string }>) =>
    orm
      .select({ id: sessions.id, userId: sessions.userId })
      .from(sessions)
      .where(eq(sessions.id, id)),
);

function getSessionExpiry({ now }: Transaction): string {
  return addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS).toISOString();
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly tokens: TokensService,
    private readonly revocations: RevocationsService,
    private readonly users: UsersService,
  ) {}

  /** The caller has created or locked the user, so `endAllSessions` cannot miss this session. */
  async startSession(transaction: Transaction, userId: string): Promise<AuthResult> {
    const sessionId = randomUUID();
    await transaction.orm
      .insert(sessions)
      .values({ id: sessionId, userId, expiresAt: getSessionExpiry(transaction) });
    const tokens = await this.tokens.createTokens(userId, { sessionId, generation: 0 });
    return { ...tokens, user: await this.users.getUser(transaction, userId) };
  }

  /** A token works until its successor is used. Using it after that ends the session. */
  async refreshSession(refreshToken: string): Promise<AuthTokens> {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    if (!claims) throw new ApiError('INVALID_REFRESH_TOKEN');
    const { sessionId, generation } = claims;
    const userId = await this.database.runTransaction(async (transaction) => {
      const [session] = await transaction.orm
        .update(sessions)
        .set({ usedGeneration: generation, expiresAt: getSessionExpiry(transaction) })
        .where(
          and(
            eq(sessions.id, sessionId),
            lte(sessions.usedGeneration, generation),
            gt(sessions.expiresAt, transaction.now.toISOString()),
          ),
        )
        .returning();
      if (!session) await this.deleteSessions(transaction, eq(sessions.id, sessionId));
      return session?.userId;
    });
    if (!userId) throw new ApiError('INVALID_REFRESH_TOKEN');
    return this.tokens.createTokens(userId, { sessionId, generation: generation + 1 });
  }

  /** Succeeds for an unknown token too, so that a sign-out can be repeated. */
  async endSession(refreshToken: string): Promise<void> {
    const claims = this.tokens.verifyRefreshToken(refreshToken);
    if (!claims) return;
    await this.database.runTransaction((transaction) =>
      this.deleteSessions(transaction, eq(sessions.id, claims.sessionId)),
    );
  }

  /** The caller has locked the user. */
  endAllSessions(transaction: Transaction, userId: string): Promise<void> {
    return this.deleteSessions(transaction, eq(sessions.userId, userId));
  }

  async findCredential(accessToken: string): Promise<Credential | undefined> {
    const claims = await this.tokens.verifyAccessToken(accessToken);
    if (!claims) return undefined;
    const [session] = await selectSession(this.database, { id: claims.sid });
    return (
      session && {
        id: session.id,
        principal: { role: 'customer', id: session.userId, sessionId: session.id },
        expiresAtMs: claims.exp * 1000,
      }
    );
  }

  private async deleteSessions(transaction: Transaction, condition: SQL): Promise<void> {
    const rows = await transaction.orm.delete(sessions).where(condition).returning();
    await this.revocations.revokeCredentials(
      transaction,
      rows.map(({ id }) => id),
    );
  }
}
