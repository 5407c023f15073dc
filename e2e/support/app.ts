// Steps and locators that tests of every screen share.
import samplePrompts from '../../dev/samplePrompts.json';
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

/** A fresh install, without sync. */
export async function launchApp(page) {
  await page.goto('/');
  await getButton(page, 'Use without sync').click();
  await expectView(page, 'All', 0);
}

export async function launchWithSampleLibrary(page) {
  await page.goto('/?sample');
  await expectView(page, 'All', samplePrompts.length);
}

/** Expects the Library's header to show this view and count. */
export async function expectView(page, name, promptCount) {
  await expect(
    page.getByRole('heading', {
      name: `${name} ${promptCount.toLocaleString('en-US')}`,
      exact: true,
    }),
  ).toBeVisible();
}

export function getDrawer(page) {
  return page.getByRole('navigation', { name: 'Library' });
}

/** Returns the drawer, opening it unless it is open or a permanent column. */
export async function openDrawer(page) {
  const drawer = getDrawer(page);
  const openButton = getButton(page, 'Open drawer');
  await expect(drawer.or(openButton)).toBeVisible();
  if (await openButton.isVisible()) {
    await openButton.click();
  }
  return drawer;
}

/** Opens a collection, category or tag from the drawer. */
export async function openView(page, name) {
  await getButton(await openDrawer(page), name).click();
}

export async function openSettings(page, section) {
  await getButton(await openDrawer(page), 'Settings').click();
  if (section) {
    await getButton(page, section).click();
  }
}

export function getPromptRows(page) {
  return page.getByRole('list', { name: 'Prompts' }).getByRole('listitem');
}

/** Clicking it opens the prompt; it contains the Favorite switch and the Copy button. */
export function getPromptRow(page, title) {
  return getPromptRows(page).filter({
    has: page.getByLabel(title, { exact: true }),
  });
}
