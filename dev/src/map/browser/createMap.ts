import {
  createMapLayers,
  createRouteShape,
  ROUTE_LINES,
  STREETS_SOURCE,
  toLngLat,
  ZOOM_LIMITS,
  type Viewport,
} from '@wantaem/mobile/map';
import { fonts, type Colors } from '@wantaem/mobile/theme';
import {
  Map as MapLibreMap,
  prewarm,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';

export const ROUTE_SOURCE = 'route';

function createGroundLayer(id: string, color: string): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: STREETS_SOURCE,
    'source-layer': id,
    paint: { 'fill-color': color },
  };
}

export function createMapStyle(colors: Colors, tileServerUrl: string): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [STREETS_SOURCE]: { type: 'vector', url: `${tileServerUrl}/tiles.json` },
      [ROUTE_SOURCE]: { type: 'geojson', data: createRouteShape() },
    },
    layers: [
      // These tiles outline the land, whereas Mapbox's outline the sea.
      createGroundLayer('sea', colors.map.water),
      createGroundLayer('land', colors.map.land),
      ...createMapLayers(colors, [fonts.regular]),
      ...ROUTE_LINES.map(({ id, color, width }): LayerSpecification => ({
        id,
        type: 'line',
        source: ROUTE_SOURCE,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors[color], 'line-width': width },
      })),
    ],
  };
}

/** Returns null when the browser has no WebGL, so that the screen works without its map. */
export function createMap(
  container: HTMLElement,
  { target, padding }: Viewport,
): MapLibreMap | null {
  try {
    // Keeps the worker alive between screens.
    prewarm();
    const map = new MapLibreMap({
      container,
      center: toLngLat(target.center),
      zoom: target.zoom,
      minZoom: ZOOM_LIMITS.min,
      maxZoom: ZOOM_LIMITS.max,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      trackResize: false,
      // Each frame of a fade is costly where WebGL runs in software.
      fadeDuration: 0,
    });
    // Without a filter, Chromium's software compositor blanks the mirror image of a sheet's footer.
    map.getCanvas().style.filter = 'blur(0)';
    // Screenshots wait for this attribute.
    map.on('render', () => container.toggleAttribute('data-idle', false));
    map.on('idle', () => container.toggleAttribute('data-idle', true));
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // Tiles fail whenever the browser is offline. The default, console.error, opens Expo's overlay.
    map.on('error', ({ error }) => console.warn('Map error', error));
    return map.setPadding(padding);
  } catch (error) {
    console.warn('Map initialisation failed', error);
    return null;
  }
}
