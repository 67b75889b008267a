import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { openHttpServer } from './http-server.ts';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const READINESS_INTERVAL_MS = 250;

type Workspace = 'dev' | 'mobile';

function spawnExpo(workspace: Workspace, commandArguments: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments, '--max-workers', '2'], {
    cwd: new URL(`../../../${workspace}`, import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // The CLI chooses the mode for each command; a test runner's value would override it.
      NODE_ENV: undefined,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
}

export async function runExpoExport(workspace: Workspace, options: string[]): Promise<void> {
  const expo = spawnExpo(workspace, ['export', ...options]);
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo export failed: exitCode=${expo.exitCode}`);
}

/** Starts Metro for the browser entry and returns its URL. It ends with this process. */
export async function startBundler(): Promise<string> {
  const { port, url, close } = await openHttpServer();
  close();
  const expo = spawnExpo('dev', ['start', '--localhost', '--port', String(port)]);
  process.on('exit', () => expo.kill());

  while (expo.exitCode === null && expo.signalCode === null) {
    const page = await fetch(url).catch(() => null);
    if (page?.ok) {
      await buildScripts(await page.text(), url);
      return url;
    }
    await sleep(READINESS_INTERVAL_MS);
  }
  throw new Error(`expo start failed: exitCode=${expo.exitCode}`);
}

/** Builds the page's bundle now, so that the first visit does not show a blank page. */
async function buildScripts(html: string, bundlerUrl: string): Promise<void> {
  for (const [, path = ''] of html.matchAll(/<script src="([^"]+)"/g)) {
    const response = await fetch(new URL(path, bundlerUrl));
    const body = await response.text();
    // Metro keeps running, and rebuilds once the source is fixed.
    if (!response.ok) console.error(`Bundling failed: ${body}`);
  }
}
