import { MarkerSymbol, useMarkerPose, type MarkerAnchor } from '@wantaem/mobile/map';
import type { MapMarker } from '@wantaem/mobile/platform';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

const Z_INDEXES: Record<MapMarker['kind'], number> = {
  label: 0,
  pickup: 1,
  dropoff: 1,
  taxi: 2,
  courier: 2,
};

interface BrowserMarkerProps {
  map: MapLibreMap;
  marker: MapMarker;
  anchor: MarkerAnchor;
}

export function BrowserMarker({ map, marker, anchor }: BrowserMarkerProps): ReactElement {
  const { lat, lng, heading } = useMarkerPose(marker);
  const isVehicle = 'heading' in marker;
  const zIndex = Z_INDEXES[marker.kind];
  const mapMarker = useMemo(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { pointerEvents: 'none', zIndex });
    return new Marker({ element, anchor, subpixelPositioning: isVehicle });
  }, [anchor, isVehicle, zIndex]);

  useLayoutEffect(() => void mapMarker.setLngLat([lng, lat]), [mapMarker, lng, lat]);

  useLayoutEffect(() => {
    const element = mapMarker.addTo(map).getElement();
    // MapLibre announces every marker as a button named "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void mapMarker.remove();
  }, [mapMarker, map]);

  return createPortal(<MarkerSymbol marker={marker} heading={heading} />, mapMarker.getElement());
}
