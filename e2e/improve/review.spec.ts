import { expectAccessible } from '../support/accessibility';
import { addProviderKey } from '../support/aiSettings';
import {
  expectToast,
  expectView,
  getButton,
  getPromptRow,
  getSheet,
  getTextbox,
  launchApp,
  openView,
  readClipboard,
  selectMenuItem,
} from '../support/app';
import {
  createPrompt,
  expectBody,
  leaveEditor,
  saveBody,
} from '../support/editor';
import { expectAbove } from '../support/geometry';
import {
  acceptSuggestion,
  closeImproveSheet,
  expectSuggestion,
  getAcceptButton,
  getOption,
  getSubmitButton,
  openImproveSheet,
  refineSuggestion,
  requestSuggestion,
  submitChoice,
} from '../support/improve';
import { expect, test } from '../support/test';

const BODY = 'Write to {{who}} today.\nKeep it short and {{tone}}.';
const SUGGESTION = 'Draft to {{who}} today.\nKeep it concise and {{tone}}.';

function getKeepSwitches(page) {
  return page.getByRole('switch', { name: 'Keep', exact: true });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createPrompt(page, { title: 'Letter', body: BODY });
  await requestSuggestion(page, { preset: 'Shorter' });
});

test('Compare displays the original beside the suggestion, with both checks', async ({
  page,
}) => {
  const sheet = getSheet(page);
  await expect(sheet).toContainText('15 → 15 tokens');
  await expect(sheet).toContainText('All 2 variables kept');
  const original = await sheet
    .getByText('Write to {{who}} today.')
    .boundingBox();
  const suggestion = await sheet
    .getByText('Draft to {{who}} today.')
    .boundingBox();
  expect(suggestion.y).toBe(original.y);
  expect(suggestion.x).toBeGreaterThan(original.x + original.width);
  await expectAccessible(page);
});

test('a change that is not kept is not saved', async ({ page }) => {
  await getOption(page, 'Changes').click();
  await getKeepSwitches(page).first().click();
  await expect(getSheet(page)).toContainText('Line 1 · original stays');
  await expectAccessible(page);
  await acceptSuggestion(page);
  await expectBody(
    page,
    'Write to {{who}} today.\nKeep it concise and {{tone}}.',
  );
});

test('with no change kept there is nothing to accept', async ({ page }) => {
  await getOption(page, 'Changes').click();
  await getButton(page, 'Keep none').click();
  await expect(getSheet(page)).toContainText('Same as the original');
  await expect(getAcceptButton(page)).toBeDisabled();
});

test('the checks follow edits, and Accept anyway saves the edited text', async ({
  page,
}) => {
  await expectSuggestion(page, SUGGESTION);
  await getTextbox(page, 'Suggestion').fill('Hi {{who}}');
  await expect(getSheet(page)).toContainText('15 → 4 tokens');
  await expect(getSheet(page).getByRole('alert')).toContainText(
    '1 variable lost: {{tone}}',
  );
  await getButton(page, 'Accept anyway').click();
  await expectBody(page, 'Hi {{who}}');
});

test.describe('with a lost variable', () => {
  test.beforeEach(async ({ page }) => {
    await refineSuggestion(page, '[stand-in:lost-variable]');
    await getButton(page, 'Accept anyway').waitFor();
  });

  test('Fix asks for it again', async ({ page }) => {
    await getButton(page, 'Fix').click();
    await expect(getSheet(page)).toContainText('3 of 3');
    await expect(getSheet(page)).toContainText('All 2 variables kept');
  });

  test('dropping the change that removes it clears the warning', async ({
    page,
  }) => {
    await getOption(page, 'Changes').click();
    await expect(getSheet(page)).toContainText('Line 2 · removes {{tone}}');
    await getKeepSwitches(page).nth(1).click();
    await expect(getAcceptButton(page)).toHaveAccessibleName('Accept');
  });
});

test('Refine builds on the suggestion', async ({ page }) => {
  await refineSuggestion(page, 'Sign it.');
  await expect(getSheet(page)).toContainText('2 of 2');
  await expectSuggestion(page, `${SUGGESTION}\n\nSign it.`);
});

test('a cut-off Refine keeps the suggestion and the typed request', async ({
  page,
}) => {
  await refineSuggestion(page, '[stand-in:cut-off]');
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'The reply was cut off',
  );
  await getButton(getSheet(page), 'Back').click();
  await expect(getTextbox(page, 'Refine')).toHaveValue('[stand-in:cut-off]');
  await expectSuggestion(page, SUGGESTION);
});

test('attempts from two providers can be switched, and either accepted', async ({
  page,
}) => {
  await closeImproveSheet(page);
  await leaveEditor(page);
  await addProviderKey(page, 'openai');
  await getPromptRow(page, 'Letter').click();
  await openImproveSheet(page);
  await selectMenuItem(page, 'Suggestion menu', 'Try again');
  await submitChoice(page, { provider: 'OpenAI', preset: 'Structured' });
  await expect(getSheet(page)).toContainText(/OpenAI · gpt.*2 of 2/s);

  await getButton(page, 'Previous attempt').click();
  await expect(getSheet(page)).toContainText('Built-in · Stand-in model');
  await acceptSuggestion(page);
  await expectBody(page, SUGGESTION);
});

test('the suggestion and its Keep switches survive a relaunch', async ({
  page,
}) => {
  await getOption(page, 'Changes').click();
  await getKeepSwitches(page).first().click();
  await closeImproveSheet(page);
  await page.reload();
  await getPromptRow(page, 'Letter').click();
  await expectBody(page, BODY);

  await openImproveSheet(page);
  await getOption(page, 'Changes').click();
  await expect(getSheet(page)).toContainText('1 of 2 changes kept');
});

test('a waiting suggestion does not appear in another prompt', async ({
  page,
}) => {
  await closeImproveSheet(page);
  await leaveEditor(page);
  await createPrompt(page, { title: 'Other', body: 'Other text' });
  await openImproveSheet(page);
  await expect(getSubmitButton(page)).toBeVisible();
});

test('Discard removes the suggestion and leaves the prompt', async ({
  page,
}) => {
  await getButton(page, 'Discard').click();
  await expect(getSheet(page)).toBeHidden();
  await expectBody(page, BODY);
  await openImproveSheet(page);
  await expect(getSubmitButton(page)).toBeVisible();
});

test('Undo reverts the text and the AI Improved flag', async ({ page }) => {
  await acceptSuggestion(page);
  await expectBody(page, SUGGESTION);
  await getButton(page.getByRole('status'), 'Undo').click();
  await expectBody(page, BODY);
  await leaveEditor(page);
  await openView(page, 'AI Improved');
  await expectView(page, 'AI Improved', 0);
});

test('Copy puts the suggestion on the clipboard', async ({ page }) => {
  await selectMenuItem(page, 'Suggestion menu', 'Copy');
  await expect.poll(() => readClipboard(page)).toBe(SUGGESTION);
});

test('a toast does not cover Refine', async ({ page }) => {
  await selectMenuItem(page, 'Suggestion menu', 'Copy');
  await expectAbove(page.getByRole('status'), getTextbox(page, 'Refine'));
});

test('a long variable name in the warning leaves Fix visible', async ({
  page,
}) => {
  await getOption(page, 'Edit').click();
  await getTextbox(page, 'Suggestion').fill(`{{${'x'.repeat(100)}}}`);
  await expect(getButton(page, 'Fix')).toBeInViewport({ ratio: 1 });
});

test('Save as new prompt leaves the original unchanged', async ({ page }) => {
  await selectMenuItem(page, 'Suggestion menu', 'Save as new prompt');
  await expectToast(page, 'Saved as a new prompt');
  await closeImproveSheet(page);
  await expectBody(page, BODY);
  await leaveEditor(page);
  await getPromptRow(page, 'Letter (improved)').click();
  await expectBody(page, SUGGESTION);
});

test.describe('when the prompt changed since it was sent', () => {
  test.beforeEach(async ({ page }) => {
    await closeImproveSheet(page);
    await saveBody(page, 'Write newer text.');
    await openImproveSheet(page);
    await getAcceptButton(page).click();
    await page.getByText('This prompt changed since it was sent').waitFor();
  });

  test('Replace anyway saves the suggestion', async ({ page }) => {
    await getButton(page, 'Replace anyway').click();
    await expectBody(page, SUGGESTION);
  });

  test('Improve again sends the newer text', async ({ page }) => {
    await getButton(page, 'Improve again').click();
    await acceptSuggestion(page);
    await expectBody(page, 'Draft newer text.');
  });
});
