import {
  expectToast,
  getButton,
  getDrawer,
  getPromptRow,
  getSheet,
  launchWithSampleLibrary,
  openDrawer,
  openView,
  readClipboard,
  selectMenuItem,
} from '../support/app';
import { getTitle } from '../support/editor';
import {
  confirmDialog,
  expectDrawerCounts,
  expectTitles,
  swipeRow,
  undoFromToast,
} from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchWithSampleLibrary(page));

async function sortBy(page, ...optionNames) {
  await selectMenuItem(page, 'Library menu', 'Sort');
  for (const name of optionNames) {
    await page.getByRole('radio', { name }).click();
  }
  await getButton(getSheet(page), 'Close').click();
}

test('a row shows its marks, category, three tags and the number of others', async ({
  page,
}) => {
  const row = getPromptRow(page, 'Landing page hero');

  await expect(row).toContainText(/Marketing\s*launch\s*review\s*seo\s*\+1/);
  await expect(row.getByLabel('Template')).toBeVisible();
  await expect(row.getByLabel('AI Improved')).toBeVisible();
});

test('each sort works in both directions', async ({ page }) => {
  const newestFirst = [
    'Launch email',
    'Brand voice check',
    'Pull request review',
  ];
  const alphabetical = [...newestFirst].sort();
  await openView(page, 'Favorites');

  for (const [field, titles, reversal] of [
    ['Title', alphabetical, 'Z to A'],
    ['Created', newestFirst, 'Oldest first'],
    ['Updated', newestFirst, 'Oldest first'],
  ]) {
    await sortBy(page, field);
    await expectTitles(page, titles);
    await sortBy(page, reversal);
    await expectTitles(page, [...titles].reverse());
  }
});

test('the view, the sort and the expanded branches survive a relaunch', async ({
  page,
}) => {
  await getButton(await openDrawer(page), 'Expand Work').click();
  await openView(page, 'Engineering');
  await sortBy(page, 'Title');

  await page.reload();

  await expectTitles(page, ['C++ crash triage', 'Pull request review']);
  await expectDrawerCounts(page, { Marketing: 4 });
});

test('one tap copies a prompt', async ({ page }) => {
  await getButton(getPromptRow(page, 'Weekly status update'), 'Copy').tap();

  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe(
    'Turn my notes into three lists: done, blocked and next.',
  );
});

test('the star adds a prompt to Favorites', async ({ page }) => {
  await getPromptRow(page, 'Weekly status update').getByLabel('Favorite').tap();

  await expectDrawerCounts(page, { Favorites: 4 });
});

test('a double tap on a star in Favorites leaves the next row a favorite', async ({
  page,
}) => {
  await openView(page, 'Favorites');
  // With the clock stopped, any two taps are a double tap.
  await page.clock.setFixedTime(Date.now());

  await getPromptRow(page, 'Launch email').getByLabel('Favorite').tap();
  await expectTitles(page, ['Brand voice check', 'Pull request review']);
  await getPromptRow(page, 'Brand voice check').getByLabel('Favorite').tap();

  await expectDrawerCounts(page, { Favorites: 2 });
});

test('Undo brings back a row that its star removed from Favorites', async ({
  page,
}) => {
  await openView(page, 'Favorites');
  await getPromptRow(page, 'Launch email').getByLabel('Favorite').tap();
  await undoFromToast(page);

  await expectDrawerCounts(page, { Favorites: 3 });
});

test('a subcategory opened from its chip is visible in the drawer', async ({
  page,
}) => {
  await openView(page, 'Work');
  await getButton(page, 'Marketing').tap();

  await expectDrawerCounts(page, { Marketing: 4 });
});

test('swiping right favorites', async ({ page }) => {
  await swipeRow(page, 'Weekly status update', 160);

  await expectDrawerCounts(page, { Favorites: 4 });
});

test('swiping left deletes', async ({ page }) => {
  await swipeRow(page, 'Weekly status update', -160);
  await confirmDialog(page, 'Delete');

  await expectDrawerCounts(page, { All: 15, Uncategorized: 5, Trash: 1 });
});

test('a wide screen shows the drawer, the list and the editor side by side', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await getPromptRow(page, 'Launch email').click();

  await expect(getTitle(page)).toHaveValue('Launch email');
  await expect(getPromptRow(page, 'Launch email')).toBeInViewport();
  await expect(getDrawer(page)).toBeInViewport();
});
