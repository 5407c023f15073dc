import { startAiStandIn } from '../../../dev/ai/startAiStandIn';
import { TEST_KEYS } from '../../../dev/ai/testKeys';
import { nodeTransport } from '../../../server/ai/nodeTransport';
import {
  buildFixInstruction,
  checkVariables,
} from '../../../src/ai/variableCheck';
import { createBackendClient } from '../../../src/api/backendClient';
import { fetchBuiltinInfo } from '../../../src/api/builtinProvider';
import { VENDOR_KINDS } from '../../../src/core/records';
import { loadPreferenceStore } from '../../../src/device/preferenceStore';
import { createImproveService } from '../../../src/improve/improveService';
import { getModelPreference } from '../../../src/improve/providerConfig';
import { CONSENT_PREFERENCE } from '../../../src/improve/recipients';
import { getOutcome } from '../../support/aiAdapters';
import { createMemoryKeychain } from '../../support/memoryKeychain';
import { expireRows, startTestServer } from '../../support/testServer';

const BODY = 'Write a {{tone}} mail to {{who}}.';
const SUGGESTION =
  'Draft a {{tone}} mail to {{who}}.\n\nIf anything essential is missing, ask before you begin.';

let server;
let standIn;
beforeAll(async () => {
  [server, standIn] = await Promise.all([startTestServer(), startAiStandIn()]);
});
afterAll(() => Promise.all([server.stop(), standIn.stop()]));

let services;
let preferences;
let transport;
let service;
beforeEach(async () => {
  const keychain = createMemoryKeychain();
  for (const kind of VENDOR_KINDS) {
    await keychain.setSecret(`key.${kind}`, TEST_KEYS[kind]);
  }
  services = {
    config: { vendorUrls: standIn.vendorUrls },
    keychain,
    network: { isOnline: () => true },
  };
  preferences = await loadPreferenceStore({
    getAllItems: async () => ({}),
    setItem: async () => {},
  });
  await preferences.setValue(CONSENT_PREFERENCE, [
    ...VENDOR_KINDS,
    'builtin:Stand-in model',
  ]);
  transport = jest.fn(nodeTransport);
  const backendClient = createBackendClient(server.url, keychain, preferences);
  service = createImproveService({
    services,
    preferences,
    backendClient,
    transport,
    getBuiltinInfo: () => fetchBuiltinInfo(backendClient),
  });
});

function improvePrompt(options) {
  return service.improvePrompt({
    providerKind: 'deepseek',
    body: BODY,
    signal: new AbortController().signal,
    ...options,
  });
}

describe.each(['builtin', ...VENDOR_KINDS])('through %s', providerKind => {
  test('the suggestion has no reasoning or wrapping', async () => {
    const instruction = '[stand-in:reasoning] [stand-in:wrapping]';
    expect(await improvePrompt({ providerKind, instruction })).toMatchObject({
      text: SUGGESTION,
      providerKind,
      isUnchanged: false,
    });
  });

  test('a cut-off reply is an error that holds the partial text', async () => {
    await expect(
      improvePrompt({ providerKind, instruction: '[stand-in:cut-off]' }),
    ).rejects.toMatchObject({
      code: 'truncated',
      partialText: SUGGESTION.slice(0, SUGGESTION.length / 2),
    });
  });

  test('aborting the signal ends a stream in progress', async () => {
    const controller = new AbortController();
    const result = improvePrompt({
      providerKind,
      instruction: '[stand-in:hang]',
      signal: controller.signal,
      onText: () => controller.abort(),
    });
    expect(await getOutcome(result)).toBe('cancelled');
  });
});

describe('checks before sending', () => {
  async function expectUnsentError(options, expectedCode) {
    expect(await getOutcome(improvePrompt(options))).toBe(expectedCode);
    expect(transport).not.toHaveBeenCalled();
  }

  test.each([
    ['emptyBody', { body: ' \n' }],
    ['bodyTooLong', { body: 'a'.repeat(32_001) }],
    ['instructionTooLong', { instruction: 'a'.repeat(2_001) }],
    ['offline', {}],
  ])('%s is reported when offline and without a key', async (code, options) => {
    services.network.isOnline = () => false;
    await services.keychain.deleteAllSecrets();
    await expectUnsentError(options, code);
  });

  test('a missing key is reported when online', async () => {
    await services.keychain.deleteAllSecrets();
    await expectUnsentError({}, 'missingKey');
  });

  test('an unreadable keychain asks for the key again', async () => {
    services.keychain.getSecret = () => Promise.reject(new Error('Failed'));
    await expectUnsentError({}, 'unreadableKey');
  });

  test.each(['deepseek', 'builtin'])(
    'consent to other recipients does not cover %s',
    async providerKind => {
      await preferences.setValue(CONSENT_PREFERENCE, [
        'openai',
        'builtin:DeepSeek',
      ]);
      await expectUnsentError({ providerKind }, 'consentRequired');
    },
  );
});

test('Built-in accepts a body, a preset and an instruction at their limits', async () => {
  const result = improvePrompt({
    providerKind: 'builtin',
    body: '写'.repeat(32_000),
    presetText: 'b'.repeat(2_000),
    instruction: 'c'.repeat(2_000),
  });
  expect(await getOutcome(result)).toBe('complete');
});

test('the preset field is the preset’s text, then the instruction', async () => {
  await improvePrompt({
    providerKind: 'builtin',
    presetText: 'Be brief.',
    instruction: ' Use French. ',
  });
  expect(transport.mock.lastCall[0].data).toEqual({
    instruction: expect.stringContaining('{{tone}}, {{who}}'),
    preset: 'Be brief.\n\nUse French.',
    body: BODY,
  });
});

test('streamed text never includes reasoning', async () => {
  const texts = [];
  await improvePrompt({
    instruction: '[stand-in:reasoning]',
    onText: text => texts.push(text),
  });
  expect(texts.filter(text => !SUGGESTION.startsWith(text))).toEqual([]);
  expect(texts.at(-1)).toBe(SUGGESTION);
});

test('a reply of reasoning alone is empty', async () => {
  const instruction = '[stand-in:empty] [stand-in:reasoning]';
  expect(await getOutcome(improvePrompt({ instruction }))).toBe('emptyReply');
});

test('a wrapped copy of the body is unchanged', async () => {
  const instruction = '[stand-in:unchanged] [stand-in:wrapping]';
  expect(await improvePrompt({ body: `${BODY}\n`, instruction })).toMatchObject(
    {
      text: `${BODY}\n`,
      isUnchanged: true,
    },
  );
});

test('Fix requires the original’s variables, not the suggestion’s', async () => {
  const { text } = await improvePrompt({
    body: 'Write a {{tone}} mail by {{deadline}}.',
    originalBody: BODY,
    instruction: buildFixInstruction(
      BODY,
      'Write a {{tone}} mail by {{deadline}}.',
    ),
  });
  expect(checkVariables(BODY, text).hasWarning).toBe(false);
});

test('the chosen model is requested', async () => {
  await preferences.setValue(getModelPreference('deepseek'), 'deepseek-chat');
  expect(await getOutcome(improvePrompt())).toBe('unknownModel');
});

test('a request that fails as the device goes offline needs internet', async () => {
  transport.mockImplementation(async () => {
    services.network.isOnline = () => false;
    throw new Error('Network Error');
  });
  await expect(improvePrompt()).rejects.toThrow('Needs internet');
});

test('an expired install token is renewed without an error', async () => {
  await improvePrompt({ providerKind: 'builtin' });
  await expireRows(server.db, 'installs');
  expect((await improvePrompt({ providerKind: 'builtin' })).text).toBe(
    SUGGESTION,
  );
});

test.each([
  [401, 'installTokenRejected'],
  [429, 'busy'],
  [502, 'unreachable'],
])('a persistent %d from the backend is %s', async (status, expectedCode) => {
  transport.mockResolvedValue(status);
  expect(await getOutcome(improvePrompt({ providerKind: 'builtin' }))).toBe(
    expectedCode,
  );
});
