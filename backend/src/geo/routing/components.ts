import type { GraphNode } from './road-graph.ts';

function listInPostorder(nodes: readonly GraphNode[]): GraphNode[] {
  const visited = new Set<GraphNode>();
  const postorder: GraphNode[] = [];
  // An explicit stack, because recursion would overflow on a long chain of junctions.
  const stack = nodes.map((node) => ({ node, isExpanded: false }));
  for (let frame = stack.pop(); frame; frame = stack.pop()) {
    const { node, isExpanded } = frame;
    if (isExpanded) postorder.push(node);
    if (visited.has(node)) continue;
    visited.add(node);
    stack.push({ node, isExpanded: true });
    for (const { target } of node.outgoing) stack.push({ node: target, isExpanded: false });
  }
  return postorder;
}

/** The strongly connected component of each node, by node index (Kosaraju's algorithm). */
export function findComponentIds(nodes: readonly GraphNode[]): Int32Array {
  const predecessors = nodes.map((): GraphNode[] => []);
  for (const node of nodes) {
    for (const { target } of node.outgoing) predecessors[target.index]?.push(node);
  }

  const componentIds = new Int32Array(nodes.length).fill(-1);
  for (const root of listInPostorder(nodes).reverse()) {
    const stack = [root];
    for (let node = stack.pop(); node; node = stack.pop()) {
      if (componentIds[node.index] !== -1) continue;
      componentIds[node.index] = root.index;
      stack.push(...(predecessors[node.index] ?? []));
    }
  }
  return componentIds;
}
