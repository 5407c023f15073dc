import { generateEmail } from '../../dev/testAccounts';
import { expectAccessible } from '../support/accessibility';
import {
  expectVisibleText,
  launchSignedIn,
  openSyncSettings,
  readMailedCode,
  requestCode,
  routeBackend,
  submitCode,
  suspendBackend,
} from '../support/accounts';
import {
  expectToast,
  expectView,
  getButton,
  getTextbox,
  launchApp,
} from '../support/app';
import { expect, test } from '../support/test';

test('the sign-in screen appears only at the first launch', async ({
  page,
}) => {
  await launchApp(page);
  await page.reload();
  await expectView(page, 'All', 0);
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider}'s test login signs in`, async ({ page }) => {
    await page.goto('/');
    await getButton(page, `Continue with ${provider}`).click();
    await openSyncSettings(page);
    await expectVisibleText(page, `Signed in with ${provider}`);
    await expectVisibleText(page, 'Up to date');
  });
}

test('an e-mail session survives a relaunch', async ({ page }) => {
  const email = generateEmail();
  await launchSignedIn(page, email);
  await page.reload();
  await openSyncSettings(page);
  await expectVisibleText(page, email);
  await expectVisibleText(page, 'Up to date');
});

test.describe('at the first launch', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('an invalid address is explained beside the field', async ({ page }) => {
    await getButton(page, 'Continue with email').click();
    await getTextbox(page, 'Email').fill('name@');
    await getTextbox(page, 'Email').press('Enter');
    await expect(page.getByRole('alert')).toContainText(
      'Enter an email address',
    );
  });

  test('a wrong code can be corrected', async ({ page }) => {
    const code = await requestCode(page, generateEmail());
    await submitCode(page, code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText(
      'That code isn’t right',
    );
    await submitCode(page, code);
    await expectView(page, 'All', 0);
  });

  test('a second code signs in', async ({ page }) => {
    const email = generateEmail();
    await requestCode(page, email);
    await getButton(page, 'Send a new code').click();
    await expectToast(page, 'We sent a new code');
    await submitCode(page, await readMailedCode(email));
    await expectView(page, 'All', 0);
  });

  test('the back button returns to the typed address', async ({ page }) => {
    const email = generateEmail();
    await requestCode(page, email);
    await page.keyboard.press('Escape');
    await expect(getTextbox(page, 'Email')).toHaveValue(email);
  });

  test('an unreachable server is reported', async ({ page }) => {
    await routeBackend(page, '/', route => route.abort());
    await getButton(page, 'Continue with Google').click();
    await expect(page.getByRole('alert')).toContainText(
      'Can’t reach the server',
    );
  });

  test('"Use without sync" abandons a sign-in that is still waiting', async ({
    page,
  }) => {
    const resumeBackend = await suspendBackend(page, '/auth/session');
    await getButton(page, 'Continue with Google').click();
    await getButton(page, 'Use without sync').click();
    await openSyncSettings(page);

    const revocation = page.waitForResponse('**/auth/sign-out');
    resumeBackend();
    await revocation;

    await expectVisibleText(page, 'Sync is off');
  });

  test('each step is accessible', async ({ page }) => {
    await expect(getButton(page, 'Use without sync')).toBeVisible();
    await expectAccessible(page);
    await requestCode(page, generateEmail());
    await submitCode(page, '1');
    await expectAccessible(page);
    await getButton(page, 'Back').click();
    await expectAccessible(page);
  });
});
