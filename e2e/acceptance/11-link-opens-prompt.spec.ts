import { launchApp } from '../support/app';
import {
  createPrompt,
  expectBody,
  getTitle,
  leaveEditor,
} from '../support/editor';
import { copyPromptLink, launchWithLink } from '../support/links';
import { expect, test } from '../support/test';

test('a copied link opens its prompt in the editor', async ({ page }) => {
  await launchApp(page);
  await createPrompt(page, { title: 'Linked', body: 'The linked body' });
  const link = await copyPromptLink(page);
  await leaveEditor(page);
  await createPrompt(page, { title: 'Other', body: 'The active tab' });

  await launchWithLink(page, link);

  expect(link).toMatch(/^app:\/\/prompt\/[0-9a-f-]{36}$/);
  await expect(getTitle(page)).toHaveValue('Linked');
  await expectBody(page, 'The linked body');
});
