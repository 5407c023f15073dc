import { launchApp } from '../support/app';
import { getBody, openNewPrompt } from '../support/editor';
import { expect, test } from '../support/test';

test('"hello world" is 2 tokens and 11 characters', async ({ page }) => {
  await launchApp(page);
  await openNewPrompt(page);
  await getBody(page).pressSequentially('hello world');
  await expect(
    page.getByText('2 tokens · 11 characters', { exact: true }),
  ).toBeVisible();
});
