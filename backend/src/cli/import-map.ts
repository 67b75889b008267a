import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseGeofabrikExtract } from '../geo/import/geofabrik-extract.ts';
import { storeMap } from '../geo/import/store-map.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const [filePath, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!filePath || extraArguments.length > 0) {
    throw new Error('Usage: npm run import-map -- vanuatu-latest-free.shp.zip');
  }
  const map = parseGeofabrikExtract(await readFile(filePath));
  await storeMap(database, map);
  console.log(`Imported ${map.roads.length} roads and ${map.places.length} places`);
});
