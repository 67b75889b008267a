import { Module } from '@nestjs/common';
import { APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { ProvidersModule } from '../providers/providers.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { ApiKeysController } from './api-keys/api-keys.controller.ts';
import { ApiKeysService } from './api-keys/api-keys.service.ts';
import { AppConfigController } from './app-config.controller.ts';
import { AuthPurgeJob } from './auth-purge.job.ts';
import { SmsCodesService } from './codes/sms-codes.service.ts';
import { VerificationCodesService } from './codes/verification-codes.service.ts';
import { AuthGuard } from './credentials/auth.guard.ts';
import { CredentialsService } from './credentials/credentials.service.ts';
import { RevocationsService } from './credentials/revocations.service.ts';
import { KeyedHasher } from './keyed-hasher.ts';
import { OperatorActionsController } from './operator-actions/operator-actions.controller.ts';
import { OperatorActionsInterceptor } from './operator-actions/operator-actions.interceptor.ts';
import { OperatorActionsService } from './operator-actions/operator-actions.service.ts';
import { RateLimitsService } from './rate-limits.service.ts';
import { SessionsController } from './sessions/sessions.controller.ts';
import { SessionsService } from './sessions/sessions.service.ts';
import { TokensService } from './sessions/tokens.service.ts';
import { EmailAuthService } from './sign-in/email-auth.service.ts';
import { PhoneAuthService } from './sign-in/phone-auth.service.ts';
import { ProfilePhoneController } from './sign-in/profile-phone.controller.ts';
import { SignInController } from './sign-in/sign-in.controller.ts';
import { SocialAuthService } from './sign-in/social-auth.service.ts';

@Module({
  imports: [ProvidersModule, UsersModule],
  controllers: [
    ApiKeysController,
    AppConfigController,
    OperatorActionsController,
    ProfilePhoneController,
    SessionsController,
    SignInController,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_INTERCEPTOR, useClass: OperatorActionsInterceptor },
    ApiKeysService,
    AuthPurgeJob,
    CredentialsService,
    EmailAuthService,
    KeyedHasher,
    OperatorActionsService,
    PhoneAuthService,
    RateLimitsService,
    RevocationsService,
    SessionsService,
    SmsCodesService,
    SocialAuthService,
    TokensService,
    VerificationCodesService,
  ],
  exports: [CredentialsService, RateLimitsService, RevocationsService, SessionsService],
})
export class AuthModule {}
