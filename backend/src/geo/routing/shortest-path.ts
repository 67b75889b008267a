import {
  createLeg,
  getEndpoints,
  joinPaths,
  NO_PATH,
  type Path,
  type Shortcut,
  type Vertex,
} from './road-graph.ts';

function driveAlongEdge(from: Vertex, to: Vertex): Path {
  const isDrivable = from.edge === to.edge && (!from.edge.isOneWay || from.index <= to.index);
  return isDrivable ? createLeg(from, to) : NO_PATH;
}

/** One end of a route. It does not depend on the other end, so many routes can share it. */
export interface RouteEnd {
  vertex: Vertex;
  /** The shortest ascent from `vertex` to each of its ancestors, or descent from it, by depth. */
  shortcuts: (Shortcut | undefined)[];
}

export type Direction = 'ascents' | 'descents';

/** Needs a contracted graph. `vertex` may lie in the middle of its edge. */
export function searchAncestors(vertex: Vertex, direction: Direction): RouteEnd {
  const isAscent = direction === 'ascents';
  const { start, end, vertices } = vertex.edge;
  const shortcuts = new Array<Shortcut | undefined>(Math.max(start.depth, end.depth) + 1);
  const getDistanceKm = (depth: number) => shortcuts[depth]?.path.distanceKm ?? Infinity;

  for (const endpoint of getEndpoints(vertices)) {
    const ancestor = endpoint.index === 0 ? start : end;
    const path = isAscent ? driveAlongEdge(vertex, endpoint) : driveAlongEdge(endpoint, vertex);
    if (path.distanceKm < getDistanceKm(ancestor.depth)) {
      shortcuts[ancestor.depth] = { ancestor, path };
    }
  }

  for (let depth = shortcuts.length - 1; depth > 0; depth--) {
    const current = shortcuts[depth];
    if (!current) continue;
    for (const { ancestor, path: step } of current.ancestor[direction]) {
      if (current.path.distanceKm + step.distanceKm >= getDistanceKm(ancestor.depth)) continue;
      const path = isAscent ? joinPaths(current.path, step) : joinPaths(step, current.path);
      shortcuts[ancestor.depth] = { ancestor, path };
    }
  }
  return { vertex, shortcuts };
}

export function findShortestPath(origin: RouteEnd, destination: RouteEnd): Path | null {
  let shortestPath = driveAlongEdge(origin.vertex, destination.vertex);
  for (const ascent of origin.shortcuts) {
    const descent = ascent && destination.shortcuts[ascent.ancestor.depth];
    if (!descent || descent.ancestor !== ascent.ancestor) continue;
    if (ascent.path.distanceKm + descent.path.distanceKm < shortestPath.distanceKm) {
      shortestPath = joinPaths(ascent.path, descent.path);
    }
  }
  return shortestPath === NO_PATH ? null : shortestPath;
}
