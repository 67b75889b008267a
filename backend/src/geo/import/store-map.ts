import { not } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import { places, roadSegments } from '../geo.tables.ts';
import type { MapData } from '../map-data.ts';
import { renewRevision } from '../map-revisions.ts';
import { buildRoutableSegments } from './road-segments.ts';

/** Keeps a statement well below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    yield rows.slice(offset, offset + BATCH_SIZE);
  }
}

/** Replaces the previous import in one transaction. Curated places stay. */
export async function storeMap(database: Database, map: MapData): Promise<void> {
  const segments = buildRoutableSegments(map.roads).map((segment, id) => ({ id, ...segment }));
  if (segments.length === 0) throw new Error('The map has no drivable roads');

  await database.runTransaction(async (transaction) => {
    const { orm } = transaction;
    await renewRevision(transaction, 'roads');
    await orm.delete(roadSegments);
    for (const batch of splitIntoBatches(segments)) await orm.insert(roadSegments).values(batch);

    await renewRevision(transaction, 'places');
    await orm.delete(places).where(not(places.isCurated));
    for (const batch of splitIntoBatches(map.places)) {
      await orm.insert(places).values(batch).onConflictDoNothing({ target: places.sourceId });
    }
  });
}
