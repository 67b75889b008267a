import { Injectable } from '@nestjs/common';
import type { Page, UpdateProfileInput, User, UserSearchQuery } from '@wantaem/domain';
import { and, desc, eq, getTableColumns, isNull, lt, not, sql } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { matchOptional } from '../database/conditions.ts';
import { Database, type Executor, type Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { wallets } from '../ledger/ledger.tables.ts';
import { identities, users, type UserRow } from './users.tables.ts';

export type NewProfile = Partial<Pick<UserRow, 'name' | 'phone' | 'email' | 'language'>>;

/** An erased account stays listed for as long as its wallet holds money to pay out. */
const hasPendingDeletion = sql`(${users.deletedRequestedAt} IS NOT NULL
  AND (${users.erasedAt} IS NULL OR ${wallets.balance} > 0))`;

function selectProfiles(orm: Executor['orm']) {
  return orm
    .select({
      ...getTableColumns(users),
      walletBalance: wallets.balance,
      isPhoneVerified: sql<boolean>`${identities.userId} IS NOT NULL`,
    })
    .from(users)
    .innerJoin(wallets, eq(wallets.userId, users.id))
    .leftJoin(
      identities,
      and(
        eq(identities.method, 'phone'),
        eq(identities.subject, users.phone),
        eq(identities.userId, users.id),
      ),
    );
}

const selectProfile = definePreparedQuery(
  'select_profile',
  (orm, { id }: Placeholders<{ id: string }>) => selectProfiles(orm).where(eq(users.id, id)),
);

function mapUser({
  sequence,
  erasedAt,
  ...user
}: UserRow & Pick<User, 'walletBalance' | 'isPhoneVerified'>): User {
  return { ...user, authUid: user.id };
}

@Injectable()
export class UsersService {
  constructor(private readonly database: Database) {}

  /** Returns the new user's id. */
  async createUser(transaction: Transaction, profile: NewProfile): Promise<string> {
    const { id } = requireRow(
      await transaction.orm
        .insert(users)
        .values({ ...profile, createdAt: transaction.now.toISOString() })
        .returning({ id: users.id }),
      'User',
    );
    await transaction.orm.insert(wallets).values({ userId: id });
    return id;
  }

  async getUser(executor: Executor, id: string): Promise<User> {
    return mapUser(requireRow(await selectProfile(executor, { id }), 'User'));
  }

  /** Serializes the changes to an account's identities and sessions. */
  async lockUser(transaction: Transaction, id: string): Promise<UserRow> {
    return requireRow(
      await transaction.orm.select().from(users).where(eq(users.id, id)).for('no key update'),
      'User',
    );
  }

  async updateUser(
    executor: Executor,
    id: string,
    changes: UpdateProfileInput & { deletedRequestedAt?: string | null },
  ): Promise<User> {
    if (Object.keys(changes).length > 0) {
      requireRow(
        await executor.orm
          .update(users)
          .set(changes)
          .where(and(eq(users.id, id), isNull(users.erasedAt)))
          .returning({ id: users.id }),
        'User',
      );
    }
    return this.getUser(executor, id);
  }

  async searchUsers(query: UserSearchQuery): Promise<Page<User>> {
    const { phone, email, isDeletionPending } = query;
    const { beforeSequence, rowLimit } = getPageBounds(query);
    const deletionFilter = isDeletionPending ? hasPendingDeletion : not(hasPendingDeletion);
    const rows = await selectProfiles(this.database.orm)
      .where(
        and(
          lt(users.sequence, beforeSequence),
          matchOptional(users.phone, phone),
          matchOptional(users.email, email),
          deletionFilter.if(isDeletionPending !== undefined),
        ),
      )
      .orderBy(desc(users.sequence))
      .limit(rowLimit);
    return createPage(rows, query, mapUser);
  }
}
