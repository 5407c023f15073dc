// Random user actions for property tests. An action's numbers index whatever the library holds when it runs.
import fc from 'fast-check';
import { buildTag } from '../../src/core/tags';
import { UserFacingError } from '../../src/core/UserFacingError';
import {
  duplicatePrompts,
  movePrompts,
  setPromptsFavorite,
} from '../../src/db/bulkActions';
import {
  createCategory,
  getCategoryTree,
  moveCategory,
  renameCategory,
  reorderCategory,
} from '../../src/db/categories';
import { deleteCategory } from '../../src/db/deleteCategory';
import { changePromptTags } from '../../src/db/promptTags';
import {
  acceptSuggestion,
  createPrompt,
  savePrompt,
} from '../../src/db/savePrompt';
import { deleteTag, listTags, mergeTags, renameTag } from '../../src/db/tags';
import {
  deletePromptsForever,
  emptyTrash,
  purgeExpiredPrompts,
  restorePrompts,
  trashPrompts,
} from '../../src/db/trash';
import {
  addCategoryChain,
  addPrompts,
  DAY_MS,
  readAllPrompts,
} from './testLibrary';

const NAMES = [
  'alpha',
  'ALPHA',
  'beta',
  'café',
  'CAFÉ',
  'delta',
  '翻译',
  'omega',
];

const UNDOABLE_ACTIONS = {
  move: (db, { promptIds, parentId }) => movePrompts(db, promptIds, parentId),
  favorite: (db, { promptIds, flag }) =>
    setPromptsFavorite(db, promptIds, flag),
  duplicate: (db, { promptIds }) => duplicatePrompts(db, promptIds),
  trash: (db, { promptIds }) => trashPrompts(db, promptIds),
  restore: (db, { promptIds }) => restorePrompts(db, promptIds),
  changeTags: (db, { promptIds, name, tag, flag }) =>
    changePromptTags(db, promptIds, {
      add: [buildTag(name)],
      removeIds: tag && flag ? [tag.id] : [],
    }),
  deleteCategory: (db, { category }) =>
    category && deleteCategory(db, category.id),
  deleteTag: (db, { tag }) => tag && deleteTag(db, tag.id),
  mergeTags: (db, { tag, otherTag }) =>
    tag === otherTag ? undefined : mergeTags(db, tag.id, otherTag.id),
};

const ACTIONS = {
  ...UNDOABLE_ACTIONS,
  createPrompt: (db, { name, parentId, tag, flag }) =>
    createPrompt(db, {
      title: name,
      body: name,
      categoryId: parentId,
      tagIds: tag ? [tag.id] : [],
      isFavorite: flag,
    }),
  edit: (db, { prompt, name }) =>
    prompt &&
    savePrompt(db, {
      promptId: prompt.id,
      base: prompt,
      text: { title: name, body: prompt.body + name },
    }),
  accept: (db, { prompt, name }) =>
    prompt &&
    acceptSuggestion(db, {
      promptId: prompt.id,
      body: name,
      expectedBody: prompt.body,
    }),
  deleteForever: (db, { promptIds }) => deletePromptsForever(db, promptIds),
  emptyTrash: db => emptyTrash(db),
  purgeExpired: db => purgeExpiredPrompts(db),
  advanceClock: db => (db.clock.now += 16 * DAY_MS),
  createCategory: (db, { name, parentId }) =>
    createCategory(db, { name, parentId }),
  renameCategory: (db, { category, name }) =>
    category && renameCategory(db, category.id, name),
  moveCategory: (db, { category, parentId }) =>
    category && moveCategory(db, category.id, parentId),
  reorderCategory: (db, { category, flag }) =>
    category && reorderCategory(db, category.id, flag ? 'up' : 'down'),
  renameTag: (db, { tag, name }) => tag && renameTag(db, tag.id, name),
};

function createActionArbitrary(actions) {
  return fc.record({
    type: fc.constantFrom(...Object.keys(actions)),
    promptIndexes: fc.array(fc.nat(50), { minLength: 1, maxLength: 8 }),
    firstIndex: fc.nat(50),
    secondIndex: fc.nat(50),
    name: fc.constantFrom(...NAMES),
    flag: fc.boolean(),
  });
}

export const actionArbitrary = createActionArbitrary(ACTIONS);
export const undoableActionArbitrary = createActionArbitrary(UNDOABLE_ACTIONS);

export async function seedLibrary(db) {
  const categoryIds = [
    ...(await addCategoryChain(db, ['a1', 'a2', 'a3', 'a4', 'a5'])),
    ...(await addCategoryChain(db, ['b1', 'b2', 'b3'])),
    null,
  ];
  await addPrompts(
    db,
    Array.from({ length: 12 }, (_, index) => ({
      title: `Prompt ${index}`,
      categoryId: categoryIds[index % categoryIds.length],
      tags: NAMES.slice(index % 5, index % 8),
      isFavorite: index % 3 === 0,
      deletedAt: index % 4 === 0 ? db.clock.now - index * DAY_MS : null,
    })),
  );
}

function pickItem(items, index) {
  return items[index % items.length];
}

/** Resolves to undefined if the library refuses the action or has nothing to apply it to. */
export async function runAction(db, action) {
  const { promptIndexes, firstIndex, secondIndex } = action;
  const prompts = await readAllPrompts(db);
  const categories = [...(await getCategoryTree(db)).nodesById.values()];
  const tags = await listTags(db);
  db.clock.now += 1_000;
  try {
    return await ACTIONS[action.type](db, {
      ...action,
      promptIds: [
        ...new Set(
          promptIndexes.flatMap(index => pickItem(prompts, index)?.id ?? []),
        ),
      ],
      prompt: pickItem(prompts, firstIndex),
      category: pickItem(categories, firstIndex),
      parentId: pickItem([...categories, null], secondIndex)?.id ?? null,
      tag: pickItem(tags, firstIndex),
      otherTag: pickItem(tags, secondIndex),
    });
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
  }
}
