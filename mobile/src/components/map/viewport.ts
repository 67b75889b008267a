import { PORT_VILA, type Coordinates } from '@wantaem/domain';
import type { MapCamera, MapMarker, MapPadding } from '../../platform/map';

/** Pixels per degree of longitude at zoom 0, where the world is 512 pixels wide. */
const PIXELS_PER_DEGREE = 512 / 360;
/** Room for a marker that lies on the edge of the fitted points. */
const FIT_MARGIN = 40;
const MAX_FIT_ZOOM = 16;

export const ZOOM_LIMITS = { min: 4, max: 18 };

export interface MapSize {
  width: number;
  height: number;
}

export interface CameraTarget {
  center: Coordinates;
  zoom: number;
}

export interface Viewport extends MapSize {
  camera: MapCamera;
  target: CameraTarget;
  padding: MapPadding;
}

export type MarkerAnchor = 'center' | 'bottom-left' | 'bottom-right';

function calculateRange(values: number[]): { middle: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: max - min };
}

function calculateFitZoom(spanDegrees: number, pixels: number): number {
  const usablePixels = Math.max(FIT_MARGIN, pixels - 2 * FIT_MARGIN);
  return Math.log2(usablePixels / (spanDegrees * PIXELS_PER_DEGREE));
}

/** Fits here and not in the map libraries, which differ in how they apply padding to bounds. */
export function calculateCameraTarget(camera: MapCamera, visibleSize: MapSize): CameraTarget {
  if (camera.kind === 'center') return { center: camera.center, zoom: camera.zoom };

  const points = camera.points.length > 0 ? camera.points : [PORT_VILA];
  const lat = calculateRange(points.map((point) => point.lat));
  const lng = calculateRange(points.map((point) => point.lng));
  const mercatorScale = 1 / Math.cos((lat.middle * Math.PI) / 180);
  const zoom = Math.min(
    MAX_FIT_ZOOM,
    calculateFitZoom(lng.span, visibleSize.width),
    calculateFitZoom(lat.span * mercatorScale, visibleSize.height),
  );
  return { center: { lat: lat.middle, lng: lng.middle }, zoom: Math.max(ZOOM_LIMITS.min, zoom) };
}

/** A label sits beside its position, on the side that has more room. */
export function getMarkerAnchor({ kind, position }: MapMarker, { target }: Viewport): MarkerAnchor {
  if (kind !== 'label') return 'center';
  return position.lng <= target.center.lng ? 'bottom-left' : 'bottom-right';
}
