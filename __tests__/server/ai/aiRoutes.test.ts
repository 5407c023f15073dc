import { sql } from 'kysely';
import { once } from 'node:events';
import { selfHostedSimulator } from '../../../dev/ai/vendors/chatCompletions';
import { createBuiltinModel } from '../../../server/ai/builtinModel';
import { DEFAULT_AI_QUOTAS } from '../../../server/ai/quotas';
import { createInstallToken } from '../../../server/auth/installs';
import { startScriptedServer } from '../../support/scriptedServer';
import { startTestServer } from '../../support/testServer';

const EVENT_STREAM = 'text/event-stream';

let server;
let installToken;
beforeAll(async () => {
  server = await startTestServer();
  installToken = await createInstallToken(server.db);
});
afterAll(() => server.stop());

function postImprove(fields, { instance = server, accept, signal } = {}) {
  return instance.http.post(
    '/ai/improve',
    { instruction: 'Edit it.', preset: '', body: 'Write a mail.', ...fields },
    { headers: { Authorization: `Bearer ${installToken}`, accept }, signal },
  );
}

function parseEvents(stream) {
  return stream
    .trim()
    .split('\n\n')
    .map(event => JSON.parse(event.replace(/^data: /, '')));
}

test('GET /ai/info names the vendor and the model without a token', async () => {
  const { data } = await server.http.get('/ai/info');
  expect(data).toEqual({
    vendorName: 'Stand-in model',
    model: 'Stand-in model',
  });
});

test('returns the reply as JSON', async () => {
  const { data } = await postImprove({ preset: 'Be kind.' });
  expect(data).toEqual({ text: 'Draft a mail.\n\nBe kind.' });
});

test('streams the reply when the client accepts an event stream', async () => {
  const response = await postImprove(
    { preset: 'Be kind.' },
    { accept: EVENT_STREAM },
  );

  const events = parseEvents(response.data);
  expect(response.headers['content-type']).toContain(EVENT_STREAM);
  expect(events.map(event => event.delta).join('')).toBe(
    'Draft a mail.\n\nBe kind.',
  );
  expect(events.at(-1)).toEqual({ done: true });
});

test('ends a stream with the code of a failure that follows text', async () => {
  const { data } = await postImprove(
    { preset: '[stand-in:cut-off]' },
    { accept: EVENT_STREAM },
  );
  expect(parseEvents(data).at(-1)).toEqual({ code: 'truncated' });
});

test('requires an install token', async () => {
  const response = await server.http.post('/ai/improve', {
    instruction: 'Edit it.',
    body: 'Hi',
  });
  expect(response.status).toBe(401);
});

test.each([
  ['a blank body', { body: ' \n' }],
  ['a body that is not a string', { body: ['Hi'] }],
  ['a long body', { body: 'a'.repeat(32_001) }],
  ['a long preset', { preset: 'a'.repeat(4_003) }],
  ['a long instruction', { instruction: 'a'.repeat(8_001) }],
])('rejects %s', async (_name, fields) => {
  expect((await postImprove(fields)).status).toBe(400);
});

test('accepts every field at its limit in its longest JSON encoding', async () => {
  const response = await postImprove({
    instruction: '\u0001'.repeat(8_000),
    preset: '\u0001'.repeat(4_002),
    body: '\u0001'.repeat(32_000),
  });
  expect(response.status).toBe(200);
});

describe.each(['application/json', EVENT_STREAM])('with Accept: %s', accept => {
  test.each([
    ['bad-key', 503, 'builtinUnavailable'],
    ['no-credit', 503, 'builtinUnavailable'],
    ['unknown-model', 503, 'builtinUnavailable'],
    ['busy', 429, 'busy'],
    ['too-long', 413, 'contextExceeded'],
    ['refusal', 422, 'refused'],
    ['empty', 502, 'emptyReply'],
  ])('the upstream failure %s is %d %s', async (trigger, status, code) => {
    const response = await postImprove(
      { preset: `[stand-in:${trigger}]` },
      { accept },
    );
    expect([response.status, response.data.code]).toEqual([status, code]);
  });

  test('a client that disconnects cancels the upstream request', async () => {
    const upstream = await startScriptedServer();
    const model = createBuiltinModel({
      provider: 'openai-compatible',
      baseUrl: upstream.url,
      apiKey: '',
    });
    const ai = { model, quotas: DEFAULT_AI_QUOTAS };

    await server
      .runWithInstance({ ai }, async instance => {
        const controller = new AbortController();
        const { signal } = controller;
        postImprove({}, { instance, accept, signal }).catch(() => {});
        const { response } = await upstream.waitForRequest();
        response.write(selfHostedSimulator.encodeText('Half'));
        controller.abort();

        await once(response, 'close');
        expect(response.writableEnded).toBe(false);
      })
      .finally(upstream.stop);
    // Shorter than the 60-second timeout, which would also close the upstream request.
  }, 45_000);
});

describe('privacy', () => {
  const SECRET_TEXT = 'zebra-quartz-7431';
  let logOutput = '';

  beforeAll(() => {
    const log = {
      level: 'info',
      stream: { write: line => (logOutput += line) },
    };
    return server.runWithInstance({ log }, async instance => {
      for (const trigger of ['none', 'cut-off', 'bad-key']) {
        const text = `${SECRET_TEXT} [stand-in:${trigger}]`;
        const fields = { instruction: text, preset: text, body: text };
        await postImprove(fields, { instance });
        await postImprove(fields, { instance, accept: EVENT_STREAM });
      }
    });
  });

  test('the log has the operator’s error but no prompt text or key', () => {
    expect(logOutput).toContain('"code":"keyRejected"');
    expect(logOutput).not.toMatch(/zebra|test-builtin/);
  });

  test('no table holds prompt text', async () => {
    const { rows } =
      await sql`select database_to_xml(true, true, '')::text as dump`.execute(
        server.db,
      );
    expect(rows[0].dump).toContain('ai total');
    expect(rows[0].dump).not.toContain(SECRET_TEXT);
  });
});
