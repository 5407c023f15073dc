import { getSheet, launchApp } from '../support/app';
import { createPrompt, expectBody } from '../support/editor';
import {
  closeImproveSheet,
  openImproveSheet,
  submitChoice,
} from '../support/improve';
import { expect, test } from '../support/test';

test('offline and without a key, Improve says "Needs internet" and changes nothing', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await createPrompt(page, { body: 'Write a short poem.' });
  await context.setOffline(true);

  await openImproveSheet(page);
  await submitChoice(page);

  await expect(
    getSheet(page).getByText('Needs internet', { exact: true }),
  ).toBeVisible();
  await closeImproveSheet(page);
  await expectBody(page, 'Write a short poem.');
});
