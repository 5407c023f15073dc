import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getSheet,
  launchWithSampleLibrary,
  openDrawer,
  openView,
} from '../support/app';
import {
  buildNumberedPrompts,
  getBulkButton,
  getCheckbox,
  searchFor,
  selectPrompts,
} from '../support/library';
import { expect, test } from '../support/test';
import { importPrompts } from '../support/transfer';

test.beforeEach(({ page }) => launchWithSampleLibrary(page));

/** Presses Tab until the control has focus, then Enter. */
async function activateByKeyboard(page, control) {
  await control.waitFor();
  while (!(await control.evaluate(element => element.matches(':focus')))) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
}

test('the list, search results and the empty state pass axe', async ({
  page,
}) => {
  await expectAccessible(page);
  await searchFor(page, 'summary');
  await expectView(page, 'All', 3);
  await expectAccessible(page);
  await openView(page, 'Trash');
  await expectView(page, 'Trash', 0);
  await expectAccessible(page);
});

test('the drawer and a dialog pass axe', async ({ page }) => {
  const drawer = await openDrawer(page);
  await expectAccessible(page);
  await getButton(drawer, 'New category').click();
  await expect(getDialog(page)).toBeVisible();
  await expectAccessible(page);
});

test('the selection and its sheets pass axe', async ({ page }) => {
  await selectPrompts(page, ['Launch email', 'Weekly status update']);
  await expectAccessible(page);

  for (const name of ['Move', 'Tag', 'Filter by tag']) {
    await getButton(page, name).click();
    await expect(getSheet(page)).toBeInViewport();
    await expectAccessible(page);
    await getButton(getSheet(page), 'Close').click();
  }
});

test('a prompt can be selected and moved by keyboard alone', async ({
  page,
}) => {
  await activateByKeyboard(page, getButton(page, 'Library menu'));
  await activateByKeyboard(
    page,
    page.getByRole('menuitem', { name: 'Select' }),
  );
  await activateByKeyboard(page, getCheckbox(page, 'Launch email'));
  await activateByKeyboard(page, getBulkButton(page, 'Move'));
  await activateByKeyboard(page, getButton(getSheet(page), 'Research'));

  await expectToast(page, 'Moved 1 prompt to Research');
});

test('Space toggles the focused row', async ({ page }) => {
  await selectPrompts(page, []);

  await getCheckbox(page, 'Launch email').press('Space');

  await expect(getCheckbox(page, 'Launch email')).toBeChecked();
});

test('Tab follows the order on screen through recycled rows', async ({
  page,
}) => {
  const prompts = buildNumberedPrompts(40);
  await importPrompts(page, prompts);
  await searchFor(page, '"body "');
  await expectView(page, 'All', prompts.length);
  await selectPrompts(page, ['Prompt 1']);

  for (const { title } of prompts.slice(1)) {
    await expect(getCheckbox(page, title)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(getCheckbox(page, title)).toBeFocused();
  }
});
