import { getButton, launchApp } from '../support/app';
import { expectBody, expectSaveState, getBody } from '../support/editor';
import { expectVersionSources, openHistory } from '../support/history';
import { test } from '../support/test';

test('a new prompt is saved after the auto-save interval, as one version', async ({
  page,
}) => {
  await launchApp(page);
  await getButton(page, 'Create prompt').click();
  await getBody(page).click();
  await page.keyboard.type('Hi {{name}}');
  await expectBody(page, 'Hi {{name}}');

  await expectSaveState(page, 'Saved');
  await openHistory(page);
  await expectVersionSources(page, ['Edit']);
});
