import { sql } from 'drizzle-orm';
import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytea, timestamp } from '../database/columns.ts';

/** The PostgreSQL adapter keeps messages that exceed NOTIFY's size limit here, for a minute. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp()
    .notNull()
    .default(sql`now()`),
  payload: bytea().notNull(),
});
