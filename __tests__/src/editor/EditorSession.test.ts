import { buildTag } from '../../../src/core/tags';
import { createCategory } from '../../../src/db/categories';
import { getPrompt } from '../../../src/db/prompts';
import { createPrompt } from '../../../src/db/savePrompt';
import {
  changeDocumentTags,
  setDocumentCategory,
  setDocumentFavorite,
} from '../../../src/editor/organizeDocument';
import { MAX_OPEN_TABS } from '../../../src/editor/tabs';
import { flushPromises, launchEditor } from '../../support/editorSession';

let editor;

beforeEach(async () => {
  editor = await launchEditor();
});

afterEach(() => editor.close());

function createPrompts(count) {
  return Promise.all(
    Array.from({ length: count }, () =>
      createPrompt(editor.db, { title: '', body: 'text' }),
    ),
  );
}

async function openPrompts(promptIds) {
  for (const promptId of promptIds) {
    await editor.session.openPrompt(promptId);
  }
}

describe('tabs', () => {
  test('opening a prompt again activates its tab', async () => {
    const [first, second] = await createPrompts(2);
    await openPrompts([first, second, first]);
    expect(editor.getTabs()).toEqual({
      promptIds: [first, second],
      recentIds: [first, second],
    });
  });

  test('a missing prompt opens no tab', async () => {
    expect(await editor.session.openPrompt('missing')).toBe(false);
    expect(await editor.session.openPrompt('constructor')).toBe(false);
    expect(editor.getTabs().promptIds).toEqual([]);
  });

  test('closing the active tab returns to the one used before it', async () => {
    const [first, second, third] = await createPrompts(3);
    await openPrompts([first, second, first, third]);
    await editor.session.closeTab(third);
    expect(editor.getTabs().recentIds).toEqual([first, second]);
  });

  test('their order and the active one are restored at launch', async () => {
    const [first, second, third] = await createPrompts(3);
    await openPrompts([first, second, third, second]);
    editor = await editor.killAndRelaunch();
    expect(editor.getTabs()).toEqual({
      promptIds: [first, second, third],
      recentIds: [second, third, first],
    });
  });

  test('a prompt created while they are being restored stays active', async () => {
    const storedId = await editor.openStoredPrompt('a');
    let newId;
    editor = await editor.killAndRelaunch(session => {
      newId = session.createPrompt({});
    });
    expect(editor.getTabs().recentIds).toEqual([newId, storedId]);
  });

  test('past the limit, the least recently used one closes', async () => {
    const [first, second, ...others] = await createPrompts(MAX_OPEN_TABS + 1);
    await openPrompts([first, second, first, ...others]);
    expect(editor.getTabs().promptIds).toEqual([first, ...others]);
  });

  test('the limit spares one whose text could not be saved', async () => {
    const [first, ...others] = await createPrompts(MAX_OPEN_TABS + 1);
    await openPrompts([first]);
    await editor.setWritable(false);
    editor.typeText(first, '!');
    await openPrompts(others);
    expect(editor.getBody(first)).toBe('text!');
  });

  test.each([
    ['switching tabs', session => session.createPrompt({})],
    ['closing the tab', (session, promptId) => session.closeTab(promptId)],
    ['leaving the editor', session => session.leaveEditor()],
  ])('%s saves at once', async (_name, performAction) => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, 'b');
    performAction(editor.session, promptId);
    await flushPromises();
    expect(await editor.getStoredBody(promptId)).toBe('ab');
  });
});

describe('a new prompt', () => {
  test.each([
    ['leaving the editor', session => session.leaveEditor()],
    ['switching tabs', session => session.createPrompt({})],
  ])('is discarded on %s if it is untouched', async (_name, performAction) => {
    const promptId = editor.session.createPrompt({});
    performAction(editor.session);
    await jest.runAllTimersAsync();
    expect(editor.getTabs().promptIds).not.toContain(promptId);
    expect(await getPrompt(editor.db, promptId)).toBeNull();
  });

  test('stays open but is not stored if its text is deleted before the first save', async () => {
    const promptId = editor.session.createPrompt({});
    editor.session.editTitle(promptId, 'a');
    editor.session.editTitle(promptId, '');
    await jest.runAllTimersAsync();
    expect(editor.getTabs().promptIds).toEqual([promptId]);
    expect(await getPrompt(editor.db, promptId)).toBeNull();
  });

  test.each([
    ['before', '', 'text'],
    ['after', 'text', ''],
  ])(
    'keeps the category, tags and star chosen %s typing',
    async (_name, textBefore, textAfter) => {
      const { session, db } = editor;
      const category = await createCategory(db, {
        name: 'Work',
        parentId: null,
      });
      const tag = buildTag('email');
      const promptId = session.createPrompt({});

      editor.typeText(promptId, textBefore);
      await setDocumentCategory(session, promptId, category.id);
      await changeDocumentTags(session, promptId, {
        add: [tag],
        removeIds: [],
      });
      await setDocumentFavorite(session, promptId, true);
      editor.typeText(promptId, textAfter);
      await session.saveAll();

      expect(await getPrompt(db, promptId)).toMatchObject({
        categoryId: category.id,
        tagIds: [tag.id],
        isFavorite: true,
      });
    },
  );
});

test('a title past the limit is refused', async () => {
  const promptId = await editor.openStoredPrompt('a');
  editor.session.editTitle(promptId, 'x'.repeat(200));
  expect(() => editor.session.editTitle(promptId, 'x'.repeat(201))).toThrow(
    'A title can have at most 200 characters.',
  );
  expect(editor.session.getDocument(promptId).text.title).toHaveLength(200);
});
