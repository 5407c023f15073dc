// Steps and locators for History.
import { getButton, getSheet } from './app';
import { selectPromptMenuItem } from './editor';
import { expect } from './test';

/** Newest first. */
export function getVersionRows(page) {
  return page.getByRole('list', { name: 'Versions' }).getByRole('button');
}

/** Starts in the editor. */
export async function openHistory(page) {
  await selectPromptMenuItem(page, 'History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

/** A virtualized list recycles its rows, so their order on screen can differ from that in the DOM. */
export function readRowsInDisplayOrder(rows) {
  return rows.evaluateAll(elements =>
    elements
      .sort(
        (left, right) =>
          left.getBoundingClientRect().top - right.getBoundingClientRect().top,
      )
      .map(element => element.getAttribute('aria-label') ?? element.innerText),
  );
}

/** `sources` are the displayed names, newest first, such as ['AI', 'Edit']. */
export async function expectVersionSources(page, sources) {
  await expect
    .poll(() => readRowsInDisplayOrder(getVersionRows(page)))
    .toEqual(sources.map(source => expect.stringContaining(`${source} ·`)));
}

export async function restoreVersion(page, rowIndex) {
  await getVersionRows(page).nth(rowIndex).click();
  await getButton(getSheet(page), 'Restore').click();
  await expect(getSheet(page)).toBeHidden();
}
