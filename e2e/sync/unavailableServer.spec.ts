import { expectAccessible } from '../support/accessibility';
import {
  expectVisibleText,
  launchSignedIn,
  openSyncSettings,
  routeBackend,
  suspendBackend,
} from '../support/accounts';
import { getButton, getPromptRow } from '../support/app';
import {
  createPrompt,
  expectSaveState,
  leaveEditor,
  saveBody,
} from '../support/editor';
import { expect, test } from '../support/test';

const PROMPT = { title: 'Greeting', body: 'Say hello.' };

test.beforeEach(({ page }) => launchSignedIn(page));

test('an offline save is queued, and sent on reconnecting', async ({
  page,
  context,
}) => {
  await createPrompt(page, PROMPT);
  await context.setOffline(true);
  await saveBody(page, 'Written offline.');
  await expectSaveState(page, 'Offline — queued');

  const push = page.waitForResponse(response =>
    response.request().postData()?.includes('Written offline.'),
  );
  await context.setOffline(false);

  expect((await push).status()).toBe(200);
  await expectSaveState(page, 'Saved');
});

test('a server that hangs blocks neither launching nor saving', async ({
  page,
}) => {
  const resumeBackend = await suspendBackend(page, '/');
  await page.reload();
  await createPrompt(page, PROMPT);
  await leaveEditor(page);
  await expect(getPromptRow(page, PROMPT.title)).toBeVisible();

  await openSyncSettings(page);
  await expectVisibleText(page, /^\d+ changes?$/);
  resumeBackend();
  await expectVisibleText(page, 'Up to date');
});

test('a failing server keeps the user signed in and the change waiting', async ({
  page,
}) => {
  await routeBackend(page, '/', route => route.abort());
  await createPrompt(page, PROMPT);
  await leaveEditor(page);
  await openSyncSettings(page);
  await expectVisibleText(page, 'Can’t sync, will retry');

  await page.unrouteAll();
  await getButton(page, 'Sync now').click();
  await expectVisibleText(page, 'Up to date');
});

test('a change that the server rejects is listed, and Sync now retries it', async ({
  page,
}) => {
  await routeBackend(page, '/sync/push', route => {
    const body = route.request().postDataJSON();
    const items = body.items.map(item =>
      item.table === 'prompts' ? { ...item, payload: {} } : item,
    );
    return route.continue({ postData: { ...body, items } });
  });
  await createPrompt(page, PROMPT);
  await leaveEditor(page);
  await openSyncSettings(page);
  await expectVisibleText(page, '1 change not synced');
  await expectVisibleText(page, /Greeting/);
  await expectAccessible(page);

  await page.unrouteAll();
  await getButton(page, 'Sync now').click();
  await expectVisibleText(page, 'Up to date');
});
