// Orders of messages that a browser test cannot force. The test speaks for the page.
import { EditorBridge } from '../../../src/editor/EditorBridge';
import { flushPromises, launchEditor } from '../../support/editorSession';

let editor;
let bridge;
let promptId;
let sentMessages;

function receiveMessage(message) {
  bridge.handleMessage(JSON.stringify(message), jest.fn());
}

function receiveInsertion(sequence, offset, insert) {
  receiveMessage({
    type: 'edit',
    promptId,
    sequence,
    changes: [{ from: offset, to: offset, insert }],
  });
}

function attachPage() {
  sentMessages = [];
  return bridge.attachPage({
    postMessage: json => sentMessages.push(JSON.parse(json)),
    requestFocus: jest.fn(),
  });
}

function loadPage() {
  const detachPage = attachPage();
  receiveMessage({ type: 'ready' });
  return detachPage;
}

beforeEach(async () => {
  editor = await launchEditor();
  bridge = new EditorBridge(editor.session);
  promptId = await editor.openStoredPrompt('one two');
});

afterEach(() => editor.close());

test('nothing is sent before the page is ready', () => {
  attachPage();
  editor.session.editTitle(promptId, 'New');
  bridge.runCommand('bold');
  expect(sentMessages).toEqual([]);
});

test('an edit with several changes is applied and not echoed', () => {
  loadPage();
  const changes = [
    { from: 0, to: 3, insert: '1' },
    { from: 7, to: 7, insert: '!' },
  ];
  receiveMessage({ type: 'edit', promptId, sequence: 1, changes });
  expect(editor.getBody(promptId)).toBe('1 two!');
  expect(sentMessages).toHaveLength(1);
});

test('an edit that arrives after a tab switch goes to its own prompt', async () => {
  loadPage();
  const otherId = await editor.openStoredPrompt('other');
  receiveInsertion(1, 7, '!');
  await jest.runAllTimersAsync();
  expect(await editor.getStoredBody(promptId)).toBe('one two!');
  expect(await editor.getStoredBody(otherId)).toBe('other');
});

test('an edit made before the page received a reload overwrites nothing', async () => {
  loadPage();
  await editor.saveElsewhere(promptId, { body: 'remote' });
  receiveInsertion(1, 7, '!');
  await editor.session.saveAll();
  expect(await editor.getStoredBody(promptId)).toBe('remote');
  expect(await editor.listVersions(promptId)).toContainEqual({
    source: 'merge',
    body: 'one two!',
  });
});

test('an edit made after the page received a reload builds on it', async () => {
  loadPage();
  await editor.saveElsewhere(promptId, { body: 'remote' });
  receiveMessage({ type: 'body', promptId, sequence: 0, body: 'remote' });
  receiveInsertion(1, 6, '!');
  await editor.session.saveAll();
  expect(await editor.getStoredBody(promptId)).toBe('remote!');
});

test('after a lost edit, the text comes from the page as a whole', () => {
  loadPage();
  receiveInsertion(2, 1, 'b');
  expect(editor.getBody(promptId)).toBe('one two');
  expect(sentMessages.map(message => message.type)).toEqual([
    'showDocument',
    'showDocument',
  ]);

  receiveMessage({ type: 'body', promptId, sequence: 2, body: 'abone two' });
  expect(editor.getBody(promptId)).toBe('abone two');
});

test('a page that replaces a killed one receives the unsaved text and the last snapshot', () => {
  const detachPage = loadPage();
  receiveInsertion(1, 7, '!');
  receiveMessage({ type: 'snapshot', promptId, sequence: 1, stateJson: '{}' });
  receiveInsertion(2, 8, '?');
  detachPage();

  loadPage();
  expect(sentMessages[0].document).toMatchObject({
    body: 'one two!?',
    sequence: 0,
    snapshot: { body: 'one two!', stateJson: '{}' },
  });
});

test.each([
  ['the page answers', () => receiveMessage({ type: 'flushed' })],
  ['the timeout passes', () => jest.advanceTimersByTime(1_000)],
])('a flush waits until %s', async (_name, endWait) => {
  loadPage();
  const onFlushed = jest.fn();
  bridge.flushPage().then(onFlushed);
  await flushPromises();
  expect(onFlushed).not.toHaveBeenCalled();

  endWait();
  await flushPromises();
  expect(onFlushed).toHaveBeenCalled();
});
