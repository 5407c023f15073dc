import { buildTag, deriveTagId } from '../../../src/core/tags';
import { changePromptTags, getTagCoverage } from '../../../src/db/promptTags';
import {
  createTag,
  mergeTags,
  renameTag,
  setTagColor,
} from '../../../src/db/tags';
import {
  addPrompts,
  buildQuery,
  getTagCounts,
  openTestLibrary,
  readAllPages,
} from '../../support/testLibrary';

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

test('the first seven tags get distinct colors', async () => {
  const tags = await Promise.all(
    [...'abcdefg'].map(name => createTag(db, name)),
  );
  expect(new Set(tags.map(tag => tag.color)).size).toBe(7);
});

test('refuses a second tag of the same name', async () => {
  await createTag(db, 'café');
  await expect(createTag(db, 'CAFÉ')).rejects.toThrow(
    'already a tag named “café”',
  );
});

test.each(['DRAFT', 'final'])(
  'renaming to %s keeps the color and the links, also in Trash',
  async name => {
    const [promptId] = await addPrompts(db, [
      { tags: ['draft'], deletedAt: db.clock.now },
    ]);
    await setTagColor(db, deriveTagId('draft'), 'pink');
    await renameTag(db, deriveTagId('draft'), name);
    const items = await readAllPages(db, buildQuery({ collection: 'trash' }));
    expect(items).toMatchObject([
      { id: promptId, tags: [buildTag(name, 'pink')] },
    ]);
  },
);

test('renaming never merges silently', async () => {
  await addPrompts(db, [{ tags: ['a'] }, { tags: ['b'] }]);
  await expect(renameTag(db, deriveTagId('a'), 'B')).rejects.toThrow(
    'already a tag',
  );
});

test('merging keeps every link', async () => {
  await addPrompts(db, [
    { tags: ['a'] },
    { tags: ['a', 'b'] },
    { tags: ['b'] },
  ]);
  await mergeTags(db, deriveTagId('a'), deriveTagId('b'));
  expect(await getTagCounts(db)).toEqual({ b: 3 });
});

test('coverage counts only the selection', async () => {
  const ids = await addPrompts(db, [
    { tags: ['a', 'b'] },
    { tags: ['a'] },
    { tags: ['a', 'c'] },
  ]);
  expect(await getTagCoverage(db, ids.slice(0, 2))).toEqual({
    [deriveTagId('a')]: 2,
    [deriveTagId('b')]: 1,
  });
});

test('Undo leaves the tag on the 40 of 100 prompts that already had it', async () => {
  const taggedIds = await addPrompts(db, Array(40).fill({ tags: ['a'] }));
  const otherIds = await addPrompts(db, Array(60).fill({}));
  const result = await changePromptTags(db, [...taggedIds, ...otherIds], {
    add: [buildTag('a')],
  });
  expect(result.changedCount).toBe(60);

  await result.undo();
  expect(await getTagCoverage(db, taggedIds)).toEqual({
    [deriveTagId('a')]: 40,
  });
  expect(await getTagCoverage(db, otherIds)).toEqual({});
});

test('Undo follows a tag that was renamed since', async () => {
  const ids = await addPrompts(db, [{ tags: ['a'] }, {}]);
  const result = await changePromptTags(db, ids, { add: [buildTag('a')] });
  await renameTag(db, deriveTagId('a'), 'b');
  await result.undo();
  expect(await getTagCounts(db)).toEqual({ b: 1 });
});

test('Undo keeps a tag that it created if another prompt has it by then', async () => {
  const ids = await addPrompts(db, [{}]);
  const result = await changePromptTags(db, ids, { add: [buildTag('a')] });
  await addPrompts(db, [{ tags: ['a'] }]);
  await result.undo();
  expect(await getTagCounts(db)).toEqual({ a: 1 });
});
