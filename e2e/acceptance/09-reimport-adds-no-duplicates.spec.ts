import samplePrompts from '../../dev/samplePrompts.json';
import { expectView, launchWithSampleLibrary } from '../support/app';
import { expect, test } from '../support/test';
import { exportLibrary, importFile } from '../support/transfer';

test('importing a JSON export of the library skips every prompt', async ({
  page,
}) => {
  await launchWithSampleLibrary(page);
  const { name, text } = await exportLibrary(page, 'JSON');

  const summary = await importFile(page, name, text);

  expect(summary).toBe(`0 added · ${samplePrompts.length} skipped · 0 errors`);
  await expectView(page, 'All', samplePrompts.length);
});
