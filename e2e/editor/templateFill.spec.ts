import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  getButton,
  getSheet,
  getTextbox,
  launchApp,
  readClipboard,
} from '../support/app';
import {
  createPrompt,
  leaveEditor,
  selectPromptMenuItem,
} from '../support/editor';
import { expect, test } from '../support/test';

async function openTemplate(page, body) {
  await launchApp(page);
  await createPrompt(page, { title: 'Mail', body });
  await selectPromptMenuItem(page, 'Use template');
  await expect(getPreview(page)).toBeVisible();
}

function getPreview(page) {
  return page.getByRole('region', { name: 'Preview' });
}

test('the inputs follow the order of first appearance', async ({ page }) => {
  await openTemplate(page, '{{ z }} {{__proto__}} {{z}} {{constructor}}');
  const labels = await page
    .getByRole('textbox')
    .evaluateAll(inputs => inputs.map(input => input.ariaLabel));
  expect(labels).toEqual(['z', '__proto__', 'constructor']);
});

test('the preview follows the typed value', async ({ page }) => {
  await openTemplate(page, 'Hi {{name}}, {{name}}!');
  await getTextbox(page, 'name').pressSequentially('Ada');
  await expect(getPreview(page)).toHaveText('Hi Ada, Ada!');
});

test('a multi-line value is copied as typed', async ({ page }) => {
  await openTemplate(page, '{{a}}|{{b}}');
  await getTextbox(page, 'a').pressSequentially('$$5 $&\n{{b}}');
  await getTextbox(page, 'b').fill('B');
  await getButton(page, 'Copy').click();
  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe('$$5 $&\n{{b}}|B');
});

test('a blank value keeps its placeholder, with a warning', async ({
  page,
}) => {
  await openTemplate(page, '{{who}} {{tone}}');
  await getTextbox(page, 'who').fill('Ada');
  await expect(page.getByText(/^Blank/)).toHaveText([
    'Blank, so {{tone}} stays in the copied text.',
  ]);
  await getButton(page, 'Copy').click();
  await expectToast(page, 'Copied with 1 blank variable');
  expect(await readClipboard(page)).toBe('Ada {{tone}}');
});

test('braces that are not a variable are explained', async ({ page }) => {
  await openTemplate(page, 'Hi {{first name}}');
  await expect(
    page.getByText('{{first name}} stays as written.'),
  ).toBeVisible();
});

test('Copy records the use', async ({ page }) => {
  await openTemplate(page, 'Hi {{name}}');
  await getButton(page, 'Copy').click();
  await getButton(page, 'Back').click();
  await leaveEditor(page);
  await getButton(page, 'Quick access').click();
  await expect(getSheet(page).getByText('Mail')).toBeVisible();
});

test('values are kept after Back, until they are cleared', async ({ page }) => {
  await openTemplate(page, 'Hi {{name}}');
  await getTextbox(page, 'name').fill('Ada');
  await getButton(page, 'Back').click();
  await selectPromptMenuItem(page, 'Use template');
  await expect(getTextbox(page, 'name')).toHaveValue('Ada');
  await getButton(page, 'Clear values').click();
  await expect(getTextbox(page, 'name')).toHaveValue('');
});

test('Undo brings back the cleared values', async ({ page }) => {
  await openTemplate(page, 'Hi {{name}}');
  await getTextbox(page, 'name').fill('Ada');
  await getButton(page, 'Clear values').click();
  await getButton(page.getByRole('status'), 'Undo').click();
  await expect(getTextbox(page, 'name')).toHaveValue('Ada');
});

test('a long template is copied whole, although its preview is paged', async ({
  page,
}) => {
  await openTemplate(page, 'Line for {{name}}\n'.repeat(5_000));
  await getTextbox(page, 'name').fill('Ada');
  await expect(getButton(page, 'Show more')).toBeVisible();
  await getButton(page, 'Copy').click();
  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe('Line for Ada\n'.repeat(5_000));
});

test('the screen is accessible', async ({ page }) => {
  await openTemplate(page, '{{who}} {{tone}} {{a b}}');
  await getTextbox(page, 'who').fill('Ada');
  await expectAccessible(page);
});
