import type { TestProject } from 'vitest/node';
import { Clock } from '../../src/common/clock.ts';
import { createLogger } from '../../src/common/logger.ts';
import { loadDatabaseConfig } from '../../src/config/config.ts';
import { Database } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { storeMap } from '../../src/geo/import/store-map.ts';
import { createTemporaryDatabase } from './databases.ts';
import { TEST_MAP } from './test-map.ts';

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  const database = new Database(
    loadDatabaseConfig({ DATABASE_URL: template.url }),
    createLogger('warn', process.stderr),
    new Clock(),
  );
  await storeMap(database, TEST_MAP).finally(() => database.pool.end());
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
