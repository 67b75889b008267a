import { Body, Controller, Post } from '@nestjs/common';
import { pingSchema, type Ping } from '@wantaem/domain';
import { AllowRoles, PrincipalId } from '../common/access.ts';
import { IdParam, Returns } from '../common/route-decorators.ts';
import { TrackingService } from './tracking.service.ts';

@Controller('provider/orders/:id/pings')
@AllowRoles('provider')
export class TrackingController {
  constructor(private readonly tracking: TrackingService) {}

  @Post()
  @Returns(pingSchema)
  recordPing(
    @PrincipalId() providerId: string,
    @IdParam() orderId: string,
    @Body({ schema: pingSchema }) ping: Ping,
  ): Promise<Ping> {
    return this.tracking.recordPing(providerId, orderId, ping);
  }
}
