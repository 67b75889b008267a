import { migrateDatabase, runCommand } from '@wantaem/backend';
import { Router } from 'express';
import { loadDevMap } from './map/server/dev-map.ts';
import { DEV_PATHS } from './protocol.ts';
import { seedDatabase } from './seed/seed-database.ts';
import { TEST_LOGINS } from './seed/test-logins.ts';
import { startBackend } from './server/backend.ts';
import { prepareDevDatabase } from './server/dev-database.ts';
import { startBundler } from './server/expo-cli.ts';
import { attachGateway } from './server/gateway.ts';
import { openHttpServer } from './server/http-server.ts';
import { loadSettings } from './server/settings.ts';
import { startSimulator } from './simulator/simulator.ts';

// The default handlers skip the 'exit' event, which is what stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await runCommand(async () => {
  const { PORT, DATABASE_URL, MAP_DATA_FILE } = loadSettings();
  const gateway = await openHttpServer(PORT);
  await prepareDevDatabase(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  const { mapData, tileRouter } = await loadDevMap(MAP_DATA_FILE);

  console.log('Starting the backend and bundling the app. The first run takes about a minute.');
  const [backend, bundlerUrl] = await Promise.all([
    seedDatabase(DATABASE_URL, mapData).then(() => startBackend(DATABASE_URL, { mapData })),
    startBundler(),
  ]);
  const simulatorRouter = await startSimulator(backend);

  attachGateway(gateway.server, {
    apiUrl: backend.apiUrl,
    bundlerUrl,
    handlers: [backend.standInRouter, simulatorRouter, Router().use(DEV_PATHS.map, tileRouter)],
  });
  console.log('\nTest logins (email, password, phone):');
  for (const { email, password, phone, description } of TEST_LOGINS) {
    console.log(`  ${email}  ${password}  ${phone}  ${description}`);
  }
  console.log(`\nApp: ${gateway.url}`);
});
