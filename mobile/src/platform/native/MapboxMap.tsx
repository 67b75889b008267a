import Mapbox from '@rnmapbox/maps';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  createMapLayers,
  createRouteShape,
  getMarkerAnchor,
  ROUTE_LINES,
  STREETS_SOURCE,
  ZOOM_LIMITS,
  type Viewport,
} from '../../components/map';
import { spacing, useTheme, type Colors } from '../../theme';
import type { MapViewProps } from '../map';
import { MapboxMarker } from './MapboxMarker';
import { useMapboxCamera } from './useMapboxCamera';

const LOGO_WIDTH = 88;
// Android does not report these as gestures, so they would move the map under a pin unnoticed.
const GESTURE_SETTINGS = { doubleTapToZoomInEnabled: false, doubleTouchToZoomOutEnabled: false };

function createStyleJson(colors: Colors): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { [STREETS_SOURCE]: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.map.land } },
      ...createMapLayers(colors, ['DIN Pro Regular', 'Arial Unicode MS Regular']),
    ],
  });
}

export function MapboxMap({
  viewport,
  markers,
  route,
  isInteractive = true,
  accessibilityLabel,
  onCenterChange,
}: MapViewProps & { viewport: Viewport }): ReactElement {
  const { colors } = useTheme();
  const { cameraRef, initialStop, handleCameraChanged } = useMapboxCamera(viewport, onCenterChange);
  const styleJson = useMemo(() => createStyleJson(colors), [colors]);
  const routeShape = useMemo(() => createRouteShape(route), [route]);
  const bottom = viewport.padding.bottom + spacing.sm;

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleJSON={styleJson}
      accessibilityLabel={accessibilityLabel}
      // A SurfaceView ignores rounded clipping and screen transitions on Android.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      gestureSettings={GESTURE_SETTINGS}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: spacing.lg }}
      attributionPosition={{ bottom, left: spacing.lg + LOGO_WIDTH }}
      tintColor={colors.textSecondary}
      onCameraChanged={handleCameraChanged}
    >
      <Mapbox.Camera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={ZOOM_LIMITS.min}
        maxZoomLevel={ZOOM_LIMITS.max}
      />
      <Mapbox.ShapeSource id="route" shape={routeShape}>
        {ROUTE_LINES.map(({ id, color, width }) => (
          <Mapbox.LineLayer
            key={id}
            id={id}
            style={{
              lineColor: colors[color],
              lineWidth: width,
              lineCap: 'round',
              lineJoin: 'round',
            }}
          />
        ))}
      </Mapbox.ShapeSource>
      {markers?.map((marker) => (
        <MapboxMarker key={marker.id} marker={marker} anchor={getMarkerAnchor(marker, viewport)} />
      ))}
    </Mapbox.MapView>
  );
}
