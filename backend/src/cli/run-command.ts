import { Clock } from '../common/clock.ts';
import { createLogger } from '../common/logger.ts';
import { loadDatabaseConfig } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';

/** Reports a failure as its message on stderr and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

/** Runs a command that needs only DATABASE_URL, after applying pending migrations. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const config = loadDatabaseConfig(process.env);
    await migrateDatabase(config.DATABASE_URL);
    const database = new Database(config, createLogger('warn', process.stderr), new Clock());
    await command(database).finally(() => database.pool.end());
  });
}
