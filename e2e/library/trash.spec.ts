import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getPromptRow,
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
  searchFor,
  selectPrompts,
  undoFromToast,
} from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchWithSampleLibrary(page);
  await openView(page, 'Personal');
  await selectPrompts(page, ['Café menu', '翻译助手']);
  await getBulkButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
  await expectToast(page, 'Moved 2 prompts to Trash');
});

test('Undo brings deleted prompts back', async ({ page }) => {
  await undoFromToast(page);

  await expectView(page, 'Personal', 2);
});

test('a row shows its deletion date and the days left', async ({ page }) => {
  await openView(page, 'Trash');

  await expect(getPromptRow(page, 'Café menu')).toContainText(
    /Deleted \w+ \d+ · 30 days left/,
  );
});

test('a prompt whose category is gone is restored to Uncategorized', async ({
  page,
}) => {
  await openDrawer(page);
  await selectMenuItem(page, 'Personal menu', 'Delete');
  await confirmDialog(page, 'Delete');
  await openView(page, 'Trash');
  await selectPrompts(page, ['Café menu', '翻译助手']);
  await getBulkButton(page, 'Restore').click();

  await expectDrawerCounts(page, { Trash: 0, Uncategorized: 8 });
});

test('a double tap on Restore leaves the next row in Trash', async ({
  page,
}) => {
  await openView(page, 'Trash');
  // With the clock stopped, any two taps are a double tap.
  await page.clock.setFixedTime(Date.now());

  await getButton(getPromptRow(page, 'Café menu'), 'Restore').tap();
  await expectTitles(page, ['翻译助手']);
  await getButton(getPromptRow(page, '翻译助手'), 'Restore').tap();

  await expectDrawerCounts(page, { All: 15, Trash: 1 });
});

test('a double tap on Clear search does not press Empty trash', async ({
  page,
}) => {
  await openView(page, 'Trash');
  await searchFor(page, 'menu');
  await expectView(page, 'Trash', 1);

  await getButton(page, 'Clear search').dblclick();

  await expectView(page, 'Trash', 2);
  await expect(getDialog(page)).toBeHidden();
});

test('Delete forever removes only the selection', async ({ page }) => {
  await openView(page, 'Trash');
  await selectPrompts(page, ['Café menu']);
  await getBulkButton(page, 'Delete forever').click();
  await confirmDialog(page, 'Delete forever');

  await expectTitles(page, ['翻译助手']);
  await expectDrawerCounts(page, { All: 14, Trash: 1 });
});

test('Empty trash deletes nothing until it is confirmed', async ({ page }) => {
  await openView(page, 'Trash');
  await getButton(page, 'Empty trash').click();
  await confirmDialog(page, 'Cancel');
  await expectView(page, 'Trash', 2);

  await getButton(page, 'Empty trash').click();
  await confirmDialog(page, 'Delete forever');
  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('the toast does not cover a dialog', async ({ page }) => {
  await openView(page, 'Trash');

  await getButton(page, 'Empty trash').click();

  await expect(getDialog(page)).toBeVisible();
  // Not retried, because the toast also disappears by itself.
  expect(await page.getByRole('status').isVisible()).toBe(false);
});

test('prompts leave Trash after 30 days', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 31 * 24 * 3_600_000);
  await page.reload();

  await expectDrawerCounts(page, { All: 14, Trash: 0 });
});
