import { TEST_KEYS } from '../../dev/ai/testKeys';
import { expectAccessible } from '../support/accessibility';
import { saveKey } from '../support/aiSettings';
import {
  getButton,
  getPromptRow,
  getSheet,
  getTextbox,
  launchApp,
  readClipboard,
} from '../support/app';
import { createPrompt, expectBody, setBody } from '../support/editor';
import { expectVersionSources, openHistory } from '../support/history';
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
import { expect, test } from '../support/test';

const BODY = 'Write a short poem about {{topic}}.';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createPrompt(page, { title: 'Poem', body: BODY });
});

test('Choose names the recipient and asks for consent once', async ({
  page,
}) => {
  await openImproveSheet(page);
  await expect(getSheet(page)).toContainText(
    'Sent to Stand-in model through Cuefolio’s server.',
  );
  await expectAccessible(page);
  await getButton(page, 'Agree and improve').click();
  await acceptSuggestion(page);

  await openImproveSheet(page);
  await expect(getSubmitButton(page)).toHaveAccessibleName('Improve');
});

test('Add provider returns to the sheet, and the choice survives a relaunch', async ({
  page,
}) => {
  await openImproveSheet(page);
  await getTextbox(page, 'Instruction').fill('Make it rhyme.');
  await getButton(page, 'Add provider').click();
  await getButton(page, 'Anthropic').click();
  await saveKey(page, TEST_KEYS.anthropic);
  await getButton(page, 'Back').click();
  await getButton(page, 'New preset').waitFor();
  await getButton(page, 'Back').click();

  await expect(getTextbox(page, 'Instruction')).toHaveValue('Make it rhyme.');
  await submitChoice(page, { provider: 'Anthropic', preset: 'Structured' });
  await acceptSuggestion(page);
  await page.reload();
  await getPromptRow(page, 'Poem').click();

  await openImproveSheet(page);
  await expect(getOption(page, 'Anthropic')).toBeChecked();
  await expect(getOption(page, 'Structured')).toBeChecked();
});

test('an instruction over the limit is refused at its field', async ({
  page,
}) => {
  await openImproveSheet(page);
  await getTextbox(page, 'Instruction').fill('x'.repeat(2_001));
  await expect(getSheet(page).getByRole('alert')).toContainText(
    '2,000 characters',
  );
  await expect(getSubmitButton(page)).toBeDisabled();
});

test('unsaved typing becomes a version before it is sent', async ({ page }) => {
  await setBody(page, 'Write a haiku.');
  await requestSuggestion(page, { preset: 'Shorter' });
  await acceptSuggestion(page);
  await expectBody(page, 'Draft haiku.');
  await openHistory(page);
  await expectVersionSources(page, ['AI', 'Edit', 'Edit']);
});

test('after Stop, the streamed text can be copied but not accepted', async ({
  page,
}) => {
  await openImproveSheet(page);
  await submitChoice(page, { instruction: '[stand-in:hang]' });
  await expect(getSheet(page)).toContainText('Draft a concise poem');
  await expectAccessible(page);
  await getButton(page, 'Stop').click();

  await getButton(getSheet(page), 'Copy').click();
  await expect
    .poll(() => readClipboard(page))
    .toContain('Draft a concise poem');
  await expect(getAcceptButton(page)).toBeHidden();
  await closeImproveSheet(page);
  await expectBody(page, BODY);
});

test('closing the sheet cancels the request', async ({ page }) => {
  await openImproveSheet(page);
  await submitChoice(page, { instruction: '[stand-in:hang]' });
  await expect(getSheet(page)).toContainText('Draft a concise poem');
  const abortedRequest = page.waitForEvent('requestfailed');
  await closeImproveSheet(page);
  expect((await abortedRequest).url()).toContain('/ai/improve');

  await openImproveSheet(page);
  await expect(getSubmitButton(page)).toBeVisible();
});

test('an unchanged reply says so and writes no version', async ({ page }) => {
  await openImproveSheet(page);
  await submitChoice(page, { instruction: '[stand-in:unchanged]' });
  await expect(getSheet(page)).toContainText('No changes suggested');
  await closeImproveSheet(page);
  await openHistory(page);
  await expectVersionSources(page, ['Edit']);
});

test('Retry succeeds once the connection is back', async ({
  page,
  context,
}) => {
  await openImproveSheet(page);
  await expect(getSheet(page)).toContainText('Sent to Stand-in model');
  await context.setOffline(true);
  await submitChoice(page);
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'Needs internet',
  );

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getAcceptButton(page)).toBeVisible();
});
