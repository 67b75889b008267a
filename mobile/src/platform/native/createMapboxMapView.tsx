import Mapbox from '@rnmapbox/maps';
import type { ComponentType } from 'react';
import { MapFrame } from '../../components/map';
import type { MapViewProps } from '../map';
import { MapboxMap } from './MapboxMap';

export function createMapboxMapView(accessToken: string): ComponentType<MapViewProps> {
  // Telemetry would spend prepaid data on sending the customer's location to Mapbox.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));

  return function MapboxMapView(props) {
    return (
      <MapFrame {...props}>{(viewport) => <MapboxMap {...props} viewport={viewport} />}</MapFrame>
    );
  };
}
