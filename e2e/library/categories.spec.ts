import {
  expectView,
  getButton,
  getDialog,
  getDrawer,
  getSheet,
  getTextbox,
  launchWithSampleLibrary,
  openDrawer,
  openView,
  selectMenuItem,
} from '../support/app';
import { createPrompt, leaveEditor } from '../support/editor';
import {
  confirmDialog,
  expectDrawerCounts,
  expectTitles,
  getCheckbox,
  submitName,
  undoFromToast,
} from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchWithSampleLibrary(page);
  await openDrawer(page);
});

async function addChild(page, parentName, name) {
  await selectMenuItem(page, `${parentName} menu`, 'Add child');
  await submitName(page, name);
}

async function readTop(page, name) {
  return (await getButton(getDrawer(page), name).boundingBox()).y;
}

test('a blank, over-long or duplicate name gets a message at the field', async ({
  page,
}) => {
  await getButton(page, 'New category').click();

  for (const [name, message] of [
    [' ', 'Enter a name.'],
    ['x'.repeat(81), '80 characters'],
    ['WORK', 'already a category named “Work”'],
  ]) {
    await submitName(page, name);
    await expect(getDialog(page).getByRole('alert')).toContainText(message);
  }
});

test('a new category can be renamed', async ({ page }) => {
  await getButton(page, 'New category').click();
  await submitName(page, 'Drafts');
  await selectMenuItem(page, 'Drafts menu', 'Rename');
  await submitName(page, 'Ideas');

  await expectDrawerCounts(page, { Ideas: 0 });
});

test('a sixth level is refused', async ({ page }) => {
  await addChild(page, 'Personal', 'Two');
  await addChild(page, 'Two', 'Three');
  await addChild(page, 'Three', 'Four');
  await addChild(page, 'Four', 'Five');
  await selectMenuItem(page, 'Five menu', 'Add child');

  await expect(page.getByRole('alert')).toContainText('at most 5 levels');
});

test('the picker disables descendants and parents that are too deep, and says why', async ({
  page,
}) => {
  await addChild(page, 'Personal', 'Two');
  await addChild(page, 'Two', 'Three');
  await selectMenuItem(page, 'Work menu', 'Move');

  for (const [name, reason] of [
    ['Emails', 'cannot go inside itself'],
    ['Three', 'at most 5 levels'],
  ]) {
    await getTextbox(page, 'Filter categories').fill(name);
    await expect(getButton(getSheet(page), name)).toBeDisabled();
    await expect(getButton(getSheet(page), name)).toContainText(reason);
  }
});

test('a moved category takes its prompts along', async ({ page }) => {
  await selectMenuItem(page, 'Research menu', 'Move');
  await getButton(getSheet(page), 'Personal').click();

  await expectDrawerCounts(page, { Personal: 3, Research: 1 });
});

test('Move up reorders siblings', async ({ page }) => {
  const firstRowTop = await readTop(page, 'Work');
  await selectMenuItem(page, 'Research menu', 'Move up');

  await expect.poll(() => readTop(page, 'Research')).toBe(firstRowTop);
});

test('deleting says what will happen, and Undo reverses it', async ({
  page,
}) => {
  await selectMenuItem(page, 'Work menu', 'Delete');
  await expect(getDialog(page)).toContainText(
    '1 prompt will move to Uncategorized. 2 subcategories will move up one level.',
  );
  await confirmDialog(page, 'Delete');
  await expectDrawerCounts(page, {
    Uncategorized: 7,
    Marketing: 4,
    Engineering: 2,
  });

  await undoFromToast(page);
  await expectDrawerCounts(page, { Uncategorized: 6, Work: 7 });
});

test('deleting the open category shows All', async ({ page }) => {
  await openView(page, 'Personal');
  await openDrawer(page);
  await selectMenuItem(page, 'Personal menu', 'Delete');
  await confirmDialog(page, 'Delete');
  await page.keyboard.press('Escape');

  await expectView(page, 'All', 16);
});

test('chips narrow a category to its own level or to a child', async ({
  page,
}) => {
  await openView(page, 'Work');
  await getCheckbox(page, 'Only this level').click();
  await expectTitles(page, ['Meeting summary']);

  await getButton(page, 'Marketing').click();
  await expectView(page, 'Marketing', 4);
  await getButton(page, 'Up to Work').click();
  await expectView(page, 'Work', 7);
});

test('a prompt created inside a category belongs to it', async ({ page }) => {
  await openView(page, 'Personal');
  await createPrompt(page, {
    title: 'Packing list',
    body: 'List what to pack.',
  });
  await leaveEditor(page);

  await expectView(page, 'Personal', 3);
});
