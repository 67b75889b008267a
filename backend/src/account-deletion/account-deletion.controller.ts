import { Body, Controller, Delete, Post } from '@nestjs/common';
import {
  deleteAccountInputSchema,
  userSchema,
  type DeleteAccountInput,
  type User,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Delete()
  @Returns(userSchema)
  requestDeletion(
    @PrincipalId() userId: string,
    @Body({ schema: deleteAccountInputSchema }) _confirmation: DeleteAccountInput,
  ): Promise<User> {
    return this.deletion.requestDeletion(userId);
  }

  @Post('deletion/withdraw')
  @Returns(userSchema)
  withdrawDeletion(@PrincipalId() userId: string): Promise<User> {
    return this.deletion.withdrawDeletion(userId);
  }
}
