import { TEST_KEYS } from '../../dev/ai/testKeys';
import { expectAccessible } from '../support/accessibility';
import {
  openProviderSettings,
  saveKey,
  submitKey,
} from '../support/aiSettings';
import {
  expectToast,
  getButton,
  getDialog,
  getSheet,
  getTextbox,
  launchApp,
  openSettings,
} from '../support/app';
import { expect, getDevAddresses, test } from '../support/test';

function getModelSearch(page) {
  return getTextbox(page, 'Find or enter a model');
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openProviderSettings(page, 'google');
});

test('a saved key and a chosen model survive a relaunch', async ({ page }) => {
  await saveKey(page, ` ${TEST_KEYS.google} `);
  await expect(page.getByText('Accepted by Google')).toBeVisible();
  await getButton(page, 'Model').click();
  await getModelSearch(page).fill('FLASH 3.8');
  await expect(page.getByRole('radio')).toHaveText(['gemini-3.8-flash']);
  await page.getByRole('radio').click();

  await page.reload();
  await openSettings(page, 'AI');
  await expect(getButton(page, 'Google')).toContainText(
    'gemini-3.8-flash · Key ending 5e8c',
  );
});

test('a rejected key stays in the field and leaves the saved key', async ({
  page,
}) => {
  await saveKey(page, TEST_KEYS.google);
  await submitKey(page, 'wrong-key');

  await expect(page.getByRole('alert')).toContainText('Key rejected');
  await expect(getTextbox(page, 'API key')).toHaveValue('wrong-key');
  await expect(
    page.getByText('Key ending 5e8c', { exact: true }),
  ).toBeVisible();
});

test('a key that cannot be checked replaces the saved one only after a question', async ({
  page,
}) => {
  await saveKey(page, TEST_KEYS.google);
  await submitKey(page, 'test-google-busy');
  await getButton(getDialog(page), 'Cancel').click();
  await expect(
    page.getByText('Key ending 5e8c', { exact: true }),
  ).toBeVisible();

  await getButton(page, 'Save key').click();
  await getButton(getDialog(page), 'Replace').click();
  await expectToast(page, 'Key saved, but it couldn’t be checked');
  await expect(
    page.getByText('Key ending busy', { exact: true }),
  ).toBeVisible();
});

test('a removed key is no longer listed', async ({ page }) => {
  await saveKey(page, TEST_KEYS.google);
  await getButton(page, 'Remove key').click();
  await getButton(getDialog(page), 'Remove').click();
  await expectToast(page, 'Key removed');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Google')).toContainText('No key');
});

test('leaving with an unsaved key asks first', async ({ page }) => {
  await getTextbox(page, 'API key').fill(TEST_KEYS.google);
  await getButton(page, 'Back').click();
  await expect(getDialog(page)).toContainText('Discard this key?');
});

test('an unreadable keychain entry asks for the key again', async ({
  page,
}) => {
  await saveKey(page, TEST_KEYS.google);
  await page.addInitScript(() => {
    if (window === window.top) {
      crypto.subtle.decrypt = () => Promise.reject(new Error('Unreadable'));
    }
  });
  await page.reload();

  await openProviderSettings(page, 'google');
  await expect(page.getByRole('alert')).toContainText('enter it again');
});

test('a model that the vendor does not list can be entered', async ({
  page,
}) => {
  await saveKey(page, TEST_KEYS.google);
  await getButton(page, 'Model').click();
  await getModelSearch(page).fill('gemini-9-preview');
  await getButton(page, 'Use “gemini-9-preview”').click();

  await expect(getButton(page, 'Model')).toContainText('gemini-9-preview');
  await expect(
    page.getByText('Google doesn’t list gemini-9-preview'),
  ).toBeVisible();
});

test('a model list that failed to load can be retried', async ({ page }) => {
  await page.route(`${getDevAddresses().vendorUrls.google}/**`, route =>
    route.abort(),
  );
  await saveKey(page, TEST_KEYS.google);
  await getButton(page, 'Model').click();
  await expect(getSheet(page).getByRole('alert')).toContainText(
    'Can’t reach the provider',
  );

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('radio')).toHaveCount(5);
});

test('the provider list, a provider’s page and the model sheet are accessible', async ({
  page,
}) => {
  await saveKey(page, TEST_KEYS.google);
  await expectAccessible(page);

  await getButton(page, 'Model').click();
  await expect(page.getByRole('radio')).toHaveCount(5);
  await expectAccessible(page);

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'New preset')).toBeVisible();
  await expectAccessible(page);
});
