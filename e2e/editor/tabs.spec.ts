import { getButton, getDialog, getPromptRow, launchApp } from '../support/app';
import {
  createPrompt,
  expectBody,
  getBody,
  getTab,
  getTabs,
  getTitle,
  leaveEditor,
  selectPromptMenuItem,
} from '../support/editor';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createPrompt(page, { title: 'First', body: 'one ' });
  await page.keyboard.press('ArrowLeft');
  await leaveEditor(page);
  await createPrompt(page, { title: 'Second', body: 'two' });
});

test('a tab displays its own prompt', async ({ page }) => {
  await getTab(page, 'First').click();
  await expect(getTitle(page)).toHaveValue('First');
  await expectBody(page, 'one ');
});

test('a tab keeps its caret, also across a visit to the library', async ({
  page,
}) => {
  await getTab(page, 'First').click();
  await getButton(page, 'Variable').click();
  await expectBody(page, 'one{{}} ');
});

test('a tab keeps its own undo history, also across a visit to the library', async ({
  page,
}) => {
  await getTab(page, 'First').click();
  await getButton(page, 'Undo').click();
  await expectBody(page, '');

  await getTab(page, 'Second').click();
  await expectBody(page, 'two');
  await expect(getButton(page, 'Redo')).toBeDisabled();
});

test('text typed between quick switches is saved in the prompt that was displayed', async ({
  page,
}) => {
  for (let round = 0; round < 5; round += 1) {
    for (const [title, start, key] of [
      ['First', 'one', 'a'],
      ['Second', 'two', 'b'],
    ]) {
      await getTab(page, title).click();
      await getBody(page).filter({ hasText: start }).click();
      await page.keyboard.press(key);
    }
  }
  await leaveEditor(page);
  await expect(page.getByText('one aaaaa', { exact: true })).toBeVisible();
  await expect(page.getByText('twobbbbb', { exact: true })).toBeVisible();
});

test('closing the active tab displays another', async ({ page }) => {
  await getButton(page, 'Close tab').last().click();
  await expect(getTabs(page)).toHaveText(['First']);
  await expectBody(page, 'one ');
});

test('closing the last tab returns to the library', async ({ page }) => {
  await getButton(page, 'Close tab').first().click();
  await expect(getTabs(page)).toHaveText(['Second']);
  await getButton(page, 'Close tab').click();
  await expect(getPromptRow(page, 'Second')).toBeVisible();
});

test('the tabs and the active one are restored on relaunch', async ({
  page,
}) => {
  await getTab(page, 'First').click();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.reload();
  await expect(getTabs(page)).toHaveText(['First', 'Second']);
  await expectBody(page, 'one ');
});

test('deleting a prompt closes its tab', async ({ page }) => {
  await selectPromptMenuItem(page, 'Delete');
  await getButton(getDialog(page), 'Delete').click();
  await getPromptRow(page, 'First').click();
  await expect(getTabs(page)).toHaveText(['First']);
});
