import { calculateDistanceKm, type Coordinates } from '@wantaem/domain';
import { toCoordinates, type MapRoad, type RoadClass } from '../map-data.ts';

/** Average speeds with traffic, junctions and potholes. */
const SPEED_KMH: Record<RoadClass, number> = {
  primary: 35,
  secondary: 30,
  tertiary: 28,
  residential: 25,
  service: 15,
  track: 18,
};

/** The part of a road between two adjacent junctions. */
export type RoadSegment = Omit<MapRoad, 'island'>;

export interface GraphNode extends Coordinates {
  index: number;
  outgoing: { target: GraphNode; leg: Leg }[];
  // Set by `contractGraph`.
  depth: number;
  ascents: Shortcut[];
  descents: Shortcut[];
}

export interface GraphEdge {
  start: GraphNode;
  end: GraphNode;
  isOneWay: boolean;
  speedKmh: number;
  vertices: Vertex[];
}

export interface Vertex extends Coordinates {
  edge: GraphEdge;
  /** Index in `edge.vertices`. */
  index: number;
  /** Distance along the edge from its start. */
  offsetKm: number;
}

interface Travel {
  distanceKm: number;
  hours: number;
}

/** Travel between two vertices of one edge. */
interface Leg extends Travel {
  from: Vertex;
  to: Vertex;
}

export type Path = Leg | (Travel & { parts: Path[] });

/** A path to or from an ancestor in the contraction hierarchy. */
export interface Shortcut {
  ancestor: GraphNode;
  path: Path;
}

export interface RoadGraph {
  nodes: GraphNode[];
  /** One for each segment, in the same order. */
  edges: GraphEdge[];
}

export const NO_PATH: Path = { distanceKm: Infinity, hours: Infinity, parts: [] };

export function createLeg(from: Vertex, to: Vertex): Leg {
  const distanceKm = Math.abs(to.offsetKm - from.offsetKm);
  return { distanceKm, hours: distanceKm / from.edge.speedKmh, from, to };
}

export function joinPaths(first: Path, second: Path): Path {
  const distanceKm = first.distanceKm + second.distanceKm;
  return { distanceKm, hours: first.hours + second.hours, parts: [first, second] };
}

export function getEndpoints<Item>(items: readonly Item[]): [first: Item, last: Item] {
  const [first, last] = [items[0], items.at(-1)];
  if (first === undefined || last === undefined) throw new Error('A road has no coordinates');
  return [first, last];
}

export function buildRoadGraph(segments: readonly RoadSegment[]): RoadGraph {
  const nodes = new Map<string, GraphNode>();

  function getNode({ lat, lng }: Coordinates): GraphNode {
    const key = `${lat},${lng}`;
    const node = nodes.get(key) ?? {
      lat,
      lng,
      index: nodes.size,
      outgoing: [],
      depth: 0,
      ascents: [],
      descents: [],
    };
    nodes.set(key, node);
    return node;
  }

  const edges = segments.map(({ roadClass, isOneWay, coordinates }) => {
    const points = coordinates.map(toCoordinates);
    const [startPoint, endPoint] = getEndpoints(points);
    const [start, end] = [getNode(startPoint), getNode(endPoint)];
    const edge: GraphEdge = { start, end, isOneWay, speedKmh: SPEED_KMH[roadClass], vertices: [] };

    let offsetKm = 0;
    edge.vertices = points.map((point, index) => {
      offsetKm += calculateDistanceKm(points[index - 1] ?? point, point);
      return { lat: point.lat, lng: point.lng, edge, index, offsetKm };
    });

    const [first, last] = getEndpoints(edge.vertices);
    start.outgoing.push({ target: end, leg: createLeg(first, last) });
    if (!isOneWay) end.outgoing.push({ target: start, leg: createLeg(last, first) });
    return edge;
  });

  return { nodes: [...nodes.values()], edges };
}
