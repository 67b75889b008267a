import { runCommand } from '@wantaem/backend';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { runExpoExport } from './server/expo-cli.ts';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const MAX_BUNDLE_BYTES = 7_000_000;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|bench|(backend|domain|mobile)\/test)\//;
const TOOLING_IMPORT_PATTERN = /@wantaem\/(dev|test|bench)|\.\.\/(dev|test|bench)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function findFiles(directory: string, extension: string): Promise<string[]> {
  const absoluteDirectory = join(ROOT_DIRECTORY, directory);
  const names = await readdir(absoluteDirectory, { recursive: true });
  const matches = names.filter((name) => name.endsWith(extension));
  if (matches.length === 0) throw new Error(`No ${extension} file in ${directory}`);
  return matches.map((name) => join(absoluteDirectory, name));
}

async function checkBundle(platform: string): Promise<void> {
  for (const path of await findFiles(`mobile/dist/_expo/static/js/${platform}`, '.hbc')) {
    const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${path}.map`, 'utf8')));
    // Guards the pattern below against a change in how Metro writes source paths.
    if (!sources.includes('/mobile/index.ts')) throw new Error(`No entry point in ${path}.map`);
    const toolingSource = sources.find((source) => TOOLING_SOURCE_PATTERN.test(source));
    if (toolingSource) throw new Error(`The ${platform} bundle contains ${toolingSource}`);

    const { size } = await stat(path);
    if (size >= MAX_BUNDLE_BYTES) {
      throw new Error(
        `The ${platform} bundle is too large: bytes=${size}, limit=${MAX_BUNDLE_BYTES}`,
      );
    }
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB, no development code in ${sources.length} modules`,
    );
  }
}

async function checkBackendBuild(): Promise<void> {
  const paths = await findFiles('backend/dist', '.js');
  for (const path of paths) {
    const toolingImport = TOOLING_IMPORT_PATTERN.exec(await readFile(path, 'utf8'));
    if (toolingImport) throw new Error(`${path} imports ${toolingImport[0]}`);
  }
  console.log(`backend: no development code in ${paths.length} modules`);
}

await runCommand(async () => {
  await runExpoExport('mobile', ['--source-maps']);
  await checkBundle('android');
  await checkBundle('ios');
  await checkBackendBuild();
});
