// The adapters against @copilotkit/aimock, an independent implementation of the wire formats.
import { LLMock } from '@copilotkit/aimock';
import { without } from 'es-toolkit';
import {
  ADAPTER_KINDS,
  callAdapter,
  getOutcome,
} from '../../support/aiAdapters';

const BASE_PATHS = { google: '/v1beta' };
const CONTENT =
  'Write to {{who}} in 中文 🙂.\n\nKeep it under 120 words, and end with a question.';

const mock = new LLMock({
  port: 0,
  host: '127.0.0.1',
  enableMisbehavior: true,
});
beforeAll(() => mock.start());
afterAll(() => mock.stop());

function callMock(kind, fixture) {
  mock.clearFixtures();
  mock.addFixture({
    match: { userMessage: 'Draft text' },
    response: { content: CONTENT },
    ...fixture,
  });
  return callAdapter(kind, mock.url + (BASE_PATHS[kind] ?? '/v1'));
}

describe.each(ADAPTER_KINDS)('the %s adapter', kind => {
  test('reads the text without the reasoning', async () => {
    const response = { content: CONTENT, reasoning: 'Hidden reasoning' };
    expect(await callMock(kind, { response })).toBe(CONTENT);
  });

  test.each([
    [{ response: { content: CONTENT, finishReason: 'length' } }, 'truncated'],
    [{ response: { error: { message: 'No' }, status: 401 } }, 'keyRejected'],
    [{ response: { error: { message: 'Wait' }, status: 429 } }, 'busy'],
    [{ truncateAfterChunks: 3, latency: 10 }, 'interrupted'],
    [{ misbehavior: 'empty-response' }, 'emptyReply'],
  ])('the fixture %j is %s', async (fixture, expectedCode) => {
    expect(await getOutcome(callMock(kind, fixture))).toBe(expectedCode);
  });

  test('rejects a reply that used all its tokens for reasoning', async () => {
    const reply = callMock(kind, { misbehavior: 'reasoning-only' });
    expect(await getOutcome(reply)).toBe('truncated');
  });
});

test.each([
  ...without(ADAPTER_KINDS, 'google').map(kind => [kind, 'refusal']),
  ...without(ADAPTER_KINDS, 'anthropic').map(kind => [kind, 'content-filter']),
])('the %s adapter reports %s as refused', async (kind, misbehavior) => {
  expect(await getOutcome(callMock(kind, { misbehavior }))).toBe('refused');
});
