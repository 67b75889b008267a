import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  authTokensSchema,
  refreshInputSchema,
  type AuthTokens,
  type RefreshInput,
} from '@wantaem/domain';
import { AllowRoles } from '../../common/access.ts';
import { Returns } from '../../common/route-decorators.ts';
import { SessionsService } from './sessions.service.ts';

@Controller('auth')
@AllowRoles('public')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Post('refresh')
  @Returns(authTokensSchema)
  refreshSession(@Body({ schema: refreshInputSchema }) input: RefreshInput): Promise<AuthTokens> {
    return this.sessions.refreshSession(input.refreshToken);
  }

  @Post('logout')
  @HttpCode(204)
  endSession(@Body({ schema: refreshInputSchema }) input: RefreshInput): Promise<void> {
    return this.sessions.endSession(input.refreshToken);
  }
}
