import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { Request } from 'express';
import type { AuthenticatedRequest } from '../../common/access.ts';
import { OperatorActionsService } from './operator-actions.service.ts';

const READ_METHODS = ['GET', 'HEAD'];

@Injectable()
export class OperatorActionsInterceptor implements NestInterceptor {
  constructor(private readonly actions: OperatorActionsService) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const request = context.switchToHttp().getRequest<Request & Partial<AuthenticatedRequest>>();
    const { principal, method } = request;
    if (principal?.role !== 'operator' || READ_METHODS.includes(method)) return next.handle();
    return from(
      this.actions.recordAction({ apiKeyId: principal.id, method, path: request.path }, () =>
        lastValueFrom(next.handle()),
      ),
    );
  }
}
