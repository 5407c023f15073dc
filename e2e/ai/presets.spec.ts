import { expectAccessible } from '../support/accessibility';
import {
  getButton,
  getDialog,
  getTextbox,
  launchApp,
  openSettings,
  selectMenuItem,
} from '../support/app';
import { expect, test } from '../support/test';

async function fillNewPreset(page, name, text) {
  await getButton(page, 'New preset').click();
  await getTextbox(page, 'Name').fill(name);
  await getTextbox(page, 'Instruction').fill(text);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openSettings(page, 'AI');
});

test('a double tap on Save creates one preset', async ({ page }) => {
  await fillNewPreset(page, '更正式 🙂', 'Use a formal tone.');
  await getButton(page, 'Save').dblclick();
  await expect(page.getByText('更正式 🙂')).toHaveCount(1);

  await page.reload();
  await openSettings(page, 'AI');
  await getButton(page, '更正式 🙂').click();
  await expect(getTextbox(page, 'Instruction')).toHaveValue(
    'Use a formal tone.',
  );
});

test('the list shows a preset’s new name after Save', async ({ page }) => {
  await getButton(page, 'Shorter').click();
  await getTextbox(page, 'Name').fill('Tighter');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Tighter')).toBeVisible();
  await expect(getButton(page, 'Shorter')).toBeHidden();
});

test('each empty field has its own error', async ({ page }) => {
  await getButton(page, 'New preset').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter a name.',
    'Enter an instruction.',
  ]);
  await expectAccessible(page);
});

test('text over the limit is counted and kept, but not saved', async ({
  page,
}) => {
  await fillNewPreset(page, 'Long', 'a'.repeat(2_001));
  await getButton(page, 'Save').click();
  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('at most 2,000');

  await getTextbox(page, 'Instruction').fill('a'.repeat(2_000));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Long')).toBeVisible();
});

test('leaving with unsaved text asks first', async ({ page }) => {
  await fillNewPreset(page, 'Formal', 'Use a formal tone.');
  await getButton(page, 'Back').click();
  await getButton(getDialog(page), 'Cancel').click();
  await expect(getTextbox(page, 'Name')).toHaveValue('Formal');

  await getButton(page, 'Back').click();
  await getButton(getDialog(page), 'Discard').click();
  await expect(getButton(page, 'New preset')).toBeVisible();
  await expect(getButton(page, 'Formal')).toBeHidden();
});

test('Duplicate opens a copy and keeps the original', async ({ page }) => {
  await getButton(page, 'Clearer').click();
  await selectMenuItem(page, 'Preset menu', 'Duplicate');
  await expect(getTextbox(page, 'Name')).toHaveValue('Clearer copy');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Clearer' })).toHaveCount(2);
});

test('Undo brings back a deleted preset', async ({ page }) => {
  await getButton(page, 'Structured').click();
  await selectMenuItem(page, 'Preset menu', 'Delete');
  await getButton(getDialog(page), 'Delete').click();
  await expect(getButton(page, 'New preset')).toBeVisible();
  await expect(getButton(page, 'Structured')).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Structured')).toBeVisible();
});
