import { intersection } from 'es-toolkit';
import fc from 'fast-check';
import { COLLECTIONS, SORT_FIELDS } from '../../../src/core/libraryQuery';
import { normalizePromptText } from '../../../src/core/normalizeText';
import { getDisplayTitle } from '../../../src/core/promptSummary';
import {
  foldText,
  getSortKey,
  parseSearchTerms,
} from '../../../src/core/searchText';
import { deriveTagId } from '../../../src/core/tags';
import { countMatchingIds, countPrompts } from '../../../src/db/promptCounts';
import { listPromptIds } from '../../../src/db/promptList';
import { getPrompt } from '../../../src/db/prompts';
import { savePrompt } from '../../../src/db/savePrompt';
import {
  addCategoryChain,
  addPrompts,
  indexAllPrompts,
  readAllPages,
  readAllPrompts,
  withTestLibrary,
} from '../../support/testLibrary';

// A small alphabet makes matches frequent. It holds every character that LIKE, FTS5 or JSON treats specially.
const FRAGMENTS = [
  ...'aAbeéÉßИй翻译😀%_\\"\'*+-{ \n\0',
  'e\u0301',
  'ab',
  'abe',
  'ss',
  ' OR ',
  '\ud83d',
];
const TAG_NAMES = ['abe', 'Béb', '翻译', 'c++'];

function createTextArbitrary(maxLength) {
  return fc.string({
    unit: fc.constantFrom(...FRAGMENTS),
    maxLength,
    size: 'max',
  });
}

const textArbitrary = fc.record({
  title: createTextArbitrary(6),
  body: createTextArbitrary(60),
});

const promptArbitrary = fc.record({
  text: textArbitrary,
  editedText: fc.oneof(fc.constant(null), fc.constant(null), textArbitrary),
  tags: fc.subarray(TAG_NAMES),
  categoryIndex: fc.nat(2),
  isFavorite: fc.boolean(),
  aiImproved: fc.boolean(),
  isTrashed: fc.constantFrom(false, false, false, true),
  createdAt: fc.nat(3),
  updatedAt: fc.nat(3),
});

const queryArbitrary = fc.record({
  scope: fc.constantFrom('all', 'all', 'tree', 'level', ...COLLECTIONS),
  tagFilter: fc.oneof(
    fc.constant({ mode: 'all', tagIds: [] }),
    fc.record({
      mode: fc.constantFrom('all', 'any', 'none'),
      tagIds: fc.subarray(TAG_NAMES.map(deriveTagId), { maxLength: 2 }),
    }),
  ),
  search: fc.oneof(
    fc
      .array(createTextArbitrary(2), { maxLength: 2 })
      .map(terms => terms.join(' ')),
    createTextArbitrary(3).map(phrase => `"${phrase}"`),
  ),
  sort: fc.record({
    field: fc.constantFrom(...SORT_FIELDS),
    direction: fc.constantFrom('asc', 'desc'),
  }),
  pageSize: fc.integer({ min: 1, max: 12 }),
});

function isInScope(prompt, scope, [parentId, childId]) {
  const predicates = {
    all: true,
    trash: true,
    favorites: prompt.isFavorite,
    aiImproved: prompt.aiImproved,
    uncategorized: prompt.categoryId === null,
    level: prompt.categoryId === parentId,
    tree: [parentId, childId].includes(prompt.categoryId),
  };
  return (
    (prompt.deletedAt !== null) === (scope === 'trash') && predicates[scope]
  );
}

function matchesTagFilter(prompt, { mode, tagIds }) {
  if (mode === 'none') {
    return prompt.tagIds.length === 0;
  }
  const hasTag = tagId => prompt.tagIds.includes(tagId);
  return mode === 'any' && tagIds.length > 0
    ? tagIds.some(hasTag)
    : tagIds.every(hasTag);
}

/** SQLite compares text by its UTF-8 bytes. */
function comparePrompts(left, right, field) {
  const getTitleBytes = prompt =>
    Buffer.from(getSortKey(getDisplayTitle(prompt.title)));
  return field === 'title'
    ? Buffer.compare(getTitleBytes(left), getTitleBytes(right))
    : left[`${field}At`] - right[`${field}At`];
}

function scanPrompts(prompts, { scope, tagFilter, search, sort }, categoryIds) {
  const terms = parseSearchTerms(search);
  const containsTerms = texts =>
    terms.every(term => texts.some(text => foldText(text).includes(term)));
  const matches = prompts
    .filter(
      prompt =>
        isInScope(prompt, scope, categoryIds) &&
        matchesTagFilter(prompt, tagFilter),
    )
    .filter(({ title, body, tagIds }) =>
      containsTerms([
        title,
        body,
        ...TAG_NAMES.filter(name => tagIds.includes(deriveTagId(name))),
      ]),
    )
    .sort((left, right) => comparePrompts(left, right, sort.field));
  if (sort.direction === 'desc') {
    matches.reverse();
  }
  return [
    ...matches.filter(prompt => containsTerms([prompt.title])),
    ...matches.filter(prompt => !containsTerms([prompt.title])),
  ].map(prompt => prompt.id);
}

/** Leaves edited prompts with stale index entries unless `isReindexed`. */
async function fillLibrary(db, inputs, categoryIds, isReindexed) {
  const promptIds = await addPrompts(
    db,
    inputs.map(input => ({
      ...input,
      ...normalizePromptText(input.text),
      categoryId: categoryIds[input.categoryIndex] ?? null,
      deletedAt: input.isTrashed ? db.clock.now : null,
    })),
  );
  await indexAllPrompts(db);
  for (const [index, { editedText }] of inputs.entries()) {
    if (editedText) {
      const base = await getPrompt(db, promptIds[index]);
      await savePrompt(db, { promptId: base.id, base, text: editedText });
    }
  }
  if (isReindexed) {
    await indexAllPrompts(db);
  }
}

test('pages, ids and counts equal a plain scan for any query', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(promptArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(queryArbitrary, { minLength: 20, maxLength: 20 }),
      fc.boolean(),
      (inputs, queryInputs, isReindexed) =>
        withTestLibrary(async db => {
          const categoryIds = await addCategoryChain(db, ['Parent', 'Child']);
          await fillLibrary(db, inputs, categoryIds, isReindexed);
          const prompts = await readAllPrompts(db);
          const selectedIds = prompts.slice(0, 10).map(prompt => prompt.id);

          for (const input of queryInputs) {
            const scope = COLLECTIONS.includes(input.scope)
              ? { type: 'collection', collection: input.scope }
              : {
                  type: 'category',
                  categoryId: categoryIds[0],
                  includeDescendants: input.scope === 'tree',
                };
            const query = { ...input, scope };
            const expectedIds = scanPrompts(prompts, input, categoryIds);
            const items = await readAllPages(db, query, input.pageSize);

            expect(items.map(item => item.id)).toEqual(expectedIds);
            expect(await listPromptIds(db, query)).toEqual(expectedIds);
            expect(await countPrompts(db, query)).toBe(expectedIds.length);
            expect(await countMatchingIds(db, query, selectedIds)).toBe(
              intersection(expectedIds, selectedIds).length,
            );
          }
        }),
    ),
    { numRuns: 25 },
  );
});
