export { loadDevMap } from './map/server/dev-map.ts';
export { DEV_PATHS, STORAGE_KEYS, type DeviceSettings } from './protocol.ts';
export { seedDatabase } from './seed/seed-database.ts';
export { EMPTY_LOGIN, MAIN_LOGIN } from './seed/test-logins.ts';
export { startBackend } from './server/backend.ts';
export { runExpoExport } from './server/expo-cli.ts';
export { attachGateway } from './server/gateway.ts';
export { openHttpServer } from './server/http-server.ts';
export { Inbox } from './server/inbox.ts';
