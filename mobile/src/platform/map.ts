import type { Coordinates } from '@wantaem/domain';

export type MapCamera =
  | { kind: 'center'; center: Coordinates; zoom: number }
  | { kind: 'fit'; points: readonly Coordinates[] };

export type MapMarker = { id: string; position: Coordinates } & (
  | { kind: 'pickup' | 'dropoff' }
  /** Glides to each new position. `heading` is in degrees clockwise from north. */
  | { kind: 'taxi' | 'courier'; heading: number; isStale: boolean }
  | { kind: 'label'; text: string }
);

/** The part of the map that cards and sheets cover. The camera and attribution avoid it. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The map fills its parent and takes its colours from the theme. */
export interface MapViewProps {
  /** Applied when its identity changes, so callers memoise it to leave a panned map alone. */
  camera: MapCamera;
  markers?: readonly MapMarker[];
  route?: readonly Coordinates[];
  padding?: MapPadding;
  isInteractive?: boolean;
  accessibilityLabel: string;
  /** Reports the centre of the padded area after a gesture, never after a `camera` change. */
  onCenterChange?: (center: Coordinates) => void;
}
