import { calculateDistanceKm } from '@wantaem/domain';
import FlatQueue from 'flatqueue';
import { createLeg, getEndpoints, type GraphNode, type Leg, type Vertex } from './road-graph.ts';

interface SearchState {
  /** The junction that `leg` reaches, or null for the destination. */
  node: GraphNode | null;
  leg: Leg;
  distanceKm: number;
  previous: SearchState | null;
}

function isDrivable({ from, to }: Leg): boolean {
  return !from.edge.isOneWay || from.index <= to.index;
}

function collectLegs(finalState: SearchState): Leg[] {
  const legs: Leg[] = [];
  for (let state: SearchState | null = finalState; state; state = state.previous) {
    legs.push(state.leg);
  }
  return legs.reverse();
}

/** A* over the junctions. `origin` and `destination` may lie in the middle of their edges. */
export function findShortestPath(origin: Vertex, destination: Vertex): Leg[] | null {
  const queue = new FlatQueue<SearchState>();
  const bestStates = new Map<number, SearchState>();

  function relax(previous: SearchState | null, leg: Leg, node: GraphNode | null): void {
    const distanceKm = (previous?.distanceKm ?? 0) + leg.distanceKm;
    const key = node?.index ?? -1;
    if (distanceKm >= (bestStates.get(key)?.distanceKm ?? Infinity)) return;
    const state = { node, leg, distanceKm, previous };
    bestStates.set(key, state);
    queue.push(state, distanceKm + (node ? calculateDistanceKm(node, destination) : 0));
  }

  function relaxPartialEdge(previous: SearchState | null, leg: Leg, node: GraphNode | null): void {
    if (isDrivable(leg)) relax(previous, leg, node);
  }

  const [originStart, originEnd] = getEndpoints(origin.edge.vertices);
  relaxPartialEdge(null, createLeg(origin, originStart), origin.edge.start);
  relaxPartialEdge(null, createLeg(origin, originEnd), origin.edge.end);
  if (origin.edge === destination.edge)
    relaxPartialEdge(null, createLeg(origin, destination), null);

  const { start, end, vertices } = destination.edge;
  const [startVertex, endVertex] = getEndpoints(vertices);
  for (let state = queue.pop(); state; state = queue.pop()) {
    const { node } = state;
    if (!node) return collectLegs(state);
    if (bestStates.get(node.index) !== state) continue;
    if (node === start) relaxPartialEdge(state, createLeg(startVertex, destination), null);
    if (node === end) relaxPartialEdge(state, createLeg(endVertex, destination), null);
    for (const arc of node.outgoing) relax(state, arc, arc.target);
  }
  return null;
}
