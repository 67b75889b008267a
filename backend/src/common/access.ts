import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export type Principal =
  | { role: 'customer'; id: string; sessionId: string }
  | { role: 'provider'; id: string }
  /** An operator's `id` is that of its API key. */
  | { role: 'operator'; id: string };

export type Role = Principal['role'] | 'public';

export interface AuthenticatedRequest extends Request {
  principal: Principal;
}

export const ALLOWED_ROLES = Symbol('AllowedRoles');

/** A route without this decorator is for signed-in customers only. */
export function AllowRoles(...roles: Role[]): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(ALLOWED_ROLES, roles),
    ...roles.map((role) => ApiSecurity(role === 'public' ? {} : role)),
  );
}

function getPrincipal(context: ExecutionContext): Principal {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().principal;
}

export const CurrentPrincipal = createParamDecorator((_: undefined, context) =>
  getPrincipal(context),
);
export const PrincipalId = createParamDecorator(
  (_: undefined, context) => getPrincipal(context).id,
);
