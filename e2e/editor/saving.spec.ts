import { getButton, getPromptRow, getTextbox, launchApp } from '../support/app';
import {
  createPrompt,
  expectBody,
  expectSaveState,
  getBody,
  leaveEditor,
  openNewPrompt,
  selectPromptMenuItem,
} from '../support/editor';
import { expect, test } from '../support/test';

const LANDSCAPE = { width: 844, height: 390 };
const PORTRAIT = { width: 390, height: 844 };

test.beforeEach(async ({ page }) => {
  // With the longest interval, only the action under test can cause a save.
  await page.addInitScript(() =>
    localStorage.setItem('settings.autoSaveSeconds', '60'),
  );
  await launchApp(page);
});

test('an untouched new prompt is not stored', async ({ page }) => {
  await openNewPrompt(page);
  await leaveEditor(page);
  await page.reload();
  await expect(
    page.getByText('No prompts yet — create your first'),
  ).toBeVisible();
});

test.describe('unsaved text', () => {
  test.beforeEach(async ({ page }) => {
    await createPrompt(page, { title: 'Notes', body: 'saved' });
    await page.keyboard.type(' typed');
    await expectSaveState(page, 'Editing');
  });

  test('is saved on Back', async ({ page }) => {
    await leaveEditor(page);
    await expect(page.getByText('saved typed')).toBeVisible();
  });

  test('is reported as not saved until the database accepts it', async ({
    page,
  }) => {
    // The database runs in a worker. This turns the start of each transaction into a syntax error.
    const fault = await page.evaluateHandle(() => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message) {
        postMessage.call(
          this,
          JSON.parse(JSON.stringify(message).replace(/"begin/i, '"invalid')),
        );
      };
      return { remove: () => Object.assign(Worker.prototype, { postMessage }) };
    });
    await page.keyboard.press('ControlOrMeta+s');
    await expectSaveState(page, 'Not saved — retrying');

    await fault.evaluate(({ remove }) => {
      remove();
    });
    await expectSaveState(page, 'Saved');
  });

  test('is saved when the app enters the background', async ({ page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expectSaveState(page, 'Saved');
  });

  test('survives a restart of the web view', async ({ page }) => {
    const navigation = page.waitForEvent('framenavigated');
    await getBody(page).evaluate(() => setTimeout(() => location.reload()));
    await navigation;
    await expectBody(page, 'saved typed');
  });

  test('survives when the app is killed', async ({ page }) => {
    // Timers fire in order, so after this one the draft's write has been queued.
    await page.evaluate(
      () => new Promise(resolve => setTimeout(resolve, 1_000)),
    );
    // A search is answered after that write has committed.
    await page.setViewportSize(LANDSCAPE);
    await expect(getPromptRow(page, 'Notes')).toBeVisible();
    await page.getByLabel('Search', { exact: true }).fill('typed');
    await expect(getPromptRow(page, 'Notes')).toBeHidden();
    await expectSaveState(page, 'Editing');

    const relaunchedPage = await page.context().newPage();
    await page.close();
    await relaunchedPage.goto('/');
    await getPromptRow(relaunchedPage, 'Notes').click();
    await expectBody(relaunchedPage, 'saved typed');
  });

  test('and its undo history survive rotating the phone and back', async ({
    page,
  }) => {
    await page.setViewportSize(LANDSCAPE);
    await expect(getPromptRow(page, 'Notes')).toBeVisible();
    await expectBody(page, 'saved typed');

    await page.setViewportSize(PORTRAIT);
    await expect(getButton(page, 'Back')).toBeVisible();
    await expectBody(page, 'saved typed');
    await expect(getButton(page, 'Undo')).toBeEnabled();
  });

  test('and an open sheet survive rotating the phone', async ({ page }) => {
    await selectPromptMenuItem(page, 'Find/Replace');
    await getTextbox(page, 'Find').fill('typed');
    await page.setViewportSize(LANDSCAPE);
    await expect(getPromptRow(page, 'Notes')).toBeVisible();
    await expect(getTextbox(page, 'Find')).toHaveValue('typed');
    await expect(getBody(page).locator('.search-match')).toHaveText('typed');
  });
});
