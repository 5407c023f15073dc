// Steps for the Settings screens.
import { getButton } from './app';
import { expect } from './test';

export function getRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true });
}

export function getSwitch(scope, name) {
  return scope.getByRole('switch', { name, exact: true });
}

/** Returns from a Settings page to the Library. */
export async function leaveSettings(page) {
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Appearance')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Library menu')).toBeVisible();
}
