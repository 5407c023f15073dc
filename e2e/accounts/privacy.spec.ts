import { generateEmail } from '../../dev/testAccounts';
import { requestCode } from '../support/accounts';
import {
  expectView,
  getButton,
  getPromptRow,
  launchApp,
  openSettings,
} from '../support/app';
import { createPrompt, leaveEditor } from '../support/editor';
import { expect, getDevAddresses, test } from '../support/test';

test('without AI, the first request is the one that signs in', async ({
  page,
  context,
  baseURL,
}) => {
  const externalUrls = [];
  function recordUrl(source) {
    // The preview's own files correspond to the installed app.
    if (new URL(source.url()).origin !== baseURL) {
      externalUrls.push(source.url());
    }
  }
  context.on('request', recordUrl);
  page.on('websocket', recordUrl);

  await launchApp(page);
  await createPrompt(page, { title: 'Notes', body: 'Summarize this.' });
  await leaveEditor(page);
  await getButton(getPromptRow(page, 'Notes'), 'Copy').click();
  await page.reload();
  await expectView(page, 'All', 1);
  await openSettings(page, 'AI');
  await expect(getButton(page, 'DeepSeek')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sync').click();
  await getButton(page, 'Turn on sync').click();
  await requestCode(page, generateEmail());

  expect(externalUrls).toEqual([
    `${getDevAddresses().backendUrl}/auth/email-code`,
  ]);
});
