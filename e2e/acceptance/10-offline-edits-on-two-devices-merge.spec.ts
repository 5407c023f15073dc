import {
  expectMergeVersion,
  launchWithSharedPrompt,
} from '../support/accounts';
import { expectBody, saveBody } from '../support/editor';
import { test } from '../support/test';

test('offline edits on two devices converge, and the other text is a merge version', async ({
  page,
  secondPage,
}) => {
  await launchWithSharedPrompt(page, secondPage, {
    title: 'Shared',
    body: 'Original text',
  });
  await page.context().setOffline(true);
  await secondPage.context().setOffline(true);
  await saveBody(page, 'Written on the phone');
  await saveBody(secondPage, 'Typed at the tablet');

  const firstPush = page.waitForResponse('**/sync/push');
  await page.context().setOffline(false);
  await firstPush;
  await secondPage.context().setOffline(false);

  for (const device of [secondPage, page]) {
    await expectBody(device, 'Written on the phone');
    await expectMergeVersion(device, 'Typed at the tablet');
  }
});
