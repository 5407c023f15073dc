// Every provider and error through the Improve sheet, over the browser's XMLHttpRequest.
import { TEST_KEYS } from '../../dev/ai/testKeys';
import { PROVIDER_NAMES } from '../../src/ai/providerMetadata';
import { addProviderKey, saveKey } from '../support/aiSettings';
import { getButton, getSheet, launchApp } from '../support/app';
import { createPrompt, expectBody } from '../support/editor';
import {
  acceptSuggestion,
  closeImproveSheet,
  getAcceptButton,
  getOption,
  getSubmitButton,
  openImproveSheet,
  requestSuggestion,
  submitChoice,
} from '../support/improve';
import { expect, getDevAddresses, test } from '../support/test';

const BODY = 'Write a short mail to {{who}} 中文 🙂';
const SUGGESTION =
  'Draft a concise mail to {{who}} 中文 🙂\n\nIf anything essential is missing, ask before you begin.';

const ACCOUNT_ERRORS = {
  'bad-key': 'Key rejected — check Settings',
  'no-credit': 'Out of credit',
  'unknown-model': 'Model not available',
  forbidden: 'account or region',
};
const BUILTIN_ACCOUNT_ERRORS = { 'bad-key': 'Built-in isn’t available' };
const REQUEST_ERRORS = {
  busy: 'Provider busy, try later',
  'too-long': 'too long for the model',
  'server-error': 'couldn’t complete the request',
  refusal: 'declined to improve',
  empty: 'empty reply',
};
const PARTIAL_REPLY_ERRORS = {
  'cut-off': 'The reply was cut off',
  'stream-error': 'Provider busy, try later',
};

async function expectError(page, message) {
  await expect(getSheet(page).getByRole('alert')).toContainText(message);
  await expect(getAcceptButton(page)).toBeHidden();
}

async function openSheetOnNewPrompt(page, body = BODY) {
  await createPrompt(page, { title: 'Mail', body });
  await openImproveSheet(page);
}

test.beforeEach(({ page }) => launchApp(page));

for (const [kind, provider] of Object.entries(PROVIDER_NAMES)) {
  test(`${provider} leaves the prompt unchanged through each error, then improves it`, async ({
    page,
  }) => {
    if (kind !== 'builtin') {
      await addProviderKey(page, kind);
    }
    await openSheetOnNewPrompt(page);
    await getOption(page, provider).click();

    for (const [trigger, message] of Object.entries({
      ...(kind === 'builtin' ? BUILTIN_ACCOUNT_ERRORS : ACCOUNT_ERRORS),
      ...REQUEST_ERRORS,
      ...PARTIAL_REPLY_ERRORS,
    })) {
      await submitChoice(page, { instruction: `[stand-in:${trigger}]` });
      await expectError(page, message);
      if (trigger in PARTIAL_REPLY_ERRORS) {
        await getButton(getSheet(page), 'Back').click();
      }
    }
    await closeImproveSheet(page);
    await expectBody(page, BODY);

    await requestSuggestion(page, {
      instruction: '[stand-in:reasoning] [stand-in:wrapping]',
    });
    await acceptSuggestion(page);
    await expectBody(page, SUGGESTION);
  });
}

test('each recipient is named, and needs consent once', async ({ page }) => {
  await addProviderKey(page, 'openai');
  await openSheetOnNewPrompt(page);
  await getOption(page, 'Built-in').click();
  await expect(getSheet(page)).toContainText('Sent to Stand-in model through');
  await expect(getSubmitButton(page)).toHaveAccessibleName('Agree and improve');

  await submitChoice(page, { instruction: '[stand-in:busy]' });
  await expect(getSubmitButton(page)).toHaveAccessibleName('Improve');

  await getOption(page, 'OpenAI').click();
  await expect(getSheet(page)).toContainText('Sent to OpenAI with your key.');
  await expect(getSubmitButton(page)).toHaveAccessibleName('Agree and improve');
});

test('nothing is sent to Built-in before its recipient has been named', async ({
  page,
}) => {
  await page.route('**/ai/info', route => route.abort());
  await openSheetOnNewPrompt(page);
  await submitChoice(page);
  await expectError(page, 'Can’t reach the provider');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expectError(page, 'Nothing was sent');
  await expect(getSheet(page)).toContainText('Sent to Stand-in model through');

  await submitChoice(page);
  await expect(getAcceptButton(page)).toBeVisible();
});

test('Open Settings leads from a revoked key to a working one', async ({
  page,
}) => {
  await addProviderKey(page, 'google', 'test-google-bad-key');
  await openSheetOnNewPrompt(page);
  await submitChoice(page, { provider: 'Google' });

  await getButton(page, 'Open Settings').click();
  await saveKey(page, TEST_KEYS.google);
  await getButton(page, 'Back').click();

  await submitChoice(page);
  await expect(getAcceptButton(page)).toBeVisible();
});

test('an unreachable vendor can be retried', async ({ page }) => {
  await addProviderKey(page, 'deepseek');
  await page.route(`${getDevAddresses().vendorUrls.deepseek}/**`, route =>
    route.abort(),
  );
  await openSheetOnNewPrompt(page);
  await submitChoice(page, { provider: 'DeepSeek' });
  await expectError(page, 'Can’t reach the provider');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getAcceptButton(page)).toBeVisible();
});

test('a stream that breaks cannot be accepted', async ({ page }) => {
  await openSheetOnNewPrompt(page);
  await submitChoice(page, { instruction: '[stand-in:disconnect]' });
  await expectError(page, 'The connection dropped');
});

test('a stream that stays open times out after 60 seconds', async ({
  page,
}) => {
  await page.clock.install();
  await page.reload();
  await openSheetOnNewPrompt(page);
  await submitChoice(page, { instruction: '[stand-in:hang]' });
  await expect(getSheet(page)).toContainText('Draft a concise');

  await page.clock.fastForward(60_000);
  await expectError(page, 'Timed out after 60 seconds');
});

test('a body over 32,000 characters is refused before sending', async ({
  page,
}) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await openSheetOnNewPrompt(page, `${'one word.\n'.repeat(3_200)}x`);
  await submitChoice(page);

  await expectError(page, 'the limit is 32,000 characters');
  expect(requestUrls.join()).not.toContain('/ai/improve');
});
