import fc from 'fast-check';
import { once } from 'node:events';
import { inspect } from 'node:util';
import { buildUserMessage } from '../../../src/ai/messages';
import { MAX_REPLY_LENGTH } from '../../../src/ai/streamReply';
import {
  ADAPTER_KINDS,
  API_KEY,
  callAdapter,
  getOutcome,
  SIMULATORS,
} from '../../support/aiAdapters';
import { startScriptedServer } from '../../support/scriptedServer';

const USER_MESSAGE = buildUserMessage('', 'Draft text');
const BEARER_HEADER = { authorization: `Bearer ${API_KEY}` };
const CHAT_BODY = {
  model: 'model-1',
  messages: [
    { role: 'system', content: 'System text' },
    { role: 'user', content: USER_MESSAGE },
  ],
  stream: true,
};
const EXPECTED_REQUESTS = {
  deepseek: {
    url: '/chat/completions',
    headers: BEARER_HEADER,
    body: { ...CHAT_BODY, max_tokens: 16_000, thinking: { type: 'disabled' } },
  },
  openai: {
    url: '/responses',
    headers: BEARER_HEADER,
    body: {
      model: 'model-1',
      instructions: 'System text',
      input: USER_MESSAGE,
      store: false,
      stream: true,
    },
  },
  anthropic: {
    url: '/messages',
    headers: { ...BEARER_HEADER, 'anthropic-version': '2026-10-21' },
    body: {
      model: 'model-1',
      max_tokens: 16_000,
      system: 'System text',
      messages: [{ role: 'user', content: USER_MESSAGE }],
      stream: true,
    },
  },
  google: {
    url: '/models/model-1:streamGenerateContent?alt=sse',
    headers: { 'x-goog-api-key': API_KEY },
    body: {
      systemInstruction: { parts: [{ text: 'System text' }] },
      contents: [{ role: 'user', parts: [{ text: USER_MESSAGE }] }],
      store: false,
    },
  },
  'openai-compatible': {
    url: '/chat/completions',
    headers: BEARER_HEADER,
    body: CHAT_BODY,
  },
};

let server;
beforeEach(async () => {
  server = await startScriptedServer();
});
afterEach(() => {
  jest.useRealTimers();
  return server.stop();
});

describe.each(ADAPTER_KINDS)('the %s adapter', kind => {
  const { streamStart, keepAlive, encodeText, streamEndings } =
    SIMULATORS[kind];

  function receiveStream(chunks, input) {
    server.sendResponse(200, chunks);
    return callAdapter(kind, server.url, input);
  }

  /** Resolves once the adapter has received text from a response that is still open. */
  async function openStream(signal = new AbortController().signal) {
    const pendingRequest = server.waitForRequest();
    let onTextDelta;
    const firstDelta = new Promise(resolve => (onTextDelta = resolve));
    const outcome = getOutcome(
      callAdapter(kind, server.url, { signal, onTextDelta }),
    );
    const { response } = await pendingRequest;
    response.write(encodeText('Half'));
    await firstDelta;
    return { response, outcome };
  }

  test('sends the documented request', async () => {
    const pendingRequest = server.sendResponse(500, []);
    await getOutcome(callAdapter(kind, server.url));

    const { url, headers, body } = await pendingRequest;
    expect(url).toBe(EXPECTED_REQUESTS[kind].url);
    expect(headers).toMatchObject(EXPECTED_REQUESTS[kind].headers);
    expect(body).toEqual(EXPECTED_REQUESTS[kind].body);
  });

  test('leaves out reasoning, keep-alives, comments and unknown events', async () => {
    const reply = receiveStream([
      streamStart,
      keepAlive,
      encodeText('One '),
      ': comment\n\ndata:\n\n',
      'event: future\ndata: {"type":"future","delta":{"text":"x"}}\n\n',
      keepAlive,
      encodeText('two'),
      streamEndings.complete,
    ]);
    await expect(reply).resolves.toBe('One two');
  });

  test('reads the same text for any line ending and any split of the bytes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.string({ unit: 'grapheme' })),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.integer({ min: 1, max: 40 }),
        async (randomParts, lineEnding, chunkSize) => {
          const parts = ['写作 👩‍👩‍👧 مرحبا\ndata: x', ...randomParts];
          const stream =
            parts.map(encodeText).join('') + streamEndings.complete;
          const bytes = Buffer.from(stream.replace(/\r?\n/g, lineEnding));
          const chunks = [];
          for (let offset = 0; offset < bytes.length; offset += chunkSize) {
            chunks.push(bytes.subarray(offset, offset + chunkSize));
          }
          const deltas = [];
          const onTextDelta = delta => deltas.push(delta);

          expect(await receiveStream(chunks, { onTextDelta })).toBe(
            parts.join(''),
          );
          expect(deltas.join('')).toBe(parts.join(''));
        },
      ),
      { numRuns: 20, examples: [[[], '\r\n', 1]] },
    );
  });

  test.each([
    [
      'an error after text',
      [encodeText('a'), streamEndings['stream-error']],
      'busy',
    ],
    ['no final event', [encodeText('Half')], 'interrupted'],
    ['reasoning only', [streamStart, streamEndings.complete], 'emptyReply'],
    [
      'whitespace only',
      [encodeText(' \n'), streamEndings.complete],
      'emptyReply',
    ],
    [
      'a malformed event',
      [encodeText('a'), 'data: {"b\n\n', streamEndings.complete],
      'providerFailure',
    ],
    ['an HTML page', ['<html>Sign in to Wi-Fi</html>'], 'providerFailure'],
    [
      'unbounded text',
      [encodeText('a'.repeat(MAX_REPLY_LENGTH + 1)), streamEndings.complete],
      'truncated',
    ],
  ])('rejects a 200 response with %s', async (_name, chunks, expectedCode) => {
    expect(await getOutcome(receiveStream(chunks))).toBe(expectedCode);
  });

  test('reports a connection that drops during the reply', async () => {
    const { response, outcome } = await openStream();
    response.destroy();
    expect(await outcome).toBe('interrupted');
  });

  test('reports a connection that drops before the reply', async () => {
    server.waitForRequest().then(({ response }) => response.destroy());
    expect(await getOutcome(callAdapter(kind, server.url))).toBe('unreachable');
  });

  test('closes the connection when the signal aborts', async () => {
    const controller = new AbortController();
    const { response, outcome } = await openStream(controller.signal);
    controller.abort();
    await once(response, 'close');
    expect(await outcome).toBe('cancelled');
  });

  test('closes a connection that is still streaming after 60 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const { response, outcome } = await openStream();
    jest.advanceTimersByTime(60_000);
    await once(response, 'close');
    expect(await outcome).toBe('timeout');
  });

  test('keeps a key that the vendor echoes out of the error', async () => {
    server.sendResponse(403, [`{"error":{"message":"Suspended: ${API_KEY}"}}`]);
    const error = await callAdapter(kind, server.url).catch(reason => reason);
    expect(error.code).toBe('forbidden');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(
      API_KEY,
    );
  });
});

test('a redirect is not followed', async () => {
  server.sendResponse(307, [], { Location: `${server.url}/other` });
  expect(await getOutcome(callAdapter('google', server.url))).toBe(
    'providerFailure',
  );
});

test('a self-hosted server without a key receives no Authorization header', async () => {
  const pendingRequest = server.sendResponse(500, []);
  await getOutcome(
    callAdapter('openai-compatible', server.url, { apiKey: '' }),
  );
  expect((await pendingRequest).headers).not.toHaveProperty('authorization');
});

test.each([
  ['models/gemini-x', 'gemini-x'],
  ['a/../b?c', 'a%2F..%2Fb%3Fc'],
])(
  'the Gemini model %s becomes the path segment %s',
  async (model, segment) => {
    const pendingRequest = server.sendResponse(500, []);
    await getOutcome(callAdapter('google', server.url, { model }));
    expect((await pendingRequest).url).toBe(
      `/models/${segment}:streamGenerateContent?alt=sse`,
    );
  },
);
