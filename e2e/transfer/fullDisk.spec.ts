import { remove } from 'es-toolkit';
import { expectView, getSheet, launchApp } from '../support/app';
import { expect, test } from '../support/test';
import { importPrompts, startImport } from '../support/transfer';

const LARGE_RECORDS = Array.from({ length: 20 }, (_, index) => ({
  title: `Prompt ${index}`,
  body: 'word '.repeat(50_000),
}));

test('an import onto a full disk names the cause, and succeeds once there is space', async ({
  page,
  consoleErrors,
}) => {
  await launchApp(page);
  await importPrompts(page, [{ title: 'Mail', body: 'Original' }]);
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: 1,
  });

  await startImport(page, 'prompts.json', JSON.stringify(LARGE_RECORDS));

  await expect(getSheet(page)).toContainText('Free up some space');
  await page.keyboard.press('Escape');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await importPrompts(page, LARGE_RECORDS.slice(0, 1));
  await expectView(page, 'All', 2);
  // SQLite's web build logs each write that the quota refuses.
  remove(consoleErrors, error => error.includes('at xWrite'));
});
