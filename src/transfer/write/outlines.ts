// Chooses the categories, tags and presets that accompany a file's prompts.
import { pick } from 'es-toolkit';
import { getCategoryTree } from '../../db/categories';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import { listPresets } from '../../db/presets';
import { getLibraryCounts } from '../../db/promptCounts';
import { listTags } from '../../db/tags';
import { summarizePrompts } from '../../db/transfer/exportQueries';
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
  const [{ categories, tags }, summary, counts] = await Promise.all([
    readLibraryOutline(db),
    summarizePrompts(db, promptIds),
    getLibraryCounts(db),
  ]);
  if (
    summary.untrashedCount === counts.collections.all &&
    summary.untrashedCount > 0
  ) {
    return { categories, tags, presets: [] };
  }

  const usedCategoryIds = new Set(summary.categoryIds);
  for (const { id, parentId } of [...categories].reverse()) {
    if (usedCategoryIds.has(id)) {
      usedCategoryIds.add(parentId);
    }
  }
  const usedTagNames = new Set(summary.tagNames);
  return {
    categories: categories.filter(({ id }) => usedCategoryIds.has(id)),
    tags: tags.filter(({ name }) => usedTagNames.has(name)),
    presets: [],
  };
}
