import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { TEST_ENVIRONMENT } from '../../../backend/test/support/test-server.ts';

const BUILD_DIRECTORY = new URL('../../../backend/dist', import.meta.url);

export type Environment = Record<string, string>;

export async function createOperatorKey(databaseUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['cli/create-api-key.js', '--name', 'Fault tests'],
    { cwd: BUILD_DIRECTORY, env: { DATABASE_URL: databaseUrl } },
  );
  return stdout.trim().split('\n').at(-1);
}

/** Runs the production build. The test fails if the process exits by itself or responds with 500. */
export async function startServerProcess(environment: Environment) {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: BUILD_DIRECTORY,
    env: { ...TEST_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const internalErrors: string[] = [];

  function killProcess() {
    child.kill('SIGKILL');
    return exit;
  }

  onTestFinished(async () => {
    expect(await killProcess()).toEqual([null, 'SIGKILL']);
    expect(internalErrors).toEqual([]);
  });

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line).url);
      if (line.includes('"statusCode":500')) internalErrors.push(line);
    });
    void exit.then(([code]) => reject(new Error(`Server exited before listening: code=${code}`)));
  });
  return { url, killProcess };
}
