import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { idSchema, reasonInputSchema } from '@wantaem/domain';
import type { Request } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { Principal } from '../../common/access.ts';
import { OperatorActionsService } from './operator-actions.service.ts';

const READ_METHODS = ['GET', 'HEAD'];

@Injectable()
export class OperatorActionsInterceptor implements NestInterceptor {
  constructor(private readonly actions: OperatorActionsService) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<Request & { principal?: Principal }>();
    const { principal, method } = request;
    if (principal?.role !== 'operator' || READ_METHODS.includes(method)) return next.handle();
    const action = {
      apiKeyId: principal.id,
      method,
      path: request.path,
      targetId: idSchema.safeParse(request.params.id).data ?? null,
      reason: reasonInputSchema.safeParse(request.body).data?.reason ?? null,
    };
    return from(this.actions.recordAction(action, () => lastValueFrom(next.handle())));
  }
}
