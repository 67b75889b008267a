import { createHttpSmsGateway } from './auth/adapters/http-sms-gateway.ts';
import { createJwksTokenVerifier } from './auth/adapters/jwks-token-verifier.ts';
import { createSmtpMailer } from './auth/adapters/smtp-mailer.ts';
import { runCommand } from './cli/run-command.ts';
import { Clock } from './common/clock.ts';
import { LOGGER, type Logger } from './common/logger.ts';
import { loadConfig } from './config/config.ts';
import { createApp } from './create-app.ts';
import { migrateDatabase } from './database/migrate.ts';

/** Shorter than the 10 s after which Docker kills the process. */
const SHUTDOWN_TIMEOUT_MS = 9000;

await runCommand(async () => {
  const config = loadConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const app = await createApp(config, {
    smsGateway: createHttpSmsGateway(config),
    mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.SUPPORT_EMAIL) : null,
    socialTokenVerifier: createJwksTokenVerifier(config),
    clock: new Clock(),
  });
  const logger = app.get<Logger>(LOGGER);
  await app.listen(config.PORT, config.HOST);
  logger.info({ url: await app.getUrl() }, 'Listening');

  // The listeners stay, because npm forwards a Ctrl-C that the terminal has already delivered.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Shutting down after the running requests');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await app.close();
  process.exit(0);
});
