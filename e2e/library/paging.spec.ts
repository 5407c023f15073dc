import { getButton, getPromptRow, getTextbox, launchApp } from '../support/app';
import { leaveEditor, saveBody } from '../support/editor';
import {
  buildNumberedPrompts,
  expectDrawerCounts,
  expectSelectedCount,
  getBulkButton,
  scrollListTo,
  searchFor,
  selectPrompts,
} from '../support/library';
import { expect, test } from '../support/test';
import { importPrompts } from '../support/transfer';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importPrompts(page, buildNumberedPrompts(300));
});

test('the scroll position survives an edit beyond the first page', async ({
  page,
}) => {
  await scrollListTo(page, 'Prompt 40');
  await getPromptRow(page, 'Prompt 40').click();
  await saveBody(page, 'Edited');
  await leaveEditor(page);

  // The edited prompt has moved to the top, so its predecessor takes its position.
  await expect(getPromptRow(page, 'Prompt 40')).toBeHidden();
  await expect(getPromptRow(page, 'Prompt 39')).toBeInViewport();
});

test('typing in a scrolled list shows the results from their start', async ({
  page,
}) => {
  await scrollListTo(page, 'Prompt 20');
  await getTextbox(page, 'Search').pressSequentially('prompt 2', { delay: 50 });

  await expect(getTextbox(page, 'Search')).toHaveValue('prompt 2');
  await expect(getPromptRow(page, 'Prompt 2')).toBeInViewport();
});

test('Select all includes the matches that are not loaded', async ({
  page,
}) => {
  await searchFor(page, '"prompt 1"');
  await selectPrompts(page, []);
  await getButton(page, 'Select all').click();
  await expectSelectedCount(page, 111);
  await getBulkButton(page, 'Favorite').click();

  await expectDrawerCounts(page, { Favorites: 111 });
});
