// An in-memory library with a controllable clock, and readers that return plain values.
import { openNodeLibrary } from '../../dev/nodeLibrary';
import { DEFAULT_LIBRARY_QUERY } from '../../src/core/libraryQuery';
import { buildTag } from '../../src/core/tags';
import { createCategory, getCategoryTree } from '../../src/db/categories';
import { buildNewPrompt, insertPrompts } from '../../src/db/insertPrompts';
import { listPrompts } from '../../src/db/promptList';
import { getPrompts } from '../../src/db/prompts';
import { indexPendingPrompts } from '../../src/db/searchIndex';
import { insertMissingTags } from '../../src/db/tagLinks';
import { listTags } from '../../src/db/tags';

export { markLibraryJoined } from '../../dev/nodeLibrary';

export const DAY_MS = 86_400_000;

export async function openTestLibrary() {
  const clock = { now: Date.UTC(2026, 0, 1) };
  const db = await openNodeLibrary({ getTime: () => clock.now });
  return Object.assign(db, { clock });
}

export async function withTestLibrary(run) {
  const db = await openTestLibrary();
  try {
    await run(db);
  } finally {
    await db.close();
  }
}

/** Each input may hold any prompt field, and `tags` as names. Returns the ids. */
export function addPrompts(db, inputs): Promise<string[]> {
  return db.write(['prompts'], async tx => {
    const tagNames = inputs.flatMap(input => input.tags ?? []);
    await insertMissingTags(
      tx,
      tagNames.map(name => buildTag(name)),
    );
    const prompts = inputs.map(
      ({ title = '', body = '', tags = [], ...fields }) => ({
        ...buildNewPrompt(tx, {
          promptId: tx.crypto.createUuid(),
          text: { title, body },
          source: 'import',
          initialFields: { tagIds: tags.map(name => buildTag(name).id) },
        }),
        ...fields,
      }),
    );
    await insertPrompts(tx, prompts);
    return prompts.map(prompt => prompt.id);
  });
}

/** Creates each name as a child of the one before it. Returns the ids. */
export async function addCategoryChain(db, names, rootParentId = null) {
  const ids: string[] = [];
  for (const name of names) {
    const parentId = ids.at(-1) ?? rootParentId;
    ids.push((await createCategory(db, { name, parentId })).id);
  }
  return ids;
}

export async function indexAllPrompts(db) {
  while ((await indexPendingPrompts(db)) > 0) {}
}

export function buildQuery({ collection = 'all', ...overrides } = {}) {
  return {
    ...DEFAULT_LIBRARY_QUERY,
    scope: { type: 'collection', collection },
    sort: { field: 'title', direction: 'asc' },
    ...overrides,
  };
}

export async function readAllPages(db, query, pageSize?) {
  const items = [];
  let cursor = null;
  do {
    const page = await listPrompts(db, query, { cursor, pageSize });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export async function listTitles(db, overrides?) {
  const items = await readAllPages(db, buildQuery(overrides));
  return items.map(item => item.title);
}

export async function listCategoryPaths(db) {
  const tree = await getCategoryTree(db);
  return [...tree.nodesById.values()].map(node => node.path.join('/'));
}

export async function getTagCounts(db) {
  const tags = await listTags(db);
  return Object.fromEntries(tags.map(tag => [tag.name, tag.promptCount]));
}

/** In order of insertion, including Trash. */
export async function readAllPrompts(db) {
  const rows = await db.read
    .selectFrom('prompts')
    .select('id')
    .orderBy('rowId')
    .execute();
  return getPrompts(
    db,
    rows.map(row => row.id),
  );
}
