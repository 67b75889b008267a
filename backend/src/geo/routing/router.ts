import polylineCodec from '@googlemaps/polyline-codec';
import {
  calculateDistanceKm,
  formatCoordinates,
  roundHalfUp,
  type Coordinates,
  type Route,
} from '@wantaem/domain';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { findMinimum } from '../find-minimum.ts';
import { contractGraph } from './contraction-hierarchy.ts';
import { buildRoadGraph, type Path, type RoadSegment, type Vertex } from './road-graph.ts';
import {
  findShortestPath,
  searchAncestors,
  type Direction,
  type RouteEnd,
} from './shortest-path.ts';

/** Small radii first keep a lookup in town cheap. A point beyond the last one has no route. */
const SNAP_RADII_KM = [0.04, 0.15, 0.5, 2];
/** A lower bound for a degree of longitude in Vanuatu, so that a search box covers its radius. */
const MIN_KM_PER_DEGREE = 104;
const MAX_CACHED_ORIGIN_COUNT = 1000;

export type RouteMeasurement = Omit<Route, 'polyline'>;
export type RouteMeter = (from: Coordinates) => RouteMeasurement | null;

function measurePath({ distanceKm, hours }: Path): RouteMeasurement {
  return { distanceKm: roundHalfUp(distanceKm, 1), minutes: Math.max(1, roundHalfUp(hours * 60)) };
}

function collectVertices(path: Path, vertices: Vertex[] = []): Vertex[] {
  if ('parts' in path) {
    for (const part of path.parts) collectVertices(part, vertices);
    return vertices;
  }
  const { from, to } = path;
  const legVertices =
    from.index <= to.index
      ? from.edge.vertices.slice(from.index, to.index + 1)
      : from.edge.vertices.slice(to.index, from.index + 1).reverse();
  // A leg begins where the previous one ended.
  vertices.splice(-1, 1, ...legVertices);
  return vertices;
}

/** Finds shortest routes on an immutable road network. */
export class Router {
  private readonly vertices: Vertex[];
  private readonly vertexIndex: KDBush;
  private readonly origins = new LRUCache<string, RouteEnd>({ max: MAX_CACHED_ORIGIN_COUNT });

  constructor(segments: readonly RoadSegment[]) {
    const { nodes, edges } = buildRoadGraph(segments);
    contractGraph(nodes);
    this.vertices = edges.flatMap((edge) => edge.vertices);
    this.vertexIndex = new KDBush(this.vertices.length);
    for (const { lng, lat } of this.vertices) this.vertexIndex.add(lng, lat);
    this.vertexIndex.finish();
  }

  measureRoute(from: Coordinates, to: Coordinates): RouteMeasurement | null {
    const path = this.findPath(from, to);
    return path && measurePath(path);
  }

  findRoute(from: Coordinates, to: Coordinates): Route | null {
    const path = this.findPath(from, to);
    return path && { ...measurePath(path), polyline: polylineCodec.encode(collectVertices(path)) };
  }

  /** For routes to `to` from fixed places, such as restaurants, whose searches are cached. */
  createRouteMeter(to: Coordinates): RouteMeter {
    const destination = this.findRouteEnd(to, 'descents');
    return (from) => {
      const key = formatCoordinates(from);
      const origin = this.origins.get(key) ?? this.findRouteEnd(from, 'ascents');
      if (origin) this.origins.set(key, origin);
      const path = origin && destination && findShortestPath(origin, destination);
      return path && measurePath(path);
    };
  }

  private findPath(from: Coordinates, to: Coordinates): Path | null {
    const origin = this.findRouteEnd(from, 'ascents');
    const destination = this.findRouteEnd(to, 'descents');
    return origin && destination && findShortestPath(origin, destination);
  }

  private findRouteEnd(point: Coordinates, direction: Direction): RouteEnd | null {
    const vertex = this.snapToRoad(point);
    return vertex && searchAncestors(vertex, direction);
  }

  private snapToRoad(point: Coordinates): Vertex | null {
    for (const radiusKm of SNAP_RADII_KM) {
      const candidates = this.vertexIndex
        .within(point.lng, point.lat, radiusKm / MIN_KM_PER_DEGREE)
        .map((index) => this.vertices[index])
        .filter((vertex) => vertex !== undefined);
      const nearest = findMinimum(
        candidates,
        (vertex) => calculateDistanceKm(point, vertex),
        radiusKm,
      );
      if (nearest) return nearest;
    }
    return null;
  }
}
