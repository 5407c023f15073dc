import { range } from 'es-toolkit';
import { expectAccessible } from '../support/accessibility';
import { getButton, getSheet, launchApp } from '../support/app';
import { createPrompt, getTitle, saveBody } from '../support/editor';
import {
  getVersionRows,
  openHistory,
  readRowsInDisplayOrder,
  restoreVersion,
} from '../support/history';
import { expect, test } from '../support/test';

function getDiffLines(page) {
  return page.getByRole('group', { name: 'Differences' }).getByRole('group');
}

async function expectDiffLines(page, expected) {
  await expect
    .poll(() => readRowsInDisplayOrder(getDiffLines(page)))
    .toEqual(expected);
}

test.beforeEach(({ page }) => launchApp(page));

test('a version opens its line diff against the current text', async ({
  page,
}) => {
  await createPrompt(page, { body: 'Same\nOld' });
  await saveBody(page, 'Same\nNew');
  await openHistory(page);
  await expect(getVersionRows(page).first()).toContainText(
    /\d:\d\d [AP]M.*Edit · Browser.*Current/,
  );
  await expectAccessible(page);

  await getVersionRows(page).nth(1).click();
  await expectDiffLines(page, ['Same', 'Removed: Old', 'Added: New']);
  await expect(getSheet(page)).toContainText('−Old+New');
  await expectAccessible(page);
});

test('the current version cannot be restored', async ({ page }) => {
  await createPrompt(page, { body: 'Only text' });
  await openHistory(page);
  await getVersionRows(page).first().click();
  await expect(getSheet(page)).toContainText('Same as the current text');
  await expect(getButton(page, 'Restore')).toBeDisabled();
});

test('a title change is displayed and restored', async ({ page }) => {
  await createPrompt(page, { title: 'Old title', body: 'Text' });
  await getTitle(page).fill('New title');
  await openHistory(page);
  await getVersionRows(page).nth(1).click();
  await expectDiffLines(page, [
    'Removed: Old title',
    'Added: New title',
    'Text',
  ]);
  await getButton(page, 'Close').click();

  await restoreVersion(page, 1);
  await getButton(page, 'Back').click();
  await expect(getTitle(page)).toHaveValue('Old title');
});

test('a long diff opens at its change, and is virtualized when expanded', async ({
  page,
}) => {
  const body = range(10_000)
    .map(index => `Line ${index}`)
    .join('\n');
  await createPrompt(page, { body });
  await saveBody(page, body.replace('Line 9000', 'Changed'));
  await openHistory(page);
  await getVersionRows(page).nth(1).click();
  await expect(page.getByLabel('Added: Changed')).toBeInViewport();

  await getButton(page, 'Show 8,997 unchanged lines').click();
  await expect(page.getByLabel('Line 0', { exact: true })).toBeInViewport();
  expect(await getDiffLines(page).count()).toBeLessThan(100);
});

test('a long unbroken line wraps in the diff', async ({ page }) => {
  const line = 'x'.repeat(150);
  await createPrompt(page, { body: line });
  await openHistory(page);
  await getVersionRows(page).click();
  await expect(getSheet(page).getByText(line)).toBeInViewport({ ratio: 1 });
});
