import { Injectable } from '@nestjs/common';
import type { Language } from '@wantaem/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.ts';
import { UsersService, type NewProfile } from './users.service.ts';
import { identities, users, type IdentityRow } from './users.tables.ts';

export type IdentityKey = Pick<IdentityRow, 'method' | 'subject'>;

function matchIdentity({ method, subject }: IdentityKey): SQL | undefined {
  return and(eq(identities.method, method), eq(identities.subject, subject));
}

@Injectable()
export class IdentitiesService {
  constructor(private readonly users: UsersService) {}

  async findIdentity(executor: Executor, key: IdentityKey): Promise<IdentityRow | undefined> {
    const [identity] = await executor.orm.select().from(identities).where(matchIdentity(key));
    return identity;
  }

  async findLanguage(executor: Executor, key: IdentityKey): Promise<Language | undefined> {
    const [user] = await executor.orm
      .select({ language: users.language })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(matchIdentity(key));
    return user?.language;
  }

  /** The lock is advisory because it must also cover an identity that has no row yet. */
  async lockIdentity(transaction: Transaction, key: IdentityKey): Promise<IdentityRow | undefined> {
    await transaction.orm.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext(${key.method}), hashtext(${key.subject}))`,
    );
    return this.findIdentity(transaction, key);
  }

  /** Also locks the user, and reads again in case an erasure or a change of number came first. */
  async lockAccount(transaction: Transaction, key: IdentityKey): Promise<IdentityRow | undefined> {
    const identity = await this.lockIdentity(transaction, key);
    if (!identity) return undefined;
    await this.users.lockUser(transaction, identity.userId);
    return this.findIdentity(transaction, key);
  }

  /** Returns the new user's id. */
  async createAccount(
    transaction: Transaction,
    identity: IdentityKey & { passwordHash?: string },
    profile: NewProfile,
  ): Promise<string> {
    const userId = await this.users.createUser(transaction, profile);
    await transaction.orm.insert(identities).values({ ...identity, userId });
    return userId;
  }

  /** Returns the user's id. `profile` applies to a new account only. */
  async findOrCreateAccount(
    transaction: Transaction,
    key: IdentityKey,
    profile: NewProfile,
  ): Promise<string> {
    const identity = await this.lockAccount(transaction, key);
    return identity?.userId ?? this.createAccount(transaction, key, profile);
  }

  async setPasswordHash(
    transaction: Transaction,
    key: IdentityKey,
    passwordHash: string,
  ): Promise<void> {
    await transaction.orm.update(identities).set({ passwordHash }).where(matchIdentity(key));
  }

  /** Makes `key` the user's only identity of its method. */
  async replaceIdentity(transaction: Transaction, userId: string, key: IdentityKey): Promise<void> {
    await this.users.lockUser(transaction, userId);
    await transaction.orm
      .delete(identities)
      .where(and(eq(identities.userId, userId), eq(identities.method, key.method)));
    await transaction.orm.insert(identities).values({ ...key, userId });
  }
}
