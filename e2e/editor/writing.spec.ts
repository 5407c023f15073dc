import { getButton, launchApp } from '../support/app';
import {
  expectBody,
  getBody,
  getEditorFrame,
  getTitle,
  openNewPrompt,
  readBody,
  setBody,
} from '../support/editor';
import { expect, test } from '../support/test';

const FORMATS = [
  { button: 'Heading', shortcut: 'Alt+1', expected: '# word' },
  { button: 'Bold', shortcut: 'b', expected: '**word**' },
  { button: 'Italic', shortcut: 'i', expected: '*word*' },
  { button: 'Code', shortcut: 'e', expected: '`word`' },
  { button: 'Link', shortcut: 'k', expected: '[word](url)' },
  { button: 'List', shortcut: 'Shift+Digit8', expected: '- word' },
  { button: 'Variable', shortcut: 'Alt+v', expected: '{{word}}' },
];

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openNewPrompt(page);
});

test('a new prompt starts in the title, and Enter moves to the body', async ({
  page,
}) => {
  await expect(getTitle(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getBody(page)).toBeFocused();
});

test('a long title wraps, so that all of it is visible', async ({ page }) => {
  await getTitle(page).fill(
    'Rewrite a reply to a complaint in a calm and friendly tone',
  );
  const isClipped = await getTitle(page).evaluate(
    input =>
      input.scrollWidth > input.clientWidth ||
      input.scrollHeight > input.clientHeight,
  );
  expect(isClipped).toBe(false);
});

test('a line break pasted into the title becomes a space', async ({ page }) => {
  await getTitle(page).fill('One\nTwo');
  await expect(getTitle(page)).toHaveValue('One Two');
});

test('a toolbar that overflows displays part of its next button', async ({
  page,
}) => {
  await expect(getButton(page, 'Redo')).toBeInViewport({ ratio: 0.5 });
});

test('each toolbar button toggles its format and leaves the focus in the body', async ({
  page,
}) => {
  await setBody(page, 'word');
  await page.keyboard.press('ControlOrMeta+a');
  for (const { button, expected } of FORMATS) {
    await getButton(page, button).tap();
    await expectBody(page, expected);
    await getButton(page, button).tap();
    await expectBody(page, 'word');
    await expect(getBody(page)).toBeFocused();
  }
});

test('each keyboard shortcut toggles its format', async ({ page }) => {
  await setBody(page, 'word');
  await page.keyboard.press('ControlOrMeta+a');
  for (const { shortcut, expected } of FORMATS) {
    await page.keyboard.press(`ControlOrMeta+${shortcut}`);
    await expectBody(page, expected);
    await page.keyboard.press(`ControlOrMeta+${shortcut}`);
    await expectBody(page, 'word');
  }
});

test('the Undo and Redo buttons follow the history', async ({ page }) => {
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await setBody(page, 'word');
  await expect(getButton(page, 'Redo')).toBeDisabled();
  await getButton(page, 'Undo').click();
  await expectBody(page, '');
  await getButton(page, 'Redo').click();
  await expectBody(page, 'word');
});

test('keyboard shortcuts undo and redo', async ({ page }) => {
  await setBody(page, 'word');
  await page.keyboard.press('ControlOrMeta+z');
  await expectBody(page, '');
  await page.keyboard.press('ControlOrMeta+Shift+KeyZ');
  await expectBody(page, 'word');
});

for (const [kind, firstItem, expected] of [
  ['bullet', '- one', '- one\n- two\nend'],
  ['numbered', '9. one', '9. one\n10. two\nend'],
  ['task', '- [x] one', '- [x] one\n- [ ] two\nend'],
  ['tag-enclosed', '<rules>\n- one', '<rules>\n- one\n- two\nend'],
]) {
  test(`a ${kind} list continues on Enter and ends on an empty item`, async ({
    page,
  }) => {
    await setBody(page, firstItem);
    await page.keyboard.type('\ntwo\n\nend');
    await expectBody(page, expected);
  });
}

test('a list continues at the end of a long body', async ({ page }) => {
  await setBody(page, `${'A *short* paragraph.\n\n'.repeat(9_000)}- one`);
  await page.keyboard.type('\ntwo');
  await expect.poll(() => readBody(page)).toMatch(/- one\n- two$/);
});

test('brackets close themselves, but apostrophes do not', async ({ page }) => {
  await getBody(page).pressSequentially("'tis ([{{");
  await expectBody(page, "'tis ([{{}}])");
});

test('"{{" offers the names of the other variables', async ({ page }) => {
  const options = getEditorFrame(page).getByRole('option');
  await setBody(page, '{{tone}} {{topic}} {{audience}} ');
  await page.keyboard.type('{{');
  await expect(options).toHaveText(['audience', 'tone', 'topic']);

  await page.keyboard.type('top');
  await expect(options).toHaveText(['topic']);
  await options.tap();
  await page.keyboard.type('!');
  await expectBody(page, '{{tone}} {{topic}} {{audience}} {{topic}}!');
});
