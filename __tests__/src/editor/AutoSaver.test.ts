import fc from 'fast-check';
import { listDrafts } from '../../../src/db/drafts';
import { getPrompt } from '../../../src/db/prompts';
import { getSettingPreference } from '../../../src/device/preferenceStore';
import { getSaveState } from '../../../src/editor/editorDocument';
import { launchEditor } from '../../support/editorSession';

let editor;

beforeEach(async () => {
  editor = await launchEditor();
});

afterEach(() => editor.close());

function readSaveState(promptId) {
  return getSaveState(editor.session.getDocument(promptId));
}

describe('auto-save', () => {
  test('waits for the configured pause after the last keystroke', async () => {
    await editor.preferences.setValue(
      getSettingPreference('autoSaveSeconds'),
      10,
    );
    const promptId = await editor.openStoredPrompt('a');

    editor.typeText(promptId, 'b');
    await jest.advanceTimersByTimeAsync(9_000);
    editor.typeText(promptId, 'c');
    await jest.advanceTimersByTimeAsync(9_999);
    expect(readSaveState(promptId)).toBe('editing');

    await jest.advanceTimersByTimeAsync(1);
    expect(readSaveState(promptId)).toBe('saved');
    expect(await editor.listVersions(promptId)).toEqual([
      { source: 'edit', body: 'a' },
      { source: 'edit', body: 'abc' },
    ]);
  });

  test('writes no version for an edit that was undone', async () => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, 'b');
    editor.session.editBody(promptId, { previousBody: 'ab', body: 'a' });
    await jest.runAllTimersAsync();
    expect(await editor.listVersions(promptId)).toHaveLength(1);
  });

  test('keeps a keystroke that arrives while a save commits', async () => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, 'b');
    const unsubscribe = editor.db.subscribe(() =>
      editor.typeText(promptId, 'c'),
    );
    await editor.session.saveAll();
    unsubscribe();

    await jest.runAllTimersAsync();
    expect((await editor.listVersions(promptId)).slice(1)).toEqual([
      { source: 'edit', body: 'ab' },
      { source: 'edit', body: 'abc' },
    ]);
  });

  test('sees no conflict after the library has normalized the text', async () => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, '\0');
    await editor.session.saveAll();
    editor.session.editBody(promptId, { previousBody: 'a\0', body: 'a\0b' });
    await editor.session.saveAll();
    expect(await editor.getStoredBody(promptId)).toBe('a\ufffdb');
  });
});

describe('a failed write', () => {
  let promptId;

  beforeEach(async () => {
    promptId = await editor.openStoredPrompt('a');
    await editor.setWritable(false);
    editor.typeText(promptId, 'b');
    await jest.advanceTimersByTimeAsync(3_000);
  });

  test('is reported, and the text stays', () => {
    expect(readSaveState(promptId)).toBe('failed');
    expect(editor.getBody(promptId)).toBe('ab');
  });

  test('is retried until it succeeds', async () => {
    await jest.advanceTimersByTimeAsync(60_000);
    await editor.setWritable(true);
    await jest.advanceTimersByTimeAsync(5_000);
    expect(readSaveState(promptId)).toBe('saved');
    expect(await editor.getStoredBody(promptId)).toBe('ab');
  });

  test('keeps the tab from closing', async () => {
    await expect(editor.session.closeTab(promptId)).rejects.toThrow('readonly');
    expect(editor.getTabs().promptIds).toEqual([promptId]);
  });
});

describe('after the app is killed', () => {
  test('someone who never paused loses at most the last second', async () => {
    const promptId = await editor.openStoredPrompt('');
    for (let keystroke = 0; keystroke < 100; keystroke += 1) {
      editor.typeText(promptId, 'x');
      await jest.advanceTimersByTimeAsync(100);
    }
    editor = await editor.killAndRelaunch();
    expect(
      (await editor.getStoredBody(promptId)).length,
    ).toBeGreaterThanOrEqual(90);
  });

  test('a prompt that was never saved is recovered with its fields', async () => {
    const promptId = editor.session.createPrompt({ isFavorite: true });
    editor.session.editTitle(promptId, 'Draft');
    await jest.advanceTimersByTimeAsync(1_000);
    editor = await editor.killAndRelaunch();
    expect(await getPrompt(editor.db, promptId)).toMatchObject({
      title: 'Draft',
      isFavorite: true,
    });
  });

  test('a draft does not overwrite text that sync stored in the meantime', async () => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, ' local');
    await jest.advanceTimersByTimeAsync(1_000);
    await editor.saveElsewhere(promptId, { body: 'remote' });
    editor = await editor.killAndRelaunch();
    expect(editor.getBody(promptId)).toBe('remote');
    expect(await editor.listVersions(promptId)).toContainEqual({
      source: 'merge',
      body: 'a local',
    });
  });

  test('no draft remains of an undone edit whose tab was closed', async () => {
    const promptId = await editor.openStoredPrompt('a');
    editor.typeText(promptId, 'b');
    await jest.advanceTimersByTimeAsync(1_000);
    editor.session.editBody(promptId, { previousBody: 'ab', body: 'a' });
    await editor.session.closeTab(promptId);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(await listDrafts(editor.db)).toEqual([]);
  });
});

test('no sequence of typing, switching, closing and failing loses or misplaces text', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'type',
      'type',
      'save',
      'close',
      'leave',
      'wait',
      'fail',
      'recover',
      'kill',
    ),
    promptIndex: fc.nat(2),
    microtaskCount: fc.nat(300),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      async steps => {
        const expectedBodies = ['0:', '1:', '2:'];
        const promptIds = await Promise.all(
          expectedBodies.map(editor.openStoredPrompt),
        );
        const actions = {
          async type(promptId, promptIndex) {
            await editor.session.openPrompt(promptId);
            editor.typeText(promptId, String(promptIndex));
            expectedBodies[promptIndex] += promptIndex;
          },
          // Not awaited, so that the next step overlaps the write.
          save() {
            editor.session.saveAll().catch(() => {});
          },
          close: promptId => editor.session.closeTab(promptId).catch(() => {}),
          leave: () => editor.session.leaveEditor(),
          wait: () => jest.advanceTimersByTimeAsync(1_700),
          fail: () => editor.setWritable(false),
          recover: () => editor.setWritable(true),
          async kill() {
            await editor.setWritable(true);
            await jest.advanceTimersByTimeAsync(5_000);
            editor = await editor.killAndRelaunch();
          },
        };
        await editor.preferences.setValue(
          getSettingPreference('autoSaveSeconds'),
          60,
        );

        for (const { action, promptIndex, microtaskCount } of steps) {
          await actions[action](promptIds[promptIndex], promptIndex);
          for (let count = 0; count < microtaskCount; count += 1) {
            await Promise.resolve();
          }
        }
        await actions.kill();

        expect(await Promise.all(promptIds.map(editor.getStoredBody))).toEqual(
          expectedBodies,
        );
      },
    ),
    { numRuns: 40 },
  );
});
