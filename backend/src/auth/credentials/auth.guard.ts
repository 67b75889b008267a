import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ALLOWED_ROLES, type AuthenticatedRequest, type Role } from '../../common/access.ts';
import { ApiError } from '../../common/api-error.ts';
import { RateLimitsService } from '../rate-limits.service.ts';
import { CredentialsService } from './credentials.service.ts';

const DEFAULT_ROLES: Role[] = ['customer'];

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly credentials: CredentialsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const roles =
      this.reflector.getAllAndOverride<Role[] | undefined>(ALLOWED_ROLES, targets) ?? DEFAULT_ROLES;
    if (roles.includes('public')) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const apiKey = request.get('X-API-Key');
    const accessToken = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    const { principal } = await (apiKey
      ? this.credentials.verifyCredential('apiKey', apiKey)
      : this.credentials.verifyCredential('accessToken', accessToken));
    if (!roles.includes(principal.role)) throw new ApiError('FORBIDDEN');
    if (principal.role === 'customer') await this.rateLimits.consumeRequest(principal.id);
    request.principal = principal;
    return true;
  }
}
