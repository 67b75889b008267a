import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  updateProfileInputSchema,
  userSchema,
  type UpdateProfileInput,
  type User,
} from '@wantaem/domain';
import { PrincipalId } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class ProfileController {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
  ) {}

  @Get()
  @Returns(userSchema)
  getProfile(@PrincipalId() userId: string): Promise<User> {
    return this.users.getUser(this.database, userId);
  }

  @Patch()
  @Returns(userSchema)
  updateProfile(
    @PrincipalId() userId: string,
    @Body({ schema: updateProfileInputSchema }) input: UpdateProfileInput,
  ): Promise<User> {
    return this.users.updateUser(this.database, userId, input);
  }
}
