import { createCopyId, getOriginKey } from '../../core/copyIds';
import { MAX_CATEGORY_DEPTH } from '../../core/limits';
import { getNameKey } from '../../core/normalizeText';
import { insertCategory, readCategoryTree } from '../../db/categories';
import type { WriteTransaction } from '../../db/LibraryDatabase';
import type { LibraryOutline, PortablePrompt } from '../portableRecords';

/** Returns the id of the library's category for a prompt from a file, creating it if needed. */
export type CategoryResolver = (
  prompt: PortablePrompt,
) => Promise<string | null>;

/** A category, or the root, with what is needed to find or add a child. */
interface ParentNode {
  id: string | null;
  depth: number;
  nextSortOrder: number;
  /** Sync can leave several siblings with one name. */
  childrenByNameKey: Map<string, ParentNode[]>;
}

function createParentNode(id: string | null, depth: number): ParentNode {
  return { id, depth, nextSortOrder: 0, childrenByNameKey: new Map() };
}

function findChildren(parent: ParentNode, name: string): ParentNode[] {
  return parent.childrenByNameKey.get(getNameKey(name)) ?? [];
}

function attachChild(
  parent: ParentNode,
  { id, name, sortOrder }: { id: string; name: string; sortOrder: number },
): ParentNode {
  const child = createParentNode(id, parent.depth + 1);
  parent.childrenByNameKey.set(getNameKey(name), [
    ...findChildren(parent, name),
    child,
  ]);
  parent.nextSortOrder = sortOrder + 1;
  return child;
}

async function insertChild(
  tx: WriteTransaction,
  parent: ParentNode,
  name: string,
  id: string = tx.crypto.createUuid(),
): Promise<ParentNode> {
  const category = await insertCategory(tx, {
    id,
    name,
    parentId: parent.id,
    sortOrder: parent.nextSortOrder,
  });
  return attachChild(parent, category);
}

/**
 * Matches each of `fileCategories` (parents first) by origin, or else by name under the same parent,
 * and creates the rest. The resolver is valid only inside `tx`.
 */
export async function createCategoryResolver(
  tx: WriteTransaction,
  fileCategories: LibraryOutline['categories'],
): Promise<CategoryResolver> {
  const root = createParentNode(null, 0);
  // Holds the library's ids, and then also the file's.
  const nodesById = new Map<string | null, ParentNode>();
  const nodesByOrigin = new Map<string, ParentNode>();
  const tree = await readCategoryTree(tx.query);
  for (const category of tree.nodesById.values()) {
    const parent = nodesById.get(category.parentId) ?? root;
    const node = attachChild(parent, category);
    nodesById.set(category.id, node);
    nodesByOrigin.set(getOriginKey(category.id), node);
  }

  const matchedNodes = new Set<ParentNode>();
  for (const { id } of fileCategories) {
    const node = nodesByOrigin.get(getOriginKey(id));
    if (node) {
      matchedNodes.add(node);
      nodesById.set(id, node);
    }
  }
  for (const { id, name, parentId } of fileCategories) {
    const parent = nodesById.get(parentId) ?? root;
    if (nodesById.has(id)) {
      continue;
    }
    const copyId = createCopyId(id, tx.crypto.createUuid());
    const node =
      parent.depth === MAX_CATEGORY_DEPTH
        ? parent
        : (findChildren(parent, name).find(child => !matchedNodes.has(child)) ??
          (await insertChild(tx, parent, name, copyId)));
    matchedNodes.add(node);
    nodesById.set(id, node);
  }

  return async ({ categoryId, categoryPath }) => {
    const knownNode = nodesById.get(categoryId);
    if (knownNode) {
      return knownNode.id;
    }
    let node = root;
    for (const name of categoryPath) {
      node = findChildren(node, name)[0] ?? (await insertChild(tx, node, name));
    }
    return node.id;
  };
}
