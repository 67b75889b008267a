import { Controller, Get, Inject } from '@nestjs/common';
import { appConfigSchema, type AppConfig } from '@wantaem/domain';
import { AllowRoles } from '../common/access.ts';
import { Returns } from '../common/route-decorators.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Mailer } from './auth-adapters.ts';

@Controller('config')
@AllowRoles('public')
export class AppConfigController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(Mailer) private readonly mailer: Mailer | null,
  ) {}

  @Get()
  @Returns(appConfigSchema)
  getAppConfig(): AppConfig {
    const { GOOGLE_CLIENT_IDS, FACEBOOK_APP_ID, SUPPORT_PHONE, SUPPORT_EMAIL } = this.config;
    const signInMethods: AppConfig['signInMethods'] = ['phone', 'email'];
    if (GOOGLE_CLIENT_IDS.length > 0) signInMethods.push('google');
    if (FACEBOOK_APP_ID) signInMethods.push('facebook');
    return {
      signInMethods,
      isPasswordResetAvailable: this.mailer !== null,
      support: { phone: SUPPORT_PHONE, email: SUPPORT_EMAIL },
    };
  }
}
