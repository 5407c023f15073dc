import { expectAccessible } from '../support/accessibility';
import { launchApp } from '../support/app';
import { createPrompt, getBody, getEditorFrame } from '../support/editor';
import { expect, test } from '../support/test';

const BODY = [
  '# Heading',
  '**bold** *italic* `code` [link](https://example.com) {{name}}',
  '```',
  'block',
  '```',
  'مرحبا بالعالم',
].join('\n');

function getText(page, text) {
  return getBody(page).getByText(text, { exact: true });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await createPrompt(page, { title: 'Styles', body: BODY });
});

test('every line has a number', async ({ page }) => {
  await expect(
    getEditorFrame(page).locator('.cm-gutterElement:visible'),
  ).toHaveText([...'123456']);
});

test('markdown is highlighted', async ({ page }) => {
  const codeBackground = 'rgb(237, 237, 239)';
  await expect(getText(page, 'Heading')).toHaveCSS('font-weight', '700');
  await expect(getText(page, 'bold')).toHaveCSS('font-weight', '700');
  await expect(getText(page, 'italic')).toHaveCSS('font-style', 'italic');
  await expect(getText(page, 'link')).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await expect(getText(page, '`code`')).toHaveCSS(
    'background-color',
    codeBackground,
  );
  await expect(getText(page, 'block')).toHaveCSS(
    'background-color',
    codeBackground,
  );
});

test('variables take the accent color of light and of dark mode', async ({
  page,
}) => {
  await expect(getText(page, '{{name}}')).toHaveCSS(
    'color',
    'rgb(79, 70, 229)',
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getText(page, '{{name}}')).toHaveCSS(
    'color',
    'rgb(165, 180, 252)',
  );
});

test('a line in Arabic runs from right to left', async ({ page }) => {
  await expect(getText(page, 'مرحبا بالعالم')).toHaveCSS('direction', 'rtl');
});

test('the editor is accessible', async ({ page }) => {
  await expectAccessible(page);
});
