import { createRouteShape, getMarkerAnchor, type Viewport } from '@wantaem/mobile/map';
import type { MapViewProps } from '@wantaem/mobile/platform';
import { useTheme } from '@wantaem/mobile/theme';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Attribution } from './Attribution';
import { BrowserMarker } from './BrowserMarker';
import { createMap, createMapStyle, ROUTE_SOURCE } from './createMap';
import { useBrowserCamera } from './useBrowserCamera';

interface BrowserMapProps extends MapViewProps {
  viewport: Viewport;
  tileServerUrl: string;
}

export function BrowserMap({
  viewport,
  tileServerUrl,
  markers,
  route,
  isInteractive = true,
  accessibilityLabel,
  onCenterChange,
}: BrowserMapProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialViewport] = useState(viewport);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  useBrowserCamera(map, viewport, onCenterChange);

  useEffect(() => {
    const createdMap = containerRef.current && createMap(containerRef.current, initialViewport);
    setMap(createdMap);
    return () => createdMap?.remove();
  }, [initialViewport]);

  useEffect(() => {
    map?.setStyle(createMapStyle(colors, tileServerUrl), { diff: false });
  }, [map, colors, tileServerUrl]);

  useEffect(() => {
    const drawRoute = (): void =>
      void map?.getSource<GeoJSONSource>(ROUTE_SOURCE)?.setData(createRouteShape(route));
    drawRoute();
    const subscription = map?.on('style.load', drawRoute);
    return () => subscription?.unsubscribe();
  }, [map, route]);

  useEffect(() => {
    const canvas = map?.getCanvas();
    canvas?.setAttribute('aria-label', accessibilityLabel);
    canvas?.setAttribute('tabindex', isInteractive ? '0' : '-1');
  }, [map, accessibilityLabel, isInteractive]);

  return (
    <>
      <div ref={containerRef} style={{ width: viewport.width, height: viewport.height }} />
      {map &&
        markers?.map((marker) => (
          <BrowserMarker
            key={marker.id}
            map={map}
            marker={marker}
            anchor={getMarkerAnchor(marker, viewport)}
          />
        ))}
      {map && <Attribution map={map} bottom={viewport.padding.bottom} />}
    </>
  );
}
