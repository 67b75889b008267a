import { and, eq, isNotNull } from 'drizzle-orm';
import { ApiError } from '../common/api-error.ts';
import type { Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { users } from '../users/users.tables.ts';

const selectDeletionRequest = definePreparedQuery(
  'select_deletion_request',
  (orm, { userId }: Placeholders<{ userId: string }>) =>
    orm
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNotNull(users.deletedRequestedAt))),
);

/** An account that is about to be erased takes on no new order or transfer. */
export async function assertNoDeletionPending(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const rows = await selectDeletionRequest(transaction, { userId });
  if (rows.length > 0) throw new ApiError('DELETION_PENDING');
}
