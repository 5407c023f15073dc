import { listDrafts, saveDraft } from '../../../src/db/drafts';
import { getPrompt } from '../../../src/db/prompts';
import {
  acceptSuggestion,
  restoreVersion,
  savePrompt,
} from '../../../src/db/savePrompt';
import { createTag } from '../../../src/db/tags';
import { trashPrompts } from '../../../src/db/trash';
import {
  getVersion,
  listVersions,
  markMergeVersionsSeen,
} from '../../../src/db/versions';
import {
  addCategoryChain,
  buildQuery,
  markLibraryJoined,
  openTestLibrary,
  readAllPages,
} from '../../support/testLibrary';

const promptId = 'prompt';
const EMPTY_TEXT = { title: '', body: '' };

let db;
beforeEach(async () => {
  db = await openTestLibrary();
});
afterEach(() => db.close());

async function saveEdit(changes, base?) {
  base ??= (await getPrompt(db, promptId)) ?? EMPTY_TEXT;
  return savePrompt(db, { promptId, base, text: { ...base, ...changes } });
}

async function saveNumberedEdits(editCount) {
  for (let index = 0; index < editCount; index++) {
    await saveEdit({ title: `Edit ${index}` });
  }
}

async function listSources() {
  return (await listVersions(db, promptId)).map(version => version.source);
}

describe('a new prompt', () => {
  function saveFirstText(initialFields) {
    const text = { title: 'a', body: 'bc' };
    return savePrompt(db, { promptId, base: EMPTY_TEXT, text, initialFields });
  }

  test('is not stored while it is untouched', async () => {
    await saveEdit({});
    expect(await getPrompt(db, promptId)).toBeNull();
  });

  test('is created by its first save, with its initial fields', async () => {
    const [categoryId] = await addCategoryChain(db, ['Work']);
    const tag = await createTag(db, 'draft');
    const initialFields = { categoryId, tagIds: [tag.id], isFavorite: true };
    await saveFirstText(initialFields);

    expect(await getPrompt(db, promptId)).toMatchObject({
      ...initialFields,
      // The SHA-256 test vector for "abc".
      contentHash:
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    });
    expect(await listSources()).toEqual(['edit']);
  });

  test('is saved although its category and tag were deleted', async () => {
    await saveFirstText({ categoryId: 'deleted', tagIds: ['deleted'] });
    expect(await getPrompt(db, promptId)).toMatchObject({
      categoryId: null,
      tagIds: [],
    });
  });
});

describe('a save', () => {
  test('writes no version if the text is unchanged', async () => {
    await saveEdit({ body: 'One' });
    await saveEdit({ body: 'One' }, EMPTY_TEXT);
    expect(await listSources()).toEqual(['edit']);
  });

  test('keeps the text after a NUL or an unpaired surrogate', async () => {
    await saveEdit({ title: 'a\0b', body: 'a\ud83db\r\n😀' });
    expect(await getPrompt(db, promptId)).toMatchObject({
      title: 'a\ufffdb',
      body: 'a\ufffdb\n😀',
    });
  });

  test('does not conflict with the normalized form of its own base', async () => {
    const base = { title: '', body: 'a\0' };
    await saveEdit(base);
    expect(await saveEdit({ body: 'a\0b' }, base)).toMatchObject({
      isConflict: false,
    });
  });

  test.each([
    ['title', 200, 'at most 200 characters'],
    ['body', 500_000, 'at most 500,000 characters'],
  ])('refuses a %s over the limit', async (field, maxLength, message) => {
    await saveEdit({ [field]: 'x'.repeat(maxLength) });
    await expect(
      saveEdit({ [field]: 'y'.repeat(maxLength + 1) }),
    ).rejects.toThrow(message);
    expect((await getPrompt(db, promptId))[field]).toHaveLength(maxLength);
  });

  test('takes the prompt out of Trash', async () => {
    await saveEdit({ body: 'One' });
    await trashPrompts(db, [promptId]);
    await saveEdit({ body: 'Two' });
    expect(await getPrompt(db, promptId)).toMatchObject({ deletedAt: null });
  });

  test('deletes the draft', async () => {
    const draft = {
      promptId,
      base: EMPTY_TEXT,
      text: { title: '', body: 'a\0\ud83d' },
    };
    await saveDraft(db, draft);
    expect(await listDrafts(db)).toEqual([draft]);
    await savePrompt(db, draft);
    expect(await listDrafts(db)).toEqual([]);
  });
});

describe('a save from an outdated base', () => {
  const base = { title: 'Title', body: 'Base' };
  beforeEach(async () => {
    await saveEdit(base);
    await saveEdit({ body: 'Remote' });
  });

  test('combines with a change to the other field', async () => {
    expect(await saveEdit({ title: 'Renamed' }, base)).toEqual({
      text: { title: 'Renamed', body: 'Remote' },
      isConflict: false,
    });
  });

  test('becomes a merge version if the same field changed', async () => {
    const result = await saveEdit({ body: 'Local' }, base);
    const [newest] = await listVersions(db, promptId);
    expect(result).toEqual({
      text: { ...base, body: 'Remote' },
      isConflict: true,
    });
    expect(await getVersion(db, newest.id)).toMatchObject({
      source: 'merge',
      body: 'Local',
    });
  });

  test('shows the merge badge until History is opened', async () => {
    await saveEdit({ body: 'Local' }, base);
    expect(await readAllPages(db, buildQuery())).toMatchObject([
      { hasUnseenMerge: true },
    ]);
    await markMergeVersionsSeen(db, promptId);
    expect(await readAllPages(db, buildQuery())).toMatchObject([
      { hasUnseenMerge: false },
    ]);
  });
});

describe('History', () => {
  test('Restore copies old text into a new version', async () => {
    await saveNumberedEdits(3);
    await restoreVersion(db, (await listVersions(db, promptId)).at(-1).id);
    expect(await getPrompt(db, promptId)).toMatchObject({ title: 'Edit 0' });
    expect(await listSources()).toEqual(['restore', 'edit', 'edit', 'edit']);
  });

  test('past 200 the oldest versions go, except restore and merge', async () => {
    await saveNumberedEdits(2);
    await restoreVersion(db, (await listVersions(db, promptId)).at(-1).id);
    await saveEdit({ title: 'Conflict' }, EMPTY_TEXT);
    await saveNumberedEdits(200);

    const rows = await db.read
      .selectFrom('promptVersions')
      .selectAll()
      .orderBy('sequence')
      .execute();
    expect(rows).toHaveLength(200);
    expect(rows.slice(0, 3)).toMatchObject([
      { source: 'restore' },
      { source: 'merge' },
      { title: 'Edit 2' },
    ]);
  });

  test('a joined library hides the excess and leaves pruning to the server', async () => {
    await markLibraryJoined(db);
    await saveNumberedEdits(202);
    expect(await listVersions(db, promptId)).toHaveLength(200);
    expect(
      await db.read.selectFrom('promptVersions').select('id').execute(),
    ).toHaveLength(202);
  });
});

describe('acceptSuggestion', () => {
  beforeEach(() => saveEdit({ body: 'Original' }));

  function acceptBody(body) {
    return acceptSuggestion(db, { promptId, body, expectedBody: 'Original' });
  }

  test('writes one ai version and sets the flag', async () => {
    await acceptBody('Improved');
    expect(await getPrompt(db, promptId)).toMatchObject({
      body: 'Improved',
      aiImproved: true,
    });
    expect(await listSources()).toEqual(['ai', 'edit']);
  });

  test('writes nothing for an unchanged body', async () => {
    expect(await acceptBody('Original')).toMatchObject({ changedCount: 0 });
    expect(await getPrompt(db, promptId)).toMatchObject({ aiImproved: false });
  });

  test('does not overwrite a newer body', async () => {
    await saveEdit({ body: 'Newer' });
    expect(await acceptBody('Improved')).toBeNull();
    expect(await getPrompt(db, promptId)).toMatchObject({ body: 'Newer' });
  });

  test('Undo writes a restore version and reverts the flag', async () => {
    await (await acceptBody('Improved')).undo();
    expect(await getPrompt(db, promptId)).toMatchObject({
      body: 'Original',
      aiImproved: false,
    });
    expect(await listSources()).toEqual(['restore', 'ai', 'edit']);
  });

  test('Undo leaves a later edit alone', async () => {
    const result = await acceptBody('Improved');
    await saveEdit({ body: 'Later' });
    await result.undo();
    expect(await getPrompt(db, promptId)).toMatchObject({ body: 'Later' });
  });
});
