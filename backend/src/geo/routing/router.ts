import polylineCodec from '@googlemaps/polyline-codec';
import {
  calculateDistanceKm,
  roundHalfUp,
  sumBy,
  type Coordinates,
  type Route,
} from '@wantaem/domain';
import KDBush from 'kdbush';
import { findMinimum } from '../find-minimum.ts';
import { findComponentIds } from './components.ts';
import { buildRoadGraph, type Leg, type RoadSegment, type Vertex } from './road-graph.ts';
import { findShortestPath } from './shortest-path.ts';

/** Small radii first keep a lookup in town cheap. A point beyond the last one has no route. */
const SNAP_RADII_KM = [0.04, 0.15, 0.5, 2];
/** A lower bound for a degree of longitude in Vanuatu, so that a search box covers its radius. */
const MIN_KM_PER_DEGREE = 104;

export type RouteMeasurement = Omit<Route, 'polyline'>;

function measureLegs(legs: readonly Leg[]): RouteMeasurement {
  const distanceKm = sumBy(legs, (leg) => leg.distanceKm);
  const hours = sumBy(legs, (leg) => leg.distanceKm / leg.from.edge.speedKmh);
  return { distanceKm: roundHalfUp(distanceKm, 1), minutes: Math.max(1, roundHalfUp(hours * 60)) };
}

function listVertices({ from, to }: Leg): Vertex[] {
  const { vertices } = from.edge;
  return from.index <= to.index
    ? vertices.slice(from.index, to.index + 1)
    : vertices.slice(to.index, from.index + 1).reverse();
}

/** Finds shortest routes on an immutable road network. */
export class Router {
  private readonly vertices: Vertex[];
  private readonly vertexIndex: KDBush;
  private readonly componentIds: Int32Array;

  constructor(segments: readonly RoadSegment[]) {
    const { nodes, edges } = buildRoadGraph(segments);
    this.componentIds = findComponentIds(nodes);
    this.vertices = edges.flatMap((edge) => edge.vertices);
    this.vertexIndex = new KDBush(this.vertices.length);
    for (const { lng, lat } of this.vertices) this.vertexIndex.add(lng, lat);
    this.vertexIndex.finish();
  }

  measureRoute(from: Coordinates, to: Coordinates): RouteMeasurement | null {
    const legs = this.findLegs(from, to);
    return legs && measureLegs(legs);
  }

  findRoute(from: Coordinates, to: Coordinates): Route | null {
    const legs = this.findLegs(from, to);
    if (!legs) return null;
    const path = legs.flatMap((leg, index) => listVertices(leg).slice(index === 0 ? 0 : 1));
    return { ...measureLegs(legs), polyline: polylineCodec.encode(path) };
  }

  private findLegs(from: Coordinates, to: Coordinates): Leg[] | null {
    const origin = this.snapToRoad(from);
    const destination = this.snapToRoad(to);
    if (!origin || !destination) return null;
    // Without this check, a destination across the sea costs a search of the whole island.
    const isConnected =
      this.componentIds[origin.edge.start.index] ===
      this.componentIds[destination.edge.start.index];
    return isConnected ? findShortestPath(origin, destination) : null;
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
