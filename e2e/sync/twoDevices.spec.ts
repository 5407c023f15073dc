import { generateEmail } from '../../dev/testAccounts';
import samplePrompts from '../../dev/samplePrompts.json';
import {
  expectMergeVersion,
  expectVisibleText,
  getMergeBadge,
  launchWithSharedPrompt,
  leaveSyncSettings,
  openSyncSettings,
  turnOnSync,
} from '../support/accounts';
import {
  expectView,
  getPromptRow,
  launchApp,
  launchWithSampleLibrary,
  openDrawer,
} from '../support/app';
import {
  createPrompt,
  expectBody,
  expectSaveState,
  leaveEditor,
  saveBody,
  saveNow,
  setBody,
} from '../support/editor';
import { expect, test } from '../support/test';

test('a first sign-in combines the libraries of both devices', async ({
  page,
  secondPage,
}) => {
  const email = generateEmail();
  await launchWithSampleLibrary(page);
  await launchApp(secondPage);
  await createPrompt(secondPage, { title: '翻译 🌍', body: 'ترجم هذا النص' });
  await leaveEditor(secondPage);

  for (const device of [page, secondPage]) {
    await openSyncSettings(device);
    await turnOnSync(device, email);
    await expectVisibleText(device, 'Up to date');
    await leaveSyncSettings(device);
  }

  for (const device of [page, secondPage]) {
    await expectView(device, 'All', samplePrompts.length + 1);
    await expect(getPromptRow(device, '翻译 🌍')).toContainText(
      'ترجم هذا النص',
    );
  }
  // The drawer lists the categories and tags, with their counts.
  const drawer = await openDrawer(page);
  await expect(drawer).toContainText('Up to date');
  await expect(await openDrawer(secondPage)).toHaveText(
    await drawer.textContent(),
  );
});

test.describe('a pull under unsaved text', () => {
  test.beforeEach(async ({ page, secondPage }) => {
    await page.addInitScript(() => {
      if (window === window.top) {
        localStorage.setItem('settings.autoSaveSeconds', '60');
      }
    });
    await launchWithSharedPrompt(page, secondPage, {
      title: 'Shared',
      body: 'Original text',
    });
    await setBody(page, 'Unsaved local text');
    await saveBody(secondPage, 'Remote text');
    // The list underneath the editor displays the stored text.
    await expect(page.getByText('Remote text')).toBeAttached();
  });

  test('leaves the text in the editor', async ({ page }) => {
    await expectBody(page, 'Unsaved local text');
    await expectSaveState(page, 'Editing');
  });

  test('makes the next save a merge version on both devices', async ({
    page,
    secondPage,
  }) => {
    await saveNow(page);
    for (const device of [page, secondPage]) {
      await expectBody(device, 'Remote text');
      await expectMergeVersion(device, 'Unsaved local text');
    }
  });

  test('marks the row until this device opens History', async ({
    page,
    secondPage,
  }) => {
    await leaveEditor(page);
    await leaveEditor(secondPage);
    await expect(getMergeBadge(page, 'Shared')).toBeVisible();

    await getPromptRow(page, 'Shared').click();
    await expectMergeVersion(page, 'Unsaved local text');
    await page.reload();

    await expect(getPromptRow(page, 'Shared')).toBeVisible();
    await expect(getMergeBadge(page, 'Shared')).toBeHidden();
    await expect(getMergeBadge(secondPage, 'Shared')).toBeVisible();
  });
});
