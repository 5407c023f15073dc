import {
  expectToast,
  getButton,
  getTextbox,
  launchApp,
  readClipboard,
} from '../support/app';
import { createPrompt, selectPromptMenuItem } from '../support/editor';
import { expect, test } from '../support/test';

test('Use template offers one input per variable and copies the filled text', async ({
  page,
}) => {
  await launchApp(page);
  await createPrompt(page, { body: 'Write {{tone}} mail to {{who}} {{tone}}' });
  await selectPromptMenuItem(page, 'Use template');

  await getTextbox(page, 'tone').fill('warm');
  await getTextbox(page, 'who').fill('Ada');
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await getButton(page, 'Copy').click();

  await expectToast(page, 'Copied');
  expect(await readClipboard(page)).toBe('Write warm mail to Ada warm');
});
