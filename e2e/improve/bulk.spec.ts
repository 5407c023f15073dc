import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  expectView,
  getButton,
  getPromptRow,
  getSheet,
  launchApp,
  openView,
  selectMenuItem,
} from '../support/app';
import {
  closeImproveSheet,
  getAcceptButton,
  submitChoice,
} from '../support/improve';
import { expect, test } from '../support/test';
import { importPrompts } from '../support/transfer';

/** Creates "Prompt 1", "Prompt 2"… in list order. A trigger selects the stand-in's behavior. */
async function openBulkImprove(page, triggers) {
  await launchApp(page);
  await importPrompts(
    page,
    triggers.map((trigger, index) => ({
      title: `Prompt ${index + 1}`,
      body: `Write about {{topic}}.${trigger ? ` [stand-in:${trigger}]` : ''}`,
      updatedAt: new Date(Date.UTC(2025, 0, -index)).toISOString(),
    })),
  );
  await selectMenuItem(page, 'Library menu', 'Select');
  await getButton(page, 'Select all').click();
  await page.getByText(`${triggers.length} selected`).waitFor();
  await selectMenuItem(page, 'More', 'Improve');
}

async function expectImprovedPrompts(page, titles) {
  await closeImproveSheet(page);
  await getButton(page, 'Cancel').click();
  await openView(page, 'AI Improved');
  await expectView(page, 'AI Improved', titles.length);
  for (const title of titles) {
    await expect(getPromptRow(page, title)).toContainText('Draft about');
  }
}

test('a failure ends nothing else, and Accept all skips warnings', async ({
  page,
}) => {
  await openBulkImprove(page, ['busy', null, 'lost-variable', null]);
  await expect(getSheet(page)).toContainText('4 requests');
  await submitChoice(page);
  await expect(getSheet(page)).toContainText('3 to review · 1 failed');
  await expect(
    getButton(page, 'Prompt 3, 1 variable lost: {{topic}}'),
  ).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Accept all without warnings').click();
  await expectToast(page, 'Accepted 2 suggestions');
  await expectImprovedPrompts(page, ['Prompt 2', 'Prompt 4']);
});

test('Skip, Accept and Discard each lead to the next prompt', async ({
  page,
}) => {
  await openBulkImprove(page, [null, null, null]);
  await submitChoice(page);
  await expect(getSheet(page)).toContainText('3 to review');

  await getButton(page, 'Prompt 1, Ready to review').click();
  await expect(getSheet(page)).toHaveAccessibleName('1 of 3');
  await getButton(page, 'Skip').click();
  await expect(getSheet(page)).toHaveAccessibleName('2 of 3');
  await expectAccessible(page);
  await getAcceptButton(page).click();
  await expect(getSheet(page)).toHaveAccessibleName('3 of 3');
  await getButton(page, 'Discard').click();

  await expect(getSheet(page)).toContainText('1 to review · 1 accepted');
  await expectImprovedPrompts(page, ['Prompt 2']);
});

test('Back returns from Review to the list', async ({ page }) => {
  await openBulkImprove(page, [null, null]);
  await submitChoice(page);
  await getButton(page, 'Prompt 2, Ready to review').click();
  await expect(getSheet(page)).toHaveAccessibleName('2 of 2');
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toHaveAccessibleName('Improve 2 prompts');
});

test('Stop ends the run, and its finished suggestions outlast the sheet', async ({
  page,
}) => {
  await openBulkImprove(page, [null, 'hang', 'hang', null]);
  await submitChoice(page);
  await expect(getSheet(page)).toContainText('1 of 4 done');
  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Prompt 4, Not sent')).toBeVisible();
  await expect(getButton(page, 'Resume')).toBeVisible();

  await closeImproveSheet(page);
  await selectMenuItem(page, 'More', 'Improve');
  await expect(getSheet(page)).toContainText('3 requests');
  await expect(getSheet(page)).toContainText('1 already awaiting review');
  await expectImprovedPrompts(page, []);
});

test('Retry failed sends the failed prompts again', async ({
  page,
  context,
}) => {
  await openBulkImprove(page, [null, null]);
  await expect(getSheet(page)).toContainText('Sent to Stand-in model');
  await context.setOffline(true);
  await submitChoice(page);
  await expect(getSheet(page)).toContainText('2 failed');

  await context.setOffline(false);
  await getButton(page, 'Retry failed').click();
  await expect(getSheet(page)).toContainText('2 to review');
});

test('more than 50 prompts are refused', async ({ page }) => {
  await openBulkImprove(page, Array(51).fill(null));
  await expect(getSheet(page)).toContainText(
    'up to 50 prompts at a time, and 51 are selected',
  );
});
