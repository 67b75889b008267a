import type { Coordinates } from '@wantaem/domain';
import type { MapMarker } from '../../platform';

export function createStopMarkers(
  pickup: Coordinates | null,
  dropoff: Coordinates | null,
): MapMarker[] {
  const markers: MapMarker[] = [];
  if (pickup) markers.push({ id: 'pickup', kind: 'pickup', position: pickup });
  if (dropoff) markers.push({ id: 'dropoff', kind: 'dropoff', position: dropoff });
  return markers;
}
