import { migrateDatabase } from '@wantaem/backend';
import { loadDevMap, runExpoExport, seedDatabase } from '@wantaem/dev';
import { fileURLToPath } from 'node:url';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../backend/test/support/databases.ts';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

async function fillTemplateDatabase(databaseUrl: string) {
  await migrateDatabase(databaseUrl);
  const { mapData } = await loadDevMap();
  await seedDatabase(databaseUrl, mapData);
}

/**
 * Two variables shorten repeated runs. BUNDLER_URL, a running `npm run dev`, skips the export.
 * SEEDED_DATABASE, the name of a seeded database without connections, skips the seed.
 */
export default async function prepareRun(project: TestProject) {
  const template = await createTemporaryDatabase(process.env.SEEDED_DATABASE);
  const results = await Promise.allSettled([
    process.env.BUNDLER_URL ??
      runExpoExport('dev', ['--no-minify', '--output-dir', EXPORT_DIRECTORY]),
    fillTemplateDatabase(template.url),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await template.drop();
    throw failure.reason;
  }
  project.provide('templateDatabaseName', template.name);
  project.provide('exportDirectory', EXPORT_DIRECTORY);
  return template.drop;
}
