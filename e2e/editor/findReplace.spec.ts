import { expectAccessible } from '../support/accessibility';
import { getButton, getSheet, getTextbox, launchApp } from '../support/app';
import {
  createPrompt,
  expectBody,
  getBody,
  selectPromptMenuItem,
} from '../support/editor';
import { expectAbove } from '../support/geometry';
import { expect, test } from '../support/test';

async function findInNewPrompt(page, body, query) {
  await launchApp(page);
  await createPrompt(page, { body });
  await selectPromptMenuItem(page, 'Find/Replace');
  await getTextbox(page, 'Find').fill(query);
}

function getMatches(page) {
  return getBody(page).locator('.search-match');
}

async function expectPosition(page, text) {
  await expect(getSheet(page).getByText(text, { exact: true })).toBeVisible();
}

test('matches are highlighted as the query is typed', async ({ page }) => {
  await findInNewPrompt(page, 'cat car cow', 'c');
  await expect(getMatches(page)).toHaveCount(3);
  await page.keyboard.type('a');
  await expect(getMatches(page)).toHaveText(['ca', 'ca']);
  await page.keyboard.type('x');
  await expectPosition(page, 'No matches');
});

test('Next and Previous wrap around', async ({ page }) => {
  await findInNewPrompt(page, 'a a a', 'a');
  await expectPosition(page, '1 of 3');
  await getButton(page, 'Previous match').click();
  await expectPosition(page, '3 of 3');
  await getButton(page, 'Next match').click();
  await getButton(page, 'Next match').click();
  await expectPosition(page, '2 of 3');
});

test('Match case narrows the matches', async ({ page }) => {
  await findInNewPrompt(page, 'Cat cat CAT', 'Cat');
  await expect(getMatches(page)).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Match case' }).check();
  await expect(getMatches(page)).toHaveText(['Cat']);
});

test('Replace changes the current match and moves to the next', async ({
  page,
}) => {
  await findInNewPrompt(page, 'cat cat cat', 'cat');
  await getTextbox(page, 'Replace with').fill('bobcat');
  await getButton(page, 'Replace').click();
  await getButton(page, 'Replace').click();
  await expectBody(page, 'bobcat bobcat cat');
});

test('both strings are literal', async ({ page }) => {
  await findInNewPrompt(page, 'a.* abc a.*', '.*');
  await getTextbox(page, 'Replace with').fill('$& \\n');
  await getButton(page, 'Replace all').click();
  await expectBody(page, 'a$& \\n abc a$& \\n');
});

test('Replace all is one undo step', async ({ page }) => {
  await findInNewPrompt(page, 'a\na\na', 'a');
  await getTextbox(page, 'Replace with').fill('b');
  await getButton(page, 'Replace all').click();
  await expectBody(page, 'b\nb\nb');
  await getButton(page, 'Close').click();
  await getButton(page, 'Undo').click();
  await expectBody(page, 'a\na\na');
});

test('Replace all reports its count in a toast above the sheet', async ({
  page,
}) => {
  await findInNewPrompt(page, 'a a', 'a');
  await getButton(page, 'Replace all').click();
  await expectAbove(page.getByText('Replaced 2 occurrences'), getSheet(page));
});

test('Replace is disabled without a match', async ({ page }) => {
  await findInNewPrompt(page, 'a', 'b');
  await expect(getButton(page, 'Replace')).toBeDisabled();
  await expect(getButton(page, 'Replace all')).toBeDisabled();
});

test('the current match stays visible above the sheet', async ({ page }) => {
  await findInNewPrompt(
    page,
    `needle${'\nline'.repeat(300)}\nneedle`,
    'needle',
  );
  const currentMatch = getBody(page).locator('.search-match-current');
  await expect(currentMatch).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Next match').click();
  await expectPosition(page, '2 of 2');

  await expect(currentMatch).toBeInViewport({ ratio: 1 });
  await expectAbove(currentMatch, getSheet(page));
});

test('closing the sheet removes the highlights and selects the current match', async ({
  page,
}) => {
  await findInNewPrompt(page, 'one two three', 'two');
  await expect(getMatches(page)).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(getMatches(page)).toHaveCount(0);
  await page.keyboard.type('2');
  await expectBody(page, 'one 2 three');
});

test('the keyboard shortcut opens the sheet with Find focused', async ({
  page,
}) => {
  await launchApp(page);
  await createPrompt(page, { body: 'text' });
  await page.keyboard.press('ControlOrMeta+f');
  await expect(getTextbox(page, 'Find')).toBeFocused();
});

test('the sheet is accessible', async ({ page }) => {
  await findInNewPrompt(page, '# a {{a}}', 'a');
  await expectPosition(page, '1 of 2');
  await expectAccessible(page);
});
