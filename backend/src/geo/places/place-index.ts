import {
  calculateDistanceKm,
  normalizeSearchText,
  type Coordinates,
  type Place,
} from '@wantaem/domain';
import { findSmallest } from '../../common/find-smallest.ts';
import { findMinimum } from '../find-minimum.ts';
import {
  getKeywords,
  getProminence,
  isSettlement,
  type PlaceCategory,
} from './place-categories.ts';
import { splitTerms, TextIndex } from './text-index.ts';

/** About the length of a long taxi ride. */
const NEARBY_KM = 40;
const MIN_SUGGESTED_PROMINENCE = 2;
const MAX_SUGGESTIONS = 50;
const MAX_QUERY_TERMS = 10;
const EDIT_DISTANCE_PASSES = [0, 1, 2];
const FIELD_INDEXES = { name: 0, category: 1, area: 2 };

export interface IndexedPlace extends Place {
  category: PlaceCategory;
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
  fieldIndex: number,
  isExact: boolean,
  isNearby: boolean,
): number {
  if (isExact && isSettlement(place)) return 0;
  const nameRank = isExact ? 0 : fieldIndex === FIELD_INDEXES.name ? 1 : 2;
  return (fieldIndex === FIELD_INDEXES.area ? 6 : 0) + (isNearby ? 0 : 3) + nameRank;
}

/** Text search and reverse geocoding on an immutable list of places. */
export class PlaceIndex {
  private readonly wellKnownPlaces: IndexedPlace[];
  private readonly textIndex = new TextIndex<{ place: IndexedPlace; nameKey: string }>();

  constructor(private readonly places: readonly IndexedPlace[]) {
    this.wellKnownPlaces = places.filter(
      (place) => place.category !== 'town' && getProminence(place) >= MIN_SUGGESTED_PROMINENCE,
    );
    for (const place of places) {
      const { name, locality, island } = place;
      const fields = [name, getKeywords(place), [locality, island].join(' ')];
      this.textIndex.addDocument({ place, nameKey: normalizeSearchText(name) }, fields);
    }
  }

  /** Best matches first. Typos are tolerated only when the text as typed matches nothing nearby. */
  searchPlaces(text: string, near: Coordinates): IndexedPlace[] {
    const terms = splitTerms(text).slice(0, MAX_QUERY_TERMS);
    const places = new Set<IndexedPlace>();
    for (const maxEditDistance of EDIT_DISTANCE_PASSES) {
      const matches = this.findMatches(terms, near, maxEditDistance);
      for (const { place } of matches) places.add(place);
      if (matches.some((match) => match.isSufficient)) break;
    }
    return [...places];
  }

  /** Each repeat of a category counts as farther away, so that the list is varied. */
  listWellKnownPlaces(near: Coordinates): IndexedPlace[] {
    const categoryCounts = new Map<PlaceCategory, number>();
    const getDistance = (place: IndexedPlace) => calculateWeightedDistance(place, near, 3);
    return findSmallest(this.wellKnownPlaces, MAX_SUGGESTIONS, getDistance)
      .map((place) => {
        const count = (categoryCounts.get(place.category) ?? 0) + 1;
        categoryCounts.set(place.category, count);
        return { place, distance: getDistance(place) * count };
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

  private findMatches(
    terms: string[],
    near: Coordinates,
    maxEditDistance: number,
  ): { place: IndexedPlace; isSufficient: boolean }[] {
    const query = terms.join(' ');
    const matches = this.textIndex.findDocuments(terms, {
      // One or two letters begin a keyword or an island of nearly every place.
      lastFieldIndex: /^[a-z]{1,2}$/.test(query) ? FIELD_INDEXES.name : FIELD_INDEXES.area,
      getMaxEditDistance: ({ length }) =>
        Math.min(maxEditDistance, length >= 6 ? 2 : length >= 4 ? 1 : 0),
    });
    return [...matches]
      .map(([{ place, nameKey }, fieldIndex]) => {
        const isExact = nameKey === query;
        const isNearby = calculateDistanceKm(place, near) <= NEARBY_KM;
        const rank = rankMatch(place, fieldIndex, isExact, isNearby);
        const distance = calculateWeightedDistance(place, near, 1);
        return { place, rank, distance, isSufficient: isExact || isNearby };
      })
      .sort((first, second) => first.rank - second.rank || compareByDistance(first, second));
  }
}
