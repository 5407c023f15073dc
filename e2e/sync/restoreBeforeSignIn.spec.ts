import { generateEmail } from '../../dev/testAccounts';
import {
  expectVisibleText,
  leaveSyncSettings,
  openSyncSettings,
  turnOnSync,
} from '../support/accounts';
import { getButton, launchApp, openDrawer } from '../support/app';
import { expect, test } from '../support/test';
import { exportLibrary, importFile, importPrompts } from '../support/transfer';

test('a category that a file carried to a new device is not doubled by signing in', async ({
  page,
  secondPage,
}) => {
  const email = generateEmail();
  await launchApp(page);
  await importPrompts(page, [{ body: 'Hello', category: 'Work' }]);
  const { name, text } = await exportLibrary(page, 'JSON');
  await launchApp(secondPage);
  await importFile(secondPage, name, text);

  for (const device of [page, secondPage]) {
    await openSyncSettings(device);
    await turnOnSync(device, email);
    await expectVisibleText(device, 'Up to date');
  }

  await leaveSyncSettings(secondPage);
  await expect(getButton(await openDrawer(secondPage), 'Work')).toHaveText([
    /1$/,
  ]);
});
