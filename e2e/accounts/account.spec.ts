import { generateEmail } from '../../dev/testAccounts';
import { expectAccessible } from '../support/accessibility';
import {
  expectVisibleText,
  launchSignedIn,
  leaveSyncSettings,
  openSyncSettings,
  signOut,
  turnOnSync,
} from '../support/accounts';
import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getPromptRow,
} from '../support/app';
import { createPrompt, leaveEditor } from '../support/editor';
import { expect, test } from '../support/test';

let email;

test.beforeEach(async ({ page }) => {
  email = generateEmail();
  await launchSignedIn(page, email);
  await createPrompt(page, { title: 'Greeting', body: 'Say hello.' });
  await leaveEditor(page);
  await openSyncSettings(page);
  await expectVisibleText(page, 'Up to date');
});

async function deleteAccount(page) {
  await getButton(page, 'Delete account').click();
  await getButton(getDialog(page), 'Delete').click();
  await expectToast(page, 'Account deleted');
}

test('the page is accessible, signed in and signed out', async ({ page }) => {
  await expectAccessible(page);
  await signOut(page);
  await expectAccessible(page);
});

test('Sync now says so when the device is offline', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await expectVisibleText(page, 'Offline');

  await getButton(page, 'Sync now').click();

  await expect(page.getByRole('alert')).toContainText('You’re offline');
});

test('signing out keeps the library', async ({ page }) => {
  await signOut(page);
  await page.reload();
  await expect(getPromptRow(page, 'Greeting')).toBeVisible();
});

test('changes made while signed out sync after signing in again', async ({
  page,
  secondPage,
}) => {
  await signOut(page);
  await leaveSyncSettings(page);
  await createPrompt(page, { title: 'Farewell', body: 'Say goodbye.' });
  await leaveEditor(page);
  await openSyncSettings(page);
  await turnOnSync(page, email);
  await expectVisibleText(page, 'Up to date');

  await launchSignedIn(secondPage, email);
  await expectView(secondPage, 'All', 2);
});

test.describe('signing in to another account', () => {
  let otherEmail;

  test.beforeEach(async ({ page }) => {
    otherEmail = generateEmail();
    await signOut(page);
  });

  test('uploads nothing when the user cancels', async ({ page }) => {
    const requestedUrls = [];
    page.on('request', request => requestedUrls.push(request.url()));

    await turnOnSync(page, otherEmail);
    await getButton(getDialog(page), 'Cancel').click();

    await expectVisibleText(page, 'Sync is off');
    expect(requestedUrls.filter(url => url.includes('/sync/'))).toEqual([]);
  });

  test('copies the library when the user agrees', async ({
    page,
    secondPage,
  }) => {
    await turnOnSync(page, otherEmail);
    await expect(getDialog(page)).toContainText(otherEmail);
    await getButton(getDialog(page), 'Copy library').click();

    await launchSignedIn(secondPage, otherEmail);
    await expect(getPromptRow(secondPage, 'Greeting')).toBeVisible();
  });
});

test.describe('deleting the account', () => {
  test('keeps the library, which a new account receives without a question', async ({
    page,
    secondPage,
  }) => {
    const newEmail = generateEmail();
    await deleteAccount(page);
    await turnOnSync(page, newEmail);
    await expectVisibleText(page, 'Up to date');

    await launchSignedIn(secondPage, newEmail);
    await expect(getPromptRow(secondPage, 'Greeting')).toBeVisible();
  });

  test('signs another device out, with its library kept', async ({
    page,
    secondPage,
  }) => {
    await launchSignedIn(secondPage, email);
    await openSyncSettings(secondPage);
    await deleteAccount(secondPage);

    await getButton(page, 'Sync now').click();

    // The page's banner and the toast.
    await expect(
      page.getByRole('alert').filter({ hasText: 'You were signed out' }),
    ).toHaveCount(2);
    await expectVisibleText(page, 'Sync is off');
    await leaveSyncSettings(page);
    await expect(getPromptRow(page, 'Greeting')).toBeVisible();
  });
});
