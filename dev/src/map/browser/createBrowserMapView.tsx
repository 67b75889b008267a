import { MapFrame } from '@wantaem/mobile/map';
import type { MapViewProps } from '@wantaem/mobile/platform';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { ComponentType } from 'react';
import { BrowserMap } from './BrowserMap';

/** `tileServerUrl` is where the dev server mounts `loadDevMap`'s `tileRouter`. */
export function createBrowserMapView(tileServerUrl: string): ComponentType<MapViewProps> {
  return function BrowserMapView(props) {
    return (
      <MapFrame {...props}>
        {(viewport) => <BrowserMap {...props} viewport={viewport} tileServerUrl={tileServerUrl} />}
      </MapFrame>
    );
  };
}
