import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { EventRelayService } from './event-relay.service.ts';
import { OrderRoomsService } from './order-rooms.service.ts';
import { RealtimeGateway } from './realtime.gateway.ts';

@Module({
  imports: [AuthModule, EventsModule],
  providers: [EventRelayService, OrderRoomsService, RealtimeGateway],
})
export class RealtimeModule {}
