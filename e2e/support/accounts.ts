// Steps for signing in and syncing.
import { readEmailCode } from '../../dev/mailboxStandIn';
import { generateEmail } from '../../dev/testAccounts';
import {
  getButton,
  getDialog,
  getPromptRow,
  getSheet,
  getTextbox,
  openSettings,
  openView,
} from './app';
import { createPrompt, expectBody } from './editor';
import { getVersionRows, openHistory } from './history';
import { expect, getDevAddresses } from './test';

export function readMailedCode(email) {
  return readEmailCode(getDevAddresses().mailboxUrl, email);
}

/** Starts on the sign-in screen, and returns the mailed code. */
export async function requestCode(page, email) {
  await getButton(page, 'Continue with email').click();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTextbox(page, 'Code')).toBeVisible();
  return readMailedCode(email);
}

export async function submitCode(page, code) {
  await getTextbox(page, 'Code').fill(code);
  await getButton(page, 'Sign in').click();
}

/** A fresh install that signs in at its first launch. */
export async function launchSignedIn(page, email = generateEmail()) {
  await page.goto('/');
  await submitCode(page, await requestCode(page, email));
  await expect(getButton(page, 'New prompt')).toBeVisible();
}

/** Signs both devices in to one account, and ends with the prompt open on both. */
export async function launchWithSharedPrompt(page, secondPage, prompt) {
  const email = generateEmail();
  await launchSignedIn(page, email);
  await launchSignedIn(secondPage, email);
  await createPrompt(page, prompt);
  await getPromptRow(secondPage, prompt.title).click();
  await expectBody(secondPage, prompt.body);
}

export function openSyncSettings(page) {
  return openSettings(page, 'Sync');
}

/** Returns from Settings → Sync to the library. */
export async function leaveSyncSettings(page) {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getButton(page, 'Back').click();
  await openView(page, 'All');
}

/** Starts in Settings → Sync. */
export async function turnOnSync(page, email) {
  await getButton(page, 'Turn on sync').click();
  await submitCode(page, await requestCode(page, email));
}

/** Starts and ends in Settings → Sync. */
export async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(getDialog(page), 'Sign out').click();
  await expectVisibleText(page, 'Sync is off');
}

/** Ignores the screens underneath, where the drawer displays the sync state too. */
export async function expectVisibleText(page, text) {
  await expect(
    page
      .getByText(text, { exact: true })
      .and(page.locator(':not([aria-hidden="true"] *)')),
  ).toBeVisible();
}

/** Routes the page's HTTP requests to our backend, for `path` and below. */
export function routeBackend(page, path, handler) {
  const prefix = getDevAddresses().backendUrl + path;
  return page.route(url => url.href.startsWith(prefix), handler);
}

/** Leaves requests unanswered until the returned function is called. */
export async function suspendBackend(page, path) {
  let resumeBackend;
  const resumption = new Promise(resolve => (resumeBackend = resolve));
  await routeBackend(page, path, async route => {
    await resumption;
    await route.continue();
  });
  return resumeBackend;
}

export function getMergeBadge(page, title) {
  return getPromptRow(page, title).getByRole('img', {
    name: 'Edited on two devices',
  });
}

/** Starts in the editor, and ends with the only merge version open. */
export async function expectMergeVersion(page, text) {
  await openHistory(page);
  await getVersionRows(page).filter({ hasText: 'Merge' }).click();
  await expect(getSheet(page)).toContainText(text);
}
