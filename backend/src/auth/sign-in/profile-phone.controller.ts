import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  phoneStartInputSchema,
  phoneVerifyInputSchema,
  userSchema,
  type PhoneStartInput,
  type PhoneVerifyInput,
  type User,
} from '@wantaem/domain';
import { PrincipalId } from '../../common/access.ts';
import { Returns } from '../../common/route-decorators.ts';
import { PhoneAuthService } from './phone-auth.service.ts';

@Controller('me/phone')
export class ProfilePhoneController {
  constructor(private readonly phoneAuth: PhoneAuthService) {}

  @Post('start')
  @HttpCode(204)
  sendCode(
    @PrincipalId() userId: string,
    @Body({ schema: phoneStartInputSchema }) input: PhoneStartInput,
  ): Promise<void> {
    return this.phoneAuth.sendProfileCode(userId, input);
  }

  @Post('verify')
  @Returns(userSchema)
  verifyPhone(
    @PrincipalId() userId: string,
    @Body({ schema: phoneVerifyInputSchema }) input: PhoneVerifyInput,
  ): Promise<User> {
    return this.phoneAuth.verifyProfilePhone(userId, input);
  }
}
