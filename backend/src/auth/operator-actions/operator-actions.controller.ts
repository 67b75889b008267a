import { Controller, Get, Query } from '@nestjs/common';
import {
  operatorActionSchema,
  operatorActionQuerySchema,
  type OperatorAction,
  type Page,
  type OperatorActionQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../../common/access.ts';
import { ReturnsPage } from '../../common/route-decorators.ts';
import { OperatorActionsService } from './operator-actions.service.ts';

@Controller('operator/actions')
@AllowRoles('operator')
export class OperatorActionsController {
  constructor(private readonly actions: OperatorActionsService) {}

  @Get()
  @ReturnsPage(operatorActionSchema)
  listActions(
    @Query({ schema: operatorActionQuerySchema }) query: OperatorActionQuery,
  ): Promise<Page<OperatorAction>> {
    return this.actions.listActions(query);
  }
}
