import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { AllowRoles } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';

const healthSchema = z.object({ status: z.literal('ok') });
type Health = z.infer<typeof healthSchema>;

@Controller('health')
@AllowRoles('public')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Returns(healthSchema)
  checkLiveness(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @Returns(healthSchema)
  async checkReadiness(): Promise<Health> {
    await this.database.orm.execute(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
