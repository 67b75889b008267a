import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import {
  authResultSchema,
  loginInputSchema,
  passwordResetConfirmInputSchema,
  passwordResetStartInputSchema,
  phoneStartInputSchema,
  phoneVerifyInputSchema,
  registerInputSchema,
  socialSignInInputSchema,
  type AuthResult,
  type LoginInput,
  type PasswordResetConfirmInput,
  type PasswordResetStartInput,
  type PhoneStartInput,
  type PhoneVerifyInput,
  type RegisterInput,
  type SocialSignInInput,
} from '@wantaem/domain';
import { AllowRoles } from '../../common/access.ts';
import { Returns } from '../../common/route-decorators.ts';
import { RateLimitsService } from '../rate-limits.service.ts';
import { EmailAuthService } from './email-auth.service.ts';
import { PhoneAuthService } from './phone-auth.service.ts';
import { SocialAuthService } from './social-auth.service.ts';

@Controller('auth')
@AllowRoles('public')
export class SignInController {
  constructor(
    private readonly emailAuth: EmailAuthService,
    private readonly phoneAuth: PhoneAuthService,
    private readonly socialAuth: SocialAuthService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  @Post('register')
  @Returns(authResultSchema, 201)
  async registerAccount(
    @Ip() ip: string,
    @Body({ schema: registerInputSchema }) input: RegisterInput,
  ): Promise<AuthResult> {
    await this.rateLimits.consumeAttempt('signUpsPerIp', ip);
    return this.emailAuth.registerAccount(input);
  }

  @Post('login')
  @Returns(authResultSchema)
  async signInByEmail(
    @Ip() ip: string,
    @Body({ schema: loginInputSchema }) input: LoginInput,
  ): Promise<AuthResult> {
    await this.rateLimits.consumeAttempt('signInsPerIp', ip);
    return this.emailAuth.signIn(input);
  }

  @Post('phone/start')
  @HttpCode(204)
  async sendSignInCode(
    @Ip() ip: string,
    @Body({ schema: phoneStartInputSchema }) input: PhoneStartInput,
  ): Promise<void> {
    await this.rateLimits.consumeAttempt('signUpsPerIp', ip);
    await this.phoneAuth.sendSignInCode(input);
  }

  @Post('phone/verify')
  @Returns(authResultSchema)
  async signInByPhone(
    @Ip() ip: string,
    @Body({ schema: phoneVerifyInputSchema }) input: PhoneVerifyInput,
  ): Promise<AuthResult> {
    await this.rateLimits.consumeAttempt('signInsPerIp', ip);
    return this.phoneAuth.signIn(input);
  }

  @Post('social')
  @Returns(authResultSchema)
  async signInBySocialToken(
    @Ip() ip: string,
    @Body({ schema: socialSignInInputSchema }) input: SocialSignInInput,
  ): Promise<AuthResult> {
    await this.rateLimits.consumeAttempt('signUpsPerIp', ip);
    return this.socialAuth.signIn(input);
  }

  @Post('password-reset/start')
  @HttpCode(204)
  async sendResetCode(
    @Ip() ip: string,
    @Body({ schema: passwordResetStartInputSchema }) input: PasswordResetStartInput,
  ): Promise<void> {
    await this.rateLimits.consumeAttempt('signInsPerIp', ip);
    await this.emailAuth.sendResetCode(input.email);
  }

  @Post('password-reset/confirm')
  @Returns(authResultSchema)
  async resetPassword(
    @Ip() ip: string,
    @Body({ schema: passwordResetConfirmInputSchema }) input: PasswordResetConfirmInput,
  ): Promise<AuthResult> {
    await this.rateLimits.consumeAttempt('signInsPerIp', ip);
    return this.emailAuth.resetPassword(input);
  }
}
