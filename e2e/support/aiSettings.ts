// Steps in Settings → AI.
import { TEST_KEYS } from '../../dev/ai/testKeys';
import { PROVIDER_NAMES } from '../../src/ai/providerMetadata';
import { getButton, getTextbox, openSettings } from './app';
import { expect } from './test';

export async function openProviderSettings(page, kind) {
  await openSettings(page, 'AI');
  await getButton(page, PROVIDER_NAMES[kind]).click();
}

export async function submitKey(page, apiKey) {
  await getTextbox(page, 'API key').fill(apiKey);
  await getButton(page, 'Save key').click();
}

export async function saveKey(page, apiKey) {
  await submitKey(page, apiKey);
  await expect(getTextbox(page, 'API key')).toHaveValue('');
}

/** Starts and ends in the Library. */
export async function addProviderKey(page, kind, apiKey = TEST_KEYS[kind]) {
  await openProviderSettings(page, kind);
  await saveKey(page, apiKey);
  for (const title of [PROVIDER_NAMES[kind], 'AI', 'Settings']) {
    await page.getByRole('heading', { name: title, exact: true }).waitFor();
    await getButton(page, 'Back').click();
  }
}
