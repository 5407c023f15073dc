import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  expectView,
  getButton,
  getPromptRow,
  getSheet,
  launchApp,
  openSettings,
  openView,
} from '../support/app';
import { expect, test } from '../support/test';
import {
  finishImport,
  importFile,
  pickFile,
  startImport,
} from '../support/transfer';

test.beforeEach(({ page }) => launchApp(page));

test('the empty library imports a spreadsheet and lists each bad row', async ({
  page,
}) => {
  const csv = `Title;Prompt;Tags;Category;Created
Mail;Write to {{who}};email;Work/Sales;2024-01-15
Blank;;;;
Dated;Some text;;;01/02/2024
`;
  await pickFile(
    page,
    () => getButton(page, 'Import').click(),
    'mine.csv',
    csv,
  );

  await expect(getSheet(page)).toContainText('Row 3It has no text.');
  await expect(getSheet(page)).toContainText(
    'Row 4The date “01/02/2024” is ambiguous',
  );
  await expectAccessible(page);
  expect(await finishImport(page)).toBe('1 added · 0 skipped · 2 errors');
  await openView(page, 'Work');
  await expect(getPromptRow(page, 'Mail')).toContainText('email');
});

test('an unusable file names the cause and offers another try', async ({
  page,
}) => {
  await openSettings(page, 'Data');
  await pickFile(
    page,
    () => getButton(page, 'Import').click(),
    'a.json',
    '[{"body":"a',
  );
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'This file is cut off',
  );

  await pickFile(
    page,
    () => getButton(page, 'Choose another file').click(),
    'b.json',
    '[{"body":"a"}]',
  );

  expect(await finishImport(page)).toBe('1 added · 0 skipped · 0 errors');
});

test.describe('a long import', () => {
  const PROMPT_COUNT = 2_500;
  const rows = Array.from(
    { length: PROMPT_COUNT },
    (_, index) => `Prompt ${index},Text ${index}`,
  );
  const csv = `title,body\n${rows.join('\n')}`;

  /** Runs `interrupt` inside the page as soon as the progress shows that some prompts are committed. */
  async function interruptImport(page, interrupt) {
    const isUnderWay = () =>
      document.querySelector('[aria-label="Importing"]')?.ariaValueNow >= 20;
    await Promise.all([
      page.waitForFunction(`(${isUnderWay})() && ((${interrupt})(), true)`),
      startImport(page, 'large.csv', csv),
    ]);
  }

  test('completes without duplicates when repeated after a reload', async ({
    page,
  }) => {
    // No further statement reaches the database, as if the app had been killed.
    await interruptImport(page, () => {
      Worker.prototype.postMessage = () => {};
    });
    await page.reload();

    const summary = await importFile(page, 'large.csv', csv);

    expect(summary).toMatch(
      /^[1-9][\d,]* added · [1-9][\d,]* skipped · 0 errors$/,
    );
    await expectView(page, 'All', PROMPT_COUNT);
  });

  test('can be stopped', async ({ page }) => {
    await interruptImport(page, () =>
      document.querySelector('[aria-label="Stop"]').click(),
    );

    await expect(getSheet(page)).toContainText('Stopped before the end');
    expect(await finishImport(page)).not.toContain('2,500 added');
  });

  test('continues when its sheet is closed, and reports in a toast', async ({
    page,
  }) => {
    await interruptImport(page, () =>
      document.querySelector('[aria-label="Close"]').click(),
    );

    await expectToast(page, '2,500 added · 0 skipped · 0 errors');
    await expectView(page, 'All', PROMPT_COUNT);
  });
});
