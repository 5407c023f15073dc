import { TEXT_VARIANTS } from '../../src/theme/typography';
import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getPromptRow,
  getSheet,
  getTextbox,
  launchWithSampleLibrary,
  selectMenuItem,
} from '../support/app';
import {
  confirmDialog,
  expectDrawerCounts,
  expectSelectedCount,
  expectTitles,
  getBulkButton,
  getCheckbox,
  longPressRow,
  searchFor,
  selectPrompts,
  undoFromToast,
} from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchWithSampleLibrary(page));

test('a second long press selects the range between', async ({ page }) => {
  await longPressRow(page, 'Explain this regex');
  await longPressRow(page, 'Brand voice check');

  await expectSelectedCount(page, 4);
  await expect(getCheckbox(page, 'Launch email')).not.toBeChecked();
});

test('the selection survives a search, which reports how many are out of view', async ({
  page,
}) => {
  await selectPrompts(page, ['Launch email', 'Brand voice check']);
  await searchFor(page, 'regex');
  await expectTitles(page, ['Explain this regex']);
  await getPromptRow(page, 'Explain this regex').click();

  await expectSelectedCount(page, 3);
  await expect(page.getByText('2 out of view')).toBeVisible();
  await getBulkButton(page, 'Delete').click();
  await expect(getDialog(page)).toContainText('This includes 2 out of view.');
});

test('the count fits on one line on a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 280, height: 568 });
  await selectPrompts(page, ['Launch email']);

  const { height } = await page
    .getByRole('heading', { name: '1 selected' })
    .boundingBox();

  expect(height).toBe(TEXT_VARIANTS.title.lineHeight);
});

test('Back closes the sheet first, then the selection', async ({ page }) => {
  await selectPrompts(page, ['Launch email']);
  await getBulkButton(page, 'Move').click();
  await expect(getSheet(page)).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
  await expectSelectedCount(page, 1);
  await page.keyboard.press('Escape');
  await expectView(page, 'All', 16);
});

test('a tag on some of the selection cycles through all, none and some', async ({
  page,
}) => {
  await selectPrompts(page, ['Launch email', 'Pull request review']);
  await getBulkButton(page, 'Tag').click();
  const checkbox = getCheckbox(getSheet(page), 'code');

  for (const state of ['true', 'false', 'mixed']) {
    await checkbox.click();
    await expect(checkbox).toHaveAttribute('aria-checked', state);
  }
});

test('Undo of tagging gives each prompt its own earlier tags', async ({
  page,
}) => {
  await selectPrompts(page, ['Launch email', 'Pull request review']);
  await getBulkButton(page, 'Tag').click();
  await getCheckbox(getSheet(page), 'code').click();
  await getCheckbox(getSheet(page), 'email').click();
  await getCheckbox(getSheet(page), 'email').click();
  await getButton(page, 'Apply').click();
  await expectDrawerCounts(page, { code: 4, email: 1 });

  await undoFromToast(page);
  await expectDrawerCounts(page, { code: 3, email: 2 });
});

test('Move can create its category', async ({ page }) => {
  await selectPrompts(page, ['Launch email']);
  await getBulkButton(page, 'Move').click();
  await getTextbox(page, 'Filter categories').fill('Archive');
  await getButton(getSheet(page), 'New category').click();
  await confirmDialog(page, 'Create');

  await expectDrawerCounts(page, { Archive: 1, Work: 6 });
});

test('Favorite unfavorites a selection that consists of favorites', async ({
  page,
}) => {
  await selectPrompts(page, ['Launch email', 'Brand voice check']);
  await getBulkButton(page, 'Favorite').click();

  await expectDrawerCounts(page, { Favorites: 1 });
});

test('Duplicate gives the copy a distinct title', async ({ page }) => {
  await selectPrompts(page, ['Launch email']);
  await selectMenuItem(page, 'More', 'Duplicate');

  await expect(getPromptRow(page, 'Launch email copy')).toBeVisible();
});

test('the Library menu steps back through earlier actions', async ({
  page,
}) => {
  await selectPrompts(page, ['Launch email', 'Weekly status update']);
  await getBulkButton(page, 'Move').click();
  await getButton(getSheet(page), 'Research').click();
  await selectPrompts(page, ['Weekly status update']);
  await getBulkButton(page, 'Favorite').click();
  await selectPrompts(page, ['Launch email']);
  await selectMenuItem(page, 'More', 'Duplicate');
  await expectView(page, 'All', 17);

  for (const name of ['duplicate', 'favorite', 'move']) {
    await selectMenuItem(page, 'Library menu', `Undo ${name}`);
    await expectToast(page, `Undid ${name}`);
  }
  await expectDrawerCounts(page, {
    All: 16,
    Favorites: 3,
    Uncategorized: 6,
    Work: 7,
    Research: 1,
  });
});
