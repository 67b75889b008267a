import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { Router } from 'express';
import * as z from 'zod';
import { createFeature, type TileLayers } from './tile-layers.ts';

/** The browser magnifies the tiles of this zoom for closer views. */
const MAX_ZOOM = 15;
const MIN_ZOOMS: Record<string, number> = { building: 13, poi_label: MAX_ZOOM };

const SEA = createFeature({
  type: 'Polygon',
  coordinates: [
    [
      [-180, -85],
      [180, -85],
      [180, 85],
      [-180, 85],
      [-180, -85],
    ],
  ],
});

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .lt(2 ** MAX_ZOOM);
const tileAddressSchema = z.object({
  zoom: tileIndexSchema.max(MAX_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

/** Cuts vector tiles on demand, so that each map on screen parses only the area that it shows. */
export function createTileRouter(layers: TileLayers, attribution?: string): Router {
  const indexes = Object.entries({ ...layers, sea: [SEA] }).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM }),
  }));

  return Router()
    .get('/tiles.json', ({ protocol, host, baseUrl }, response) => {
      const tiles = [`${protocol}://${host}${baseUrl}/{z}/{x}/{y}.pbf`];
      response.json({ tilejson: '2.2.0', tiles, maxzoom: MAX_ZOOM, attribution });
    })
    .get('/:zoom/:x/:y.pbf', (request, response, next) => {
      const { data: address } = tileAddressSchema.safeParse(request.params);
      if (!address) return next();
      const tileLayers = indexes
        .filter(({ name }) => address.zoom >= (MIN_ZOOMS[name] ?? 0))
        .map(
          ({ name, index }) =>
            [name, index.getTile(address.zoom, address.x, address.y) ?? { features: [] }] as const,
        );
      response
        .type('application/vnd.mapbox-vector-tile')
        .send(fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: 4096 }));
    });
}
