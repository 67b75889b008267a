import { migrateDatabase } from '@wantaem/backend';
import { runExpoExport } from '@wantaem/dev';
import { fileURLToPath } from 'node:url';
import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../backend/test/support/databases.ts';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** With BUNDLER_URL set to a running `npm run dev`, the tests use its bundle and skip the export. */
export default async function prepareRun(project: TestProject) {
  const template = await createTemporaryDatabase();
  const results = await Promise.allSettled([
    process.env.BUNDLER_URL ??
      runExpoExport('dev', ['--no-minify', '--output-dir', EXPORT_DIRECTORY]),
    migrateDatabase(template.url),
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
