import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getPromptRow,
  getSheet,
  launchApp,
  openSettings,
} from '../support/app';
import { expectBody, leaveEditor, saveBody } from '../support/editor';
import { getSwitch, leaveSettings } from '../support/settings';
import { expect, test } from '../support/test';
import {
  captureSharedFile,
  finishImport,
  importPrompts,
  pickFile,
} from '../support/transfer';

function getBackupRows(page) {
  return page.getByRole('group', { name: /^Backup from/ });
}

async function backUpNow(page) {
  await openSettings(page, 'Backup');
  await getButton(page, 'Back up now').click();
  await expect(getBackupRows(page)).toHaveCount(1);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importPrompts(page, [{ title: 'Mail', body: 'Original' }]);
});

test('a due backup is made after launch', async ({ page }) => {
  await page.reload();

  await openSettings(page, 'Backup');

  await expect(getBackupRows(page)).toContainText('1 prompt');
  await expectAccessible(page);
});

test('an unchanged library is not backed up twice', async ({ page }) => {
  await backUpNow(page);

  await getButton(page, 'Back up now').click();

  await expectToast(page, 'Nothing has changed since the last backup');
  await expect(getBackupRows(page)).toHaveCount(1);
});

test('a shared backup restores on another device', async ({
  page,
  secondPage,
}) => {
  await backUpNow(page);
  const { name, text } = await captureSharedFile(page, () =>
    getButton(page, 'Share').click(),
  );
  await launchApp(secondPage);
  await openSettings(secondPage, 'Backup');

  await pickFile(
    secondPage,
    () => getButton(secondPage, 'Restore from a file').click(),
    name,
    text,
  );

  expect(await finishImport(secondPage)).toBe('1 added · 0 skipped · 0 errors');
  await leaveSettings(secondPage);
  await expectView(secondPage, 'All', 1);
});

test('restoring keeps a later edit, and says where the backup’s text is', async ({
  page,
}) => {
  await backUpNow(page);
  await leaveSettings(page);
  await getPromptRow(page, 'Mail').click();
  await expectBody(page, 'Original');
  await saveBody(page, 'Edited');
  await leaveEditor(page);
  await openSettings(page, 'Backup');

  await getButton(getBackupRows(page), 'Restore').click();
  await getButton(getDialog(page), 'Restore').click();

  await expect(getSheet(page)).toContainText(
    'You’ll find that text in History.',
  );
  await finishImport(page);
  await leaveSettings(page);
  await expect(getPromptRow(page, 'Mail')).toContainText('Edited');
});

test('a failed write keeps the earlier backup and is displayed', async ({
  page,
}) => {
  await backUpNow(page);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new Error('ENOSPC: no space left on device'));
  });

  await getButton(page, 'Back up now').click();

  await expect(
    page.getByText('The last backup failed. Your device is out of storage.'),
  ).toBeVisible();
  await expect(getBackupRows(page)).toHaveCount(1);
});

test('the schedule survives a relaunch, and can be turned off', async ({
  page,
}) => {
  const interval = page.getByRole('group', { name: 'Interval' });
  await openSettings(page, 'Backup');
  await getButton(page, 'Increase interval').click();

  await page.reload();
  await openSettings(page, 'Backup');

  await expect(interval).toContainText('25 hr');
  await getSwitch(page, 'Automatic backups').click();
  await expect(interval).toBeHidden();
});
