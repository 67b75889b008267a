import type { MapData, MapRoad } from '../map-data.ts';
import { getEndpoints } from '../routing/road-graph.ts';
import { extractPlaces } from './extract-places.ts';
import { listLines, readGeofabrikLayer, type LayerFeature } from './geofabrik-layers.ts';
import { createIslandLocator, type IslandLocator } from './islands.ts';
import { getRoadClass } from './osm-classes.ts';

/** `buildings` is left out, because its names include private houses. */
const PLACE_LAYERS = ['places', 'pois', 'pofw', 'transport', 'natural', 'traffic'];

function extractRoads(feature: LayerFeature, locateIsland: IslandLocator): MapRoad[] {
  const roadClass = getRoadClass(feature.fclass);
  if (!roadClass) return [];
  return listLines(feature).map((line) => ({
    roadClass,
    isOneWay: feature.oneway === 'F' || feature.oneway === 'T',
    island: locateIsland(getEndpoints(line)[0]),
    coordinates: feature.oneway === 'T' ? line.toReversed() : line,
  }));
}

/** Reads the drivable roads and the named places of a Geofabrik `*-free.shp.zip`. */
export function parseGeofabrikExtract(archive: Uint8Array): MapData {
  const roadFeatures = readGeofabrikLayer(archive, 'roads');
  const placeFeatures = PLACE_LAYERS.flatMap((name) => [name, `${name}_a`]).flatMap((name) =>
    readGeofabrikLayer(archive, name),
  );
  const streetFeatures = roadFeatures.filter(({ fclass }) => getRoadClass(fclass));
  const locateIsland = createIslandLocator(placeFeatures);
  return {
    roads: roadFeatures.flatMap((feature) => extractRoads(feature, locateIsland)),
    places: extractPlaces([...placeFeatures, ...streetFeatures], locateIsland),
  };
}
