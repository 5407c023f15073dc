import { getPromptRow, launchApp } from '../support/app';
import {
  createPrompt,
  expectBody,
  getBody,
  getTitle,
  openNewPrompt,
  pasteText,
  saveNow,
  setBody,
} from '../support/editor';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchApp(page));

test('text that looks like code crosses the bridge unchanged, in both directions', async ({
  page,
}) => {
  const body =
    '</script><b>x</b> `${a}` \\u0041 \\" \u2028 \u2029 \t👩‍💻 \n\nend ';
  await createPrompt(page, { title: 'Special', body });
  await page.reload();
  await getPromptRow(page, 'Special').click();
  await expectBody(page, body);
});

test('pasted line ends become LF', async ({ page }) => {
  await openNewPrompt(page);
  await setBody(page, 'a\r\nb\rc');
  await expectBody(page, 'a\nb\nc');
});

test('composed text is saved once', async ({ page, context }) => {
  await createPrompt(page, { title: 'Composed', body: 'Say ' });
  const devTools = await context.newCDPSession(page);
  for (const text of ['n', 'ni', 'ni h']) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await devTools.send('Input.imeSetComposition', { text, ...caret });
  }
  await page.keyboard.insertText('你好');
  await saveNow(page);

  await page.reload();
  await getPromptRow(page, 'Composed').click();
  await expectBody(page, 'Say 你好');
});

test('a link in the body is not followed', async ({ page, baseURL }) => {
  const body = `[home](${baseURL})`;
  await createPrompt(page, { body });
  await getBody(page)
    .getByText('home')
    .click({ modifiers: ['ControlOrMeta'] });
  await expectBody(page, body);
  expect(page.context().pages()).toHaveLength(1);
});

test('the page may not load anything', async ({
  page,
  baseURL,
  consoleErrors,
}) => {
  await openNewPrompt(page);
  await expect(
    getBody(page).evaluate((_content, url) => fetch(url), baseURL),
  ).rejects.toThrow('Failed to fetch');
  await page.close();
  expect(consoleErrors.splice(0).join()).toContain('Content Security Policy');
});

test('text past the body limit is refused with a message', async ({ page }) => {
  await createPrompt(page, { body: 'kept' });
  await pasteText(page, 'line\n'.repeat(100_000));
  await expect(page.getByRole('alert')).toContainText(
    'at most 500,000 characters',
  );
  await expectBody(page, 'kept');
});

test('text past the title limit is refused with a message', async ({
  page,
}) => {
  await createPrompt(page, { title: 'Kept', body: 'text' });
  await getTitle(page).fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');
  await expect(getTitle(page)).toHaveValue('Kept');
});
