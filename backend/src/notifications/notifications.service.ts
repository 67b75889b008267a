import { Injectable } from '@nestjs/common';
import type { Notification, Page, PageQuery } from '@wantaem/domain';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds, type PageBounds } from '../common/pagination.ts';
import { Database, type Transaction } from '../database/database.ts';
import { definePreparedQuery, type Placeholders } from '../database/prepared-query.ts';
import { EventsService } from '../events/events.service.ts';
import { users } from '../users/users.tables.ts';
import type { NotificationContent } from './notification-content.ts';
import { mapNotification } from './notification.mapper.ts';
import { notifications, type NotificationRow } from './notifications.tables.ts';

type NewNotification = Pick<NotificationRow, 'userId' | 'content' | 'createdAt'>;

const insertNotification = definePreparedQuery(
  'insert_notification',
  (orm, { userId, content, createdAt }: Placeholders<NewNotification>) => {
    const inserted = orm
      .$with('inserted')
      .as(
        orm
          .insert(notifications)
          .values({ userId, content, createdAt })
          .returning({ id: notifications.id }),
      );
    return orm
      .with(inserted)
      .select({ id: inserted.id, language: users.language, pushId: users.pushId })
      .from(inserted)
      .innerJoin(users, eq(users.id, userId));
  },
);

const selectNotifications = definePreparedQuery(
  'select_notifications',
  (orm, { userId, beforeSequence, rowLimit }: Placeholders<PageBounds & { userId: string }>) =>
    orm
      .select({ ...getTableColumns(notifications), language: users.language })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .where(and(eq(notifications.userId, userId), lt(notifications.sequence, beforeSequence)))
      .orderBy(desc(notifications.sequence))
      .limit(rowLimit),
);

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly events: EventsService,
  ) {}

  async createNotification(
    transaction: Transaction,
    userId: string,
    content: NotificationContent,
  ): Promise<void> {
    const createdAt = transaction.now.toISOString();
    const rows = await insertNotification(transaction, { userId, content, createdAt });
    const { id, language, pushId } = requireRow(rows, 'User');
    const notification = mapNotification({ id, content, isRead: false, createdAt }, language);
    this.events.publishToUser(transaction, userId, 'notification', { ...notification, pushId });
  }

  async listNotifications(userId: string, query: PageQuery): Promise<Page<Notification>> {
    const rows = await selectNotifications(this.database, { userId, ...getPageBounds(query) });
    return createPage(rows, query, (row) => mapNotification(row, row.language));
  }

  async markAllRead(userId: string): Promise<void> {
    await this.database.orm
      .update(notifications)
      .set({ isRead: true })
      .where(and(eq(notifications.userId, userId), eq(notifications.isRead, false)));
  }
}
