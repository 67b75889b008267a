export type { Mailer, SmsGateway, SocialTokenVerifier } from './auth/auth-adapters.ts';
export { ApiError } from './common/api-error.ts';
export { Clock } from './common/clock.ts';
export { loadConfig, type Config } from './config/config.ts';
export { createApp, type Adapters } from './create-app.ts';
export { Database } from './database/database.ts';
export { migrateDatabase } from './database/migrate.ts';
