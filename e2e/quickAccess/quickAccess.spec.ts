import samplePrompts from '../../dev/samplePrompts.json';
import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  getButton,
  getPromptRow,
  getSheet,
  getTextbox,
  launchApp,
  launchWithSampleLibrary,
  readClipboard,
} from '../support/app';
import { expect, test } from '../support/test';

async function openQuickAccess(page) {
  await getButton(page, 'Quick access').click();
  return getSheet(page);
}

test('lists the favorites, then the most recently copied prompts', async ({
  page,
}) => {
  await launchWithSampleLibrary(page);
  await getButton(getPromptRow(page, 'Explain this regex'), 'Copy').click();
  await expectToast(page, 'Copied');
  await getButton(getPromptRow(page, 'Weekly status update'), 'Copy').click();

  await expect(await openQuickAccess(page)).toMatchAriaSnapshot(`
    - heading "Favorites"
    - button "Copy Brand voice check"
    - button "Copy Launch email"
    - button "Copy Pull request review"
    - heading "Recent"
    - button "Copy Weekly status update"
    - button "Copy Explain this regex"
  `);
});

test('copies with one tap', async ({ page }) => {
  const { title, body } = samplePrompts.find(prompt => prompt.favorite);
  await launchWithSampleLibrary(page);

  await getButton(await openQuickAccess(page), `Copy ${title}`).click();

  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe(body);
});

test('offers Fill in after copying a template', async ({ page }) => {
  await launchWithSampleLibrary(page);
  await getButton(await openQuickAccess(page), 'Copy Launch email').click();

  await getButton(page, 'Fill in').click();

  await expect(getTextbox(page, 'product')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});

test('explains an empty list', async ({ page }) => {
  await launchApp(page);

  await expect(await openQuickAccess(page)).toContainText(
    'Prompts you star or copy appear here',
  );
});

test('is accessible', async ({ page }) => {
  await launchWithSampleLibrary(page);
  await expect(await openQuickAccess(page)).toContainText('Launch email');

  await expectAccessible(page);
});
