// Chooses the categories, tags and presets that accompany a file's prompts.
import { pick } from 'es-toolkit';
import { getCategoryTree } from '../../db/categories';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import { listPresets } from '../../db/presets';
import { listTags } from '../../db/tags';
import {
  coversWholeLibrary,
  listUsedCategoriesAndTags,
} from '../../db/transfer/exportQueries';
import type { LibraryOutline } from '../portableRecords';

/** Everything, as a backup holds it. Categories are in display order, so parents come first. */
export async function readLibraryOutline(
  db: LibraryDatabase,
): Promise<LibraryOutline> {
  const [tree, tags, presets] = await Promise.all([
    getCategoryTree(db),
    listTags(db),
    listPresets(db),
  ]);
  return {
    categories: Array.from(tree.nodesById.values(), node =>
      pick(node, ['id', 'name', 'parentId']),
    ),
    tags: tags.map(tag => pick(tag, ['name', 'color'])),
    presets,
  };
}

/** An export of part of the library may go to someone else, so it names nothing outside that part. */
export async function readExportOutline(
  db: LibraryDatabase,
  promptIds: readonly string[],
): Promise<LibraryOutline> {
  const { categories, tags } = await readLibraryOutline(db);
  if (await coversWholeLibrary(db, promptIds)) {
    return { categories, tags, presets: [] };
  }

  const { categoryIds, tagNames } = await listUsedCategoriesAndTags(
    db,
    promptIds,
  );
  // In reverse, children precede their parents, so one pass adds every ancestor.
  for (const { id, parentId } of [...categories].reverse()) {
    if (categoryIds.has(id)) {
      categoryIds.add(parentId);
    }
  }
  return {
    categories: categories.filter(({ id }) => categoryIds.has(id)),
    tags: tags.filter(({ name }) => tagNames.has(name)),
    presets: [],
  };
}
