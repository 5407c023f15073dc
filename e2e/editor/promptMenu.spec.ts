import {
  expectToast,
  getButton,
  getDialog,
  getPromptRow,
  getSheet,
  getTextbox,
  launchWithSampleLibrary,
  openView,
  readClipboard,
} from '../support/app';
import {
  expectBody,
  getBody,
  getTitle,
  leaveEditor,
  openNewPrompt,
  selectPromptMenuItem,
  setBody,
} from '../support/editor';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchWithSampleLibrary(page);
  await openNewPrompt(page);
});

test('the menu has its ten items', async ({ page }) => {
  await getButton(page, 'Prompt menu').click();
  await expect(page.getByRole('menuitem')).toHaveText([
    'Find/Replace',
    'Improve',
    'History',
    'Use template',
    'Favorite',
    'Category',
    'Tags',
    'Copy',
    'Copy link',
    'Delete',
  ]);
});

test('Favorite adds the prompt to Favorites', async ({ page }) => {
  await getTitle(page).fill('Starred');
  await selectPromptMenuItem(page, 'Favorite');
  await leaveEditor(page);
  await expect(getPromptRow(page, 'Starred').getByRole('switch')).toBeChecked();
});

test('a category chosen before typing applies to the new prompt', async ({
  page,
}) => {
  await selectPromptMenuItem(page, 'Category');
  await getSheet(page).getByText('Personal').click();
  await expect(getButton(page, 'Category: Personal')).toBeVisible();

  await getTitle(page).fill('Filed');
  await leaveEditor(page);
  await expect(getPromptRow(page, 'Filed')).toContainText('Personal');
});

test('a tag created before typing applies to the new prompt', async ({
  page,
}) => {
  await getButton(page, 'Add tag').click();
  await getTextbox(page, 'Find or create tag').pressSequentially('poetry\n');
  await getButton(page, 'Apply').click();
  await expect(getButton(page, 'Tags: poetry')).toBeVisible();

  await getTitle(page).fill('Tagged');
  await leaveEditor(page);
  await expect(getPromptRow(page, 'Tagged')).toContainText('poetry');
});

test('Copy includes text that is not saved yet', async ({ page }) => {
  await setBody(page, 'just typed');
  await selectPromptMenuItem(page, 'Copy');
  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe('just typed');
});

test('a prompt in Trash is read-only until it is restored', async ({
  page,
}) => {
  await getTitle(page).fill('Deleted');
  await setBody(page, 'text');
  await selectPromptMenuItem(page, 'Delete');
  await getButton(getDialog(page), 'Delete').click();
  await openView(page, 'Trash');
  await getPromptRow(page, 'Deleted').click();

  await expectBody(page, 'text');
  await expect(getTitle(page)).not.toBeEditable();
  await expect(getBody(page)).toHaveAttribute('contenteditable', 'false');

  await getButton(page, 'Restore').click();
  await expect(getBody(page)).toHaveAttribute('contenteditable', 'true');
  await expect(getTitle(page)).toBeEditable();
});
