import { getButton, launchApp } from '../support/app';
import { createPrompt, expectBody, saveBody } from '../support/editor';
import {
  expectVersionSources,
  openHistory,
  restoreVersion,
} from '../support/history';
import { test } from '../support/test';

test('restoring the first of three versions writes a fourth with its text', async ({
  page,
}) => {
  await launchApp(page);
  await createPrompt(page, { body: 'First text' });
  await saveBody(page, 'Second text');
  await saveBody(page, 'Third text');
  await openHistory(page);
  await expectVersionSources(page, ['Edit', 'Edit', 'Edit']);

  await restoreVersion(page, 2);

  await expectVersionSources(page, ['Restore', 'Edit', 'Edit', 'Edit']);
  await getButton(page, 'Back').click();
  await expectBody(page, 'First text');
});
