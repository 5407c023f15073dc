import { installLibraryFile } from '../../dev/installLibraryFile';
import { openNodeConnection } from '../../dev/nodeLibrary';
import {
  expectToast,
  expectView,
  getButton,
  getSheet,
  launchApp,
  launchWithSampleLibrary,
  selectMenuItem,
} from '../support/app';
import {
  buildNumberedPrompts,
  expectDrawerCounts,
  expectSelectedCount,
  getBulkButton,
  selectPrompts,
} from '../support/library';
import { expect, test } from '../support/test';
import { importPrompts } from '../support/transfer';

test('a double tap on a Move target moves once and opens nothing beneath the sheet', async ({
  page,
}) => {
  await launchWithSampleLibrary(page);
  await selectPrompts(page, ['Weekly status update']);
  await getBulkButton(page, 'Move').click();
  await getButton(getSheet(page), 'Work').dblclick();

  await expectToast(page, 'Moved 1 prompt to Work');
  await expectView(page, 'All', 16);
});

test('a double tap on Favorite does not also unfavorite', async ({ page }) => {
  await launchWithSampleLibrary(page);
  await selectPrompts(page, ['Weekly status update']);
  await getBulkButton(page, 'Favorite').dblclick();

  await expectDrawerCounts(page, { Favorites: 4 });
});

test('a reload during a bulk action leaves it complete or not begun', async ({
  page,
}) => {
  await launchApp(page);
  await importPrompts(page, buildNumberedPrompts(2000));
  await selectPrompts(page, []);
  await getButton(page, 'Select all').click();
  await expectSelectedCount(page, '2,000');
  await selectMenuItem(page, 'More', 'Duplicate');

  await page.reload();

  await expect(
    page.getByRole('heading', { name: /^All [24],000$/ }),
  ).toBeVisible();
});

test('a second tab waits until the first has closed', async ({
  page,
  context,
}) => {
  await launchWithSampleLibrary(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();

  await page.close();

  await expectView(secondTab, 'All', 16);
});

test('a library from a newer version shows an error and is not replaced', async ({
  page,
  baseURL,
}, testInfo) => {
  const libraryPath = testInfo.outputPath('newer.db');
  const connection = openNodeConnection(libraryPath);
  await connection.execute('PRAGMA user_version = 999', []);
  await connection.close();
  await installLibraryFile(page, baseURL, libraryPath);
  const message = page.getByText('saved by a newer version of Cuefolio');

  await page.goto('/');
  await expect(message).toBeVisible();
  await page.reload();
  await expect(message).toBeVisible();
});
