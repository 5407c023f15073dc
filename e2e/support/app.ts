// Steps and locators that tests of every screen share.
import { expect } from './test';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** The topmost open sheet. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

/** The topmost confirmation or name dialog. */
export function getDialog(page) {
  return page.getByRole('alertdialog').last();
}

export async function selectMenuItem(page, menuName, itemName) {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}

export async function expectToast(page, text) {
  await expect(
    page.getByRole('status').filter({ hasText: text }),
  ).toBeVisible();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
