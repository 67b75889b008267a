import {
  calculateDistanceKm,
  normalizeSearchText,
  type Coordinates,
  type Place,
} from '@wantaem/domain';
import MiniSearch, { type SearchResult } from 'minisearch';
import { findMinimum } from '../find-minimum.ts';
import {
  getKeywords,
  getProminence,
  isSettlement,
  type PlaceCategory,
} from './place-categories.ts';

/** About the length of a long taxi ride. */
const NEARBY_KM = 40;
const MIN_SUGGESTED_PROMINENCE = 2;
const MAX_SUGGESTIONS = 50;
const MAX_QUERY_TERMS = 10;
const EDIT_DISTANCE_PASSES = [0, 1, 2];

export interface IndexedPlace extends Place {
  category: PlaceCategory;
}

function splitTerms(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** The offset lets prominence decide between places that are all within `offsetKm`. */
function calculateWeightedDistance(
  place: IndexedPlace,
  point: Coordinates,
  offsetKm: number,
): number {
  return (calculateDistanceKm(place, point) + offsetKm) / getProminence(place);
}

function compareByDistance(first: { distance: number }, second: { distance: number }): number {
  return first.distance - second.distance;
}

/** Lower is better. A match on another island yields to a nearby one, unless it names a town. */
function rankMatch(
  place: IndexedPlace,
  { match }: SearchResult,
  query: string,
  near: Coordinates,
): number {
  const isExact = normalizeSearchText(place.name) === query;
  if (isExact && isSettlement(place)) return 0;
  const fields = Object.values(match).flat();
  const isAreaMatch = !fields.includes('name') && !fields.includes('category');
  const isNearby = calculateDistanceKm(place, near) <= NEARBY_KM;
  const nameRank = isExact ? 0 : fields.includes('name') ? 1 : 2;
  return (isAreaMatch ? 6 : 0) + (isNearby ? 0 : 3) + nameRank;
}

/** Text search and reverse geocoding on an immutable list of places. */
export class PlaceIndex {
  private readonly placesById: Map<unknown, IndexedPlace>;
  private readonly textIndex = new MiniSearch<Record<keyof IndexedPlace, unknown>>({
    fields: ['name', 'category', 'locality', 'island'],
    tokenize: splitTerms,
    searchOptions: { prefix: true, combineWith: 'AND' },
  });

  constructor(private readonly places: readonly IndexedPlace[]) {
    this.placesById = new Map(places.map((place) => [place.id, place]));
    this.textIndex.addAll(places.map((place) => ({ ...place, category: getKeywords(place) })));
  }

  /** Best matches first. Typos are tolerated only when the text as typed matches nothing nearby. */
  searchPlaces(text: string, near: Coordinates): IndexedPlace[] {
    const query = splitTerms(text).slice(0, MAX_QUERY_TERMS).join(' ');
    const matches = new Set<IndexedPlace>();
    for (const maxEditDistance of EDIT_DISTANCE_PASSES) {
      const places = this.findMatches(query, near, maxEditDistance);
      for (const place of places) matches.add(place);
      const isAnswered = places.some(
        (place) =>
          calculateDistanceKm(place, near) <= NEARBY_KM ||
          normalizeSearchText(place.name) === query,
      );
      if (isAnswered) break;
    }
    return [...matches];
  }

  /** Each repeat of a category counts as farther away, so that the list is varied. */
  listWellKnownPlaces(near: Coordinates): IndexedPlace[] {
    const categoryCounts = new Map<PlaceCategory, number>();
    return this.places
      .filter(
        (place) => place.category !== 'town' && getProminence(place) >= MIN_SUGGESTED_PROMINENCE,
      )
      .map((place) => ({ place, distance: calculateWeightedDistance(place, near, 3) }))
      .sort(compareByDistance)
      .slice(0, MAX_SUGGESTIONS)
      .map(({ place, distance }) => {
        const count = (categoryCounts.get(place.category) ?? 0) + 1;
        categoryCounts.set(place.category, count);
        return { place, distance: distance * count };
      })
      .sort(compareByDistance)
      .map(({ place }) => place);
  }

  /** The nearest place, with a few metres' allowance for a better-known one. */
  findLandmark(point: Coordinates): IndexedPlace | null {
    return findMinimum(this.places, (place) =>
      // A street is stored as one point, which says little about a pin near it.
      place.category === 'street'
        ? Infinity
        : calculateDistanceKm(place, point) / getProminence(place) ** 0.25,
    );
  }

  private findMatches(query: string, near: Coordinates, maxEditDistance: number): IndexedPlace[] {
    return this.textIndex
      .search(query, {
        // One or two letters begin a keyword or an island of nearly every place.
        ...(/^[a-z]{1,2}$/.test(query) && { fields: ['name'] }),
        fuzzy: ({ length }) => Math.min(maxEditDistance, length >= 6 ? 2 : length >= 4 ? 1 : 0),
      })
      .flatMap((result) => {
        const place = this.placesById.get(result.id);
        if (!place) return [];
        const rank = rankMatch(place, result, query, near);
        return { place, rank, distance: calculateWeightedDistance(place, near, 1) };
      })
      .sort((first, second) => first.rank - second.rank || compareByDistance(first, second))
      .map(({ place }) => place);
  }
}
