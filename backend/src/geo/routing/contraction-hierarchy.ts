import FlatQueue from 'flatqueue';
import { joinPaths, NO_PATH, type GraphNode, type Path } from './road-graph.ts';

/** The junctions that are not yet contracted. The reverse of a one-way road is `NO_PATH`. */
class RemainingGraph {
  private readonly pathsByNode = new Map<GraphNode, Map<GraphNode, Path>>();

  listNeighbours(node: GraphNode): GraphNode[] {
    return [...(this.pathsByNode.get(node)?.keys() ?? [])];
  }

  addPath(from: GraphNode, to: GraphNode, path: Path): void {
    if (from === to || path.distanceKm > this.getPath(from, to).distanceKm) return;
    const paths = this.pathsByNode.get(from) ?? new Map<GraphNode, Path>();
    this.pathsByNode.set(from, paths.set(to, path));
  }

  /** Replaces `node` by paths between its neighbours, which become its ancestors. */
  contractNode(node: GraphNode): void {
    const neighbours = this.listNeighbours(node);
    node.ascents = neighbours.map((ancestor) => ({ ancestor, path: this.getPath(node, ancestor) }));
    node.descents = neighbours.map((ancestor) => ({
      ancestor,
      path: this.getPath(ancestor, node),
    }));
    for (const descent of node.descents) {
      this.pathsByNode.get(descent.ancestor)?.delete(node);
      for (const ascent of node.ascents) {
        this.addPath(descent.ancestor, ascent.ancestor, joinPaths(descent.path, ascent.path));
      }
    }
    this.pathsByNode.delete(node);
  }

  private getPath(from: GraphNode, to: GraphNode): Path {
    return this.pathsByNode.get(from)?.get(to) ?? NO_PATH;
  }
}

/**
 * Builds a contraction hierarchy in minimum-degree order. No shortcut is pruned, so the junctions
 * form an elimination tree, and a shortest path ascends to a common ancestor and then descends.
 */
export function contractGraph(nodes: readonly GraphNode[]): void {
  const graph = new RemainingGraph();
  for (const node of nodes) {
    for (const { target, leg } of node.outgoing) {
      graph.addPath(node, target, leg);
      graph.addPath(target, node, NO_PATH);
    }
  }

  const queue = new FlatQueue<{ node: GraphNode; degree: number }>();
  function enqueueNode(node: GraphNode): void {
    const degree = graph.listNeighbours(node).length;
    queue.push({ node, degree }, degree);
  }
  nodes.forEach(enqueueNode);

  const contractedNodes = new Set<GraphNode>();
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { node, degree } = entry;
    if (contractedNodes.has(node) || degree !== graph.listNeighbours(node).length) continue;
    graph.contractNode(node);
    contractedNodes.add(node);
    for (const { ancestor } of node.ascents) enqueueNode(ancestor);
  }

  for (const node of [...contractedNodes].reverse()) {
    node.depth = Math.max(0, ...node.ascents.map(({ ancestor }) => ancestor.depth + 1));
  }
}
