import {
  expectView,
  getButton,
  getPromptRow,
  launchWithSampleLibrary,
  openView,
} from '../support/app';
import { selectPromptMenuItem } from '../support/editor';
import { confirmDialog, expectTitles } from '../support/library';
import { expect, test } from '../support/test';

test('a deleted prompt appears in Trash, and Restore returns it to All', async ({
  page,
}) => {
  await launchWithSampleLibrary(page);
  await getPromptRow(page, 'Launch email').click();

  await selectPromptMenuItem(page, 'Delete');
  await confirmDialog(page, 'Delete');
  await expectView(page, 'All', 15);
  await openView(page, 'Trash');
  await expectTitles(page, ['Launch email']);

  await getButton(getPromptRow(page, 'Launch email'), 'Restore').click();
  await openView(page, 'All');
  await expectView(page, 'All', 16);
  await expect(getPromptRow(page, 'Launch email')).toBeVisible();
});
