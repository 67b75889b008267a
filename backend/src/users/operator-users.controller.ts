import { Controller, Get, Query } from '@nestjs/common';
import {
  userSchema,
  userSearchQuerySchema,
  type Page,
  type User,
  type UserSearchQuery,
} from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { IdParam, Returns, ReturnsPage } from '../common/route-decorators.ts';
import { Database } from '../database/database.ts';
import { UsersService } from './users.service.ts';

@Controller('operator/users')
@AllowRoles('operator')
export class OperatorUsersController {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
  ) {}

  @Get()
  @ReturnsPage(userSchema)
  searchUsers(
    @Query({ schema: userSearchQuerySchema }) query: UserSearchQuery,
  ): Promise<Page<User>> {
    return this.users.searchUsers(query);
  }

  @Get(':id')
  @Returns(userSchema)
  getUser(@IdParam() id: string): Promise<User> {
    return this.users.getUser(this.database, id);
  }
}
