import { Injectable } from '@nestjs/common';
import {
  isInVanuatu,
  PORT_VILA,
  type Coordinates,
  type Page,
  type Place,
  type PlaceInput,
  type PlaceSearchQuery,
  type UpdatePlaceInput,
} from '@wantaem/domain';
import { eq } from 'drizzle-orm';
import { createNotFoundError, requireRow } from '../common/api-error.ts';
import { createPage, getPageBounds } from '../common/pagination.ts';
import { createValidationError } from '../common/validation.ts';
import { Database, type Transaction } from '../database/database.ts';
import { places } from './geo.tables.ts';
import { cacheByRevision, renewRevision } from './map-revisions.ts';
import { removeOverriddenPlaces } from './places/duplicates.ts';
import { PlaceIndex } from './places/place-index.ts';

function toPlace({ id, name, locality, island, lat, lng }: Place): Place {
  return { id, name, locality, island, lat, lng };
}

@Injectable()
export class PlacesService {
  private readonly loadIndex: () => Promise<PlaceIndex>;

  constructor(private readonly database: Database) {
    this.loadIndex = cacheByRevision(database, 'places', async () => {
      const rows = await database.orm.select().from(places).orderBy(places.id);
      return new PlaceIndex(removeOverriddenPlaces(rows));
    });
  }

  async searchPlaces({
    q,
    near = PORT_VILA,
    ...pageQuery
  }: PlaceSearchQuery): Promise<Page<Place>> {
    const { beforeSequence } = getPageBounds(pageQuery);
    const index = await this.loadIndex();
    const matches = q ? index.searchPlaces(q, near) : index.listWellKnownPlaces(near);
    const rows = matches
      .map((place, rank) => ({ place, sequence: matches.length - rank }))
      .filter(({ sequence }) => sequence < beforeSequence);
    return createPage(rows, pageQuery, ({ place }) => toPlace(place));
  }

  async findLandmark(location: Coordinates): Promise<Place> {
    const landmark = isInVanuatu(location) && (await this.loadIndex()).findLandmark(location);
    if (!landmark) throw createNotFoundError('Place');
    return toPlace(landmark);
  }

  createPlace(input: PlaceInput): Promise<Place> {
    return this.savePlace(({ orm }) =>
      orm
        .insert(places)
        .values({ ...input, category: 'landmark', isCurated: true })
        .returning(),
    );
  }

  updatePlace(id: string, input: UpdatePlaceInput): Promise<Place> {
    return this.savePlace(({ orm }) =>
      orm
        .update(places)
        .set({ ...input, isCurated: true })
        .where(eq(places.id, id))
        .returning(),
    );
  }

  private savePlace(write: (transaction: Transaction) => Promise<Place[]>): Promise<Place> {
    return this.database.runTransaction(async (transaction) => {
      await renewRevision(transaction, 'places');
      const place = requireRow(await write(transaction), 'Place');
      if (isInVanuatu(place)) return toPlace(place);
      throw createValidationError({ path: 'lat', message: 'Expected lat and lng within Vanuatu' });
    });
  }
}
