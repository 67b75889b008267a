import { parseGeofabrikExtract, type MapData } from '@wantaem/backend';
import type { Router } from 'express';
import { readFile } from 'node:fs/promises';
import { readExtractLayers } from './extract-layers.ts';
import { createSampleMap } from './sample/sample-map.ts';
import { createTileRouter } from './tile-router.ts';

export interface DevMap {
  /** The roads and places for `storeMap`. */
  mapData: MapData;
  /** Serves what the browser draws. */
  tileRouter: Router;
}

/** Loads the Geofabrik extract at `filePath`, or the sample map without one. */
export async function loadDevMap(filePath?: string): Promise<DevMap> {
  if (!filePath) {
    const { mapData, layers } = createSampleMap();
    return { mapData, tileRouter: createTileRouter(layers) };
  }
  const archive = await readFile(filePath);
  const mapData = parseGeofabrikExtract(archive);
  const layers = readExtractLayers(archive, mapData.places);
  return { mapData, tileRouter: createTileRouter(layers, '© OpenStreetMap contributors') };
}
