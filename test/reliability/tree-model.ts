/** A plain in-memory tree that states what each operation should do, for comparison with the SQL implementation. */
export type ModelNode = { name: string; isFolder: boolean; parent: ModelNode | null; children: ModelNode[] };

export function createNode(name: string, isFolder: boolean): ModelNode {
  return { name, isFolder, parent: null, children: [] };
}

/** `node` and its descendants in display order. */
export function listNodes(node: ModelNode): ModelNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

/** In the notation of `getTreePaths`. */
export function listPaths(folder: ModelNode): string[] {
  return folder.children.flatMap((child) =>
    child.isFolder ? [`${child.name}/`, ...listPaths(child).map((path) => `${child.name}/${path}`)] : [child.name],
  );
}

export function containsNode(ancestor: ModelNode, node: ModelNode): boolean {
  return listNodes(ancestor).includes(node);
}

export function getTopLevelNodes(nodes: ModelNode[]): ModelNode[] {
  return [...new Set(nodes)].filter((node) => !nodes.some((other) => other !== node && containsNode(other, node)));
}

function setChildren(folder: ModelNode, children: ModelNode[]) {
  folder.children = [...children.filter((child) => child.isFolder), ...children.filter((child) => !child.isFolder)];
  folder.children.forEach((child) => (child.parent = folder));
}

export function insertNode(folder: ModelNode, node: ModelNode, index = folder.children.length) {
  setChildren(folder, folder.children.toSpliced(index, 0, node));
}

/** `node.parent` keeps the original folder, as Trash does. */
export function removeNode(node: ModelNode) {
  const folder = node.parent as ModelNode;
  folder.children = folder.children.filter((child) => child !== node);
}

export function moveNodes(nodes: ModelNode[], destination: ModelNode) {
  for (const node of getTopLevelNodes(nodes)) {
    removeNode(node);
    insertNode(destination, node);
  }
}

function cloneNode(node: ModelNode): ModelNode {
  const clone = createNode(node.name, node.isFolder);
  setChildren(clone, node.children.map(cloneNode));
  return clone;
}

export function copyNodes(nodes: ModelNode[], destination: ModelNode) {
  getTopLevelNodes(nodes)
    .map(cloneNode)
    .forEach((clone) => insertNode(destination, clone));
}

/** Puts `node` before its sibling `successor`, or last. */
export function reorderNode(node: ModelNode, successor: ModelNode | undefined) {
  const folder = node.parent as ModelNode;
  if (successor !== node) {
    removeNode(node);
    insertNode(folder, node, successor && folder.children.indexOf(successor));
  }
}
