import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module.ts';
import { Mailer, SmsGateway, SocialTokenVerifier } from './auth/auth-adapters.ts';
import { preventCaching } from './common/caching.ts';
import { Clock } from './common/clock.ts';
import { ErrorFilter } from './common/error.filter.ts';
import { HttpAdapter } from './common/http-adapter.ts';
import { createLogger, createNestLogger, createRequestLogger, LOGGER } from './common/logger.ts';
import { serveOpenApi } from './common/openapi.ts';
import { createValidationPipe } from './common/validation.ts';
import { CONFIG, type Config } from './config/config.ts';
import { Database } from './database/database.ts';

export interface Adapters {
  smsGateway: SmsGateway;
  /** Null turns password reset off. */
  mailer: Mailer | null;
  socialTokenVerifier: SocialTokenVerifier;
  clock: Clock;
  /** Defaults to stdout. */
  logDestination?: DestinationStream;
}

/** Returns the configured application. The caller migrates the database first, and listens. */
export async function createApp(
  config: Config,
  adapters: Adapters,
): Promise<NestExpressApplication> {
  const logger = createLogger(config.LOG_LEVEL, adapters.logDestination);
  const providers = [
    { provide: CONFIG, useValue: config },
    { provide: LOGGER, useValue: logger },
    { provide: Clock, useValue: adapters.clock },
    { provide: SmsGateway, useValue: adapters.smsGateway },
    { provide: Mailer, useValue: adapters.mailer },
    { provide: SocialTokenVerifier, useValue: adapters.socialTokenVerifier },
    Database,
  ];
  const rootModule: DynamicModule = {
    module: AppModule,
    global: true,
    providers,
    exports: providers,
  };
  const app = await NestFactory.create<NestExpressApplication>(rootModule, new HttpAdapter(), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
    return503OnClosing: true,
  });
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('x-powered-by');
  app.use(
    createRequestLogger(logger),
    // Helmet's other headers concern pages, and would cost mobile data on every response.
    contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'" } }),
    strictTransportSecurity(),
    xContentTypeOptions(),
    preventCaching,
  );
  app.useBodyParser('json', { limit: '256kb' });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorFilter(logger));
  serveOpenApi(app);
  return app;
}
