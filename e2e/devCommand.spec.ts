// The other browser tests run a production build, which Vite produces through a different pipeline.
import { createTemporaryDatabase } from '../dev/postgres';
import { startScript } from '../dev/scriptProcess';
import {
  expectVisibleText,
  openSyncSettings,
  submitCode,
} from './support/accounts';
import { getButton, getTextbox } from './support/app';
import { createPrompt, leaveEditor } from './support/editor';
import { test } from './support/test';

let database;
let command;

test.beforeEach(async () => {
  database = await createTemporaryDatabase();
  command = startScript('scripts/dev.ts', {
    DATABASE_URL: database.url,
    PORT: '0',
    PREVIEW_PORT: '0',
  });
});

test.afterEach(async () => {
  await command.stop();
  await database.drop();
});

test('npm run dev serves an app that signs in with the printed code, saves and syncs', async ({
  page,
}) => {
  test.slow();
  // The first load waits for Vite to bundle the dependencies.
  await page.goto(await command.waitForOutput(/Preview: (\S+)/));
  await getButton(page, 'Continue with email').click();
  await getTextbox(page, 'Email').fill('name@example.test');
  await getButton(page, 'Send code').click();
  await submitCode(
    page,
    await command.waitForOutput(/Mail to name@example.test: (\d+)/),
  );

  await createPrompt(page, { title: 'Greeting', body: 'hello world' });
  await expectVisibleText(page, '2 tokens · 11 characters');
  await leaveEditor(page);
  await openSyncSettings(page);
  await expectVisibleText(page, 'Up to date');
});
