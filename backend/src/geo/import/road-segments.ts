import type { MapRoad } from '../map-data.ts';
import { findComponentIds } from '../routing/components.ts';
import { buildRoadGraph, getEndpoints, type RoadSegment } from '../routing/road-graph.ts';

/** A shorter network outside every island outline is a pier, and not an unmapped islet. */
const MIN_ISLET_NETWORK_KM = 0.5;

interface RoadNetwork {
  island: string | null;
  lengthKm: number;
  segments: RoadSegment[];
}

function splitAtJunctions(roads: readonly MapRoad[]): MapRoad[] {
  const useCounts = new Map<string, number>();
  for (const key of roads.flatMap((road) => road.coordinates.map(String))) {
    useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
  }

  return roads.flatMap((road) => {
    const segments: MapRoad[] = [];
    let startIndex = 0;
    for (let index = 1; index < road.coordinates.length; index++) {
      const isJunction = useCounts.get(String(road.coordinates[index])) !== 1;
      if (!isJunction && index < road.coordinates.length - 1) continue;
      segments.push({ ...road, coordinates: road.coordinates.slice(startIndex, index + 1) });
      startIndex = index;
    }
    return segments;
  });
}

function groupIntoNetworks(segments: readonly MapRoad[]): RoadNetwork[] {
  const { nodes, edges } = buildRoadGraph(segments);
  const componentIds = findComponentIds(nodes);
  const networks = new Map<number | undefined, RoadNetwork>();
  segments.forEach(({ island, ...segment }, index) => {
    const edge = edges[index];
    if (!edge) return;
    const componentId = componentIds[edge.start.index];
    if (componentId !== componentIds[edge.end.index]) return;
    const network = networks.get(componentId) ?? { island, lengthKm: 0, segments: [] };
    network.island ??= island;
    network.lengthKm += getEndpoints(edge.vertices)[1].offsetKm;
    network.segments.push(segment);
    networks.set(componentId, network);
  });
  return [...networks.values()];
}

/**
 * Splits `roads` at their junctions and keeps each island's largest strongly connected network,
 * so that no point snaps to a fragment that cannot be entered or left.
 */
export function buildRoutableSegments(roads: readonly MapRoad[]): RoadSegment[] {
  const networks = groupIntoNetworks(splitAtJunctions(roads)).sort(
    (first, second) => second.lengthKm - first.lengthKm,
  );
  return networks
    .filter((network) =>
      network.island === null
        ? network.lengthKm >= MIN_ISLET_NETWORK_KM
        : network === networks.find(({ island }) => island === network.island),
    )
    .flatMap((network) => network.segments);
}
