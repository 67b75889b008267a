import type { Coordinates } from '@wantaem/domain';
import type { PlaceCategory } from './places/place-categories.ts';

/** GeoJSON's axis order. */
export type LngLat = [lng: number, lat: number];

export type RoadClass = 'primary' | 'secondary' | 'tertiary' | 'residential' | 'service' | 'track';

export interface MapRoad {
  roadClass: RoadClass;
  /** Drivable only in the order of `coordinates`. */
  isOneWay: boolean;
  island: string | null;
  /** Roads join wherever they share a coordinate. */
  coordinates: LngLat[];
}

export interface MapPlace extends Coordinates {
  /** Stable across imports, so that an operator's correction keeps replacing this place. */
  sourceId: string;
  name: string;
  category: PlaceCategory;
  locality: string | null;
  island: string | null;
}

export interface MapData {
  roads: MapRoad[];
  places: MapPlace[];
}

export function toCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}
