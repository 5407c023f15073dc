import {
  expectView,
  getButton,
  getPromptRow,
  getSheet,
  getTextbox,
  launchWithSampleLibrary,
  openDrawer,
  openView,
  selectMenuItem,
} from '../support/app';
import {
  confirmDialog,
  expectDrawerCounts,
  expectTitles,
  getBulkButton,
  getCheckbox,
  searchFor,
  selectPrompts,
  submitName,
  undoFromToast,
} from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchWithSampleLibrary(page));

async function selectTagMenuItem(page, tagName, itemName) {
  await page.setViewportSize({ width: 390, height: 1100 });
  await openDrawer(page);
  await selectMenuItem(page, `${tagName} menu`, itemName);
}

async function filterByTags(page, mode, tagNames) {
  await getButton(page, 'Filter by tag').click();
  await page.getByRole('radio', { name: mode, exact: true }).click();
  for (const name of tagNames) {
    await getCheckbox(getSheet(page), name).click();
  }
  await getButton(getSheet(page), 'Close').click();
}

test('CAFÉ and café are one tag', async ({ page }) => {
  for (const [title, name] of [
    ['Launch email', 'CAFÉ'],
    ['Weekly status update', 'café'],
  ]) {
    await selectPrompts(page, [title]);
    await getBulkButton(page, 'Tag').click();
    await getTextbox(page, 'Find or create tag').fill(name);
    await getCheckbox(getSheet(page), 'CAFÉ').click();
    await getButton(page, 'Apply').click();
  }

  await searchFor(page, 'café');
  await expectTitles(page, [
    'Café menu',
    'Launch email',
    'Weekly status update',
  ]);
});

test('New tag adds an unused tag', async ({ page }) => {
  await getButton(await openDrawer(page), 'New tag').click();
  await submitName(page, 'archive');

  await expectDrawerCounts(page, { archive: 0 });
});

test('an active filter follows a renamed tag', async ({ page }) => {
  await openView(page, 'code');
  await selectTagMenuItem(page, 'code', 'Rename');
  await submitName(page, 'coding');
  await expectDrawerCounts(page, { coding: 3 });
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Remove filter coding')).toBeVisible();
  await expectView(page, 'All', 3);
});

test('renaming onto an existing name merges the tags, and Undo separates them', async ({
  page,
}) => {
  await selectTagMenuItem(page, 'email', 'Rename');
  await submitName(page, 'Launch');
  await confirmDialog(page, 'Merge');
  await expectDrawerCounts(page, { launch: 4 });

  await undoFromToast(page);
  await expectDrawerCounts(page, { launch: 3, email: 2 });
});

test('Color recolors the tag in the list', async ({ page }) => {
  await selectTagMenuItem(page, 'email', 'Color');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await openView(page, 'All');

  await expect(
    getPromptRow(page, 'Launch email').getByText('email', { exact: true }),
  ).toHaveCSS('color', 'rgb(126, 34, 206)');
});

test('Undo returns a deleted tag to its prompts', async ({ page }) => {
  await selectTagMenuItem(page, 'code', 'Delete');
  await confirmDialog(page, 'Delete');
  await expect(getButton(page, 'code')).toBeHidden();

  await undoFromToast(page);
  await expectDrawerCounts(page, { code: 3 });
});

test('the filter matches all, any or no tags', async ({ page }) => {
  await filterByTags(page, 'All', ['email', 'launch']);
  await expectTitles(page, ['Launch email']);

  await filterByTags(page, 'Any', []);
  await expectView(page, 'All', 4);

  await filterByTags(page, 'No tags', []);
  await expectTitles(page, ['Café menu', '翻译助手']);
});

test('the filter combines with a category and a search', async ({ page }) => {
  await openView(page, 'Work');
  await filterByTags(page, 'All', ['code']);
  await searchFor(page, 'summary');

  await expectTitles(page, ['Pull request review']);
});
