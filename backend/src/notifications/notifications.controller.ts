import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  notificationSchema,
  pageQuerySchema,
  type Notification,
  type Page,
  type PageQuery,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { ReturnsPage } from '../common/route-decorators.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @ReturnsPage(notificationSchema)
  listNotifications(
    @PrincipalId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Notification>> {
    return this.notifications.listNotifications(userId, query);
  }

  @Post('read')
  @HttpCode(204)
  markAllRead(@PrincipalId() userId: string): Promise<void> {
    return this.notifications.markAllRead(userId);
  }
}
