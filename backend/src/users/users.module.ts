import { Module } from '@nestjs/common';
import { IdentitiesService } from './identities.service.ts';
import { OperatorUsersController } from './operator-users.controller.ts';
import { ProfileController } from './profile.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  controllers: [ProfileController, OperatorUsersController],
  providers: [IdentitiesService, UsersService],
  exports: [IdentitiesService, UsersService],
})
export class UsersModule {}
