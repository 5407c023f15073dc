import { getPrompt } from '../../../src/db/prompts';
import {
  acceptSuggestion,
  createPrompt,
  restoreVersion,
} from '../../../src/db/savePrompt';
import {
  deletePromptsForever,
  restorePrompts,
  trashPrompts,
} from '../../../src/db/trash';
import { flushPromises, launchEditor } from '../../support/editorSession';

let editor;

beforeEach(async () => {
  editor = await launchEditor();
});

afterEach(() => editor.close());

describe('a clean editor', () => {
  test('reloads text that sync changed', async () => {
    const promptId = await editor.openStoredPrompt('a');
    await editor.saveElsewhere(promptId, { title: 'New', body: 'remote' });
    expect(editor.session.getDocument(promptId).text).toEqual({
      title: 'New',
      body: 'remote',
    });
  });

  test('reloads a change that keeps the content hash', async () => {
    const promptId = await editor.openStoredPrompt('sa');
    await editor.saveElsewhere(promptId, { title: 'Titles', body: 'a' });
    expect(editor.getBody(promptId)).toBe('a');
  });

  test('reloads a restored version', async () => {
    const promptId = await editor.openStoredPrompt('a');
    const { currentVersionId } = await getPrompt(editor.db, promptId);
    editor.typeText(promptId, 'b');
    await editor.session.saveAll();
    await restoreVersion(editor.db, currentVersionId);
    await flushPromises();
    expect(editor.getBody(promptId)).toBe('a');
  });

  test('reloads an accepted suggestion', async () => {
    const promptId = await editor.openStoredPrompt('a');
    await acceptSuggestion(editor.db, {
      promptId,
      body: 'better',
      expectedBody: 'a',
    });
    await flushPromises();
    expect(editor.getBody(promptId)).toBe('better');
  });

  test('closes when its prompt is deleted', async () => {
    const promptId = await editor.openStoredPrompt('a');
    await trashPrompts(editor.db, [promptId]);
    await flushPromises();
    expect(editor.getTabs().promptIds).toEqual([]);
  });
});

describe('unsaved text', () => {
  let promptId;

  beforeEach(async () => {
    promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, ' local');
  });

  test('is not replaced by sync', async () => {
    await editor.saveElsewhere(promptId, { body: 'remote' });
    expect(editor.getBody(promptId)).toBe('a local');
  });

  test('becomes a merge version if sync changed the same field', async () => {
    await editor.saveElsewhere(promptId, { body: 'remote' });
    await editor.session.saveAll();
    expect(editor.getBody(promptId)).toBe('remote');
    expect(await editor.listVersions(promptId)).toContainEqual({
      source: 'merge',
      body: 'a local',
    });
    expect(editor.onConflict).toHaveBeenCalledWith(promptId);
  });

  test('combines with a synced change of the other field', async () => {
    await editor.saveElsewhere(promptId, { title: 'Renamed' });
    await editor.session.saveAll();
    expect(editor.session.getDocument(promptId).text).toEqual({
      title: 'Renamed',
      body: 'a local',
    });
  });

  test('gives way to the synced text once it is undone', async () => {
    await editor.saveElsewhere(promptId, { body: 'remote' });
    editor.session.editBody(promptId, { previousBody: 'a local', body: 'a' });
    await jest.runAllTimersAsync();
    expect(editor.getBody(promptId)).toBe('remote');
  });

  test('gives way to a synced deletion once it is undone', async () => {
    await trashPrompts(editor.db, [promptId]);
    await flushPromises();
    editor.session.editBody(promptId, { previousBody: 'a local', body: 'a' });
    await jest.runAllTimersAsync();
    expect(editor.getTabs().promptIds).toEqual([]);
  });

  test('brings back a prompt that was deleted elsewhere', async () => {
    await trashPrompts(editor.db, [promptId]);
    await deletePromptsForever(editor.db, [promptId]);
    await jest.runAllTimersAsync();
    expect(await getPrompt(editor.db, promptId)).toMatchObject({
      body: 'a local',
      deletedAt: null,
    });
  });
});

describe('a prompt opened from Trash', () => {
  let promptId;

  beforeEach(async () => {
    promptId = await createPrompt(editor.db, { title: '', body: 'a' });
    await trashPrompts(editor.db, [promptId]);
    await editor.session.openPrompt(promptId);
  });

  test('is read-only until it is restored', async () => {
    expect(editor.session.getDocument(promptId).isInTrash).toBe(true);
    await restorePrompts(editor.db, [promptId]);
    await flushPromises();
    expect(editor.session.getDocument(promptId).isInTrash).toBe(false);
  });

  test('closes when it is deleted forever', async () => {
    await deletePromptsForever(editor.db, [promptId]);
    await flushPromises();
    expect(editor.getTabs().promptIds).toEqual([]);
  });

  test('is not reopened at launch', async () => {
    editor = await editor.killAndRelaunch();
    expect(editor.getTabs().promptIds).toEqual([]);
  });
});
