import Mapbox from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { MarkerSymbol, toLngLat, useMarkerPose, type MarkerAnchor } from '../../components/map';
import type { MapMarker } from '../map';

const ANCHOR_POINTS: Record<MarkerAnchor, { x: number; y: number }> = {
  center: { x: 0.5, y: 0.5 },
  'bottom-left': { x: 0, y: 1 },
  'bottom-right': { x: 1, y: 1 },
};

interface MapboxMarkerProps {
  marker: MapMarker;
  anchor: MarkerAnchor;
}

export function MapboxMarker({ marker, anchor }: MapboxMarkerProps): ReactElement {
  const pose = useMarkerPose(marker);
  return (
    <Mapbox.MarkerView
      coordinate={toLngLat(pose)}
      anchor={ANCHOR_POINTS[anchor]}
      allowOverlap
      // A selected marker is drawn above the others.
      isSelected={'heading' in marker}
      pointerEvents="none"
    >
      <MarkerSymbol marker={marker} heading={Math.round(pose.heading)} />
    </Mapbox.MarkerView>
  );
}
