// Steps for the list, the drawer and the selection.
import {
  getButton,
  getDialog,
  getPromptRow,
  getPromptRows,
  getTextbox,
  openDrawer,
  selectMenuItem,
} from './app';
import { expect } from './test';

function readTitles(page) {
  // The list recycles rows, so their order on screen differs from their order in the document.
  return getPromptRows(page).evaluateAll(rows =>
    rows
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(row => row.querySelector('[aria-label]').ariaLabel),
  );
}

export async function expectTitles(page, titles) {
  await expect.poll(() => readTitles(page)).toEqual(titles);
}

export async function expectDrawerCounts(page, countsByName) {
  const drawer = await openDrawer(page);
  for (const [name, count] of Object.entries(countsByName)) {
    await expect(
      getButton(drawer, name).getByText(/^[\d,]+$/),
      name,
    ).toHaveText(count.toLocaleString('en-US'));
  }
}

export async function searchFor(page, text) {
  await getTextbox(page, 'Search').fill(text);
}

export async function selectPrompts(page, titles) {
  await selectMenuItem(page, 'Library menu', 'Select');
  for (const title of titles) {
    await getPromptRow(page, title).click();
  }
}

export async function expectSelectedCount(page, count) {
  await expect(
    page.getByRole('heading', { name: `${count} selected`, exact: true }),
  ).toBeVisible();
}

export async function longPressRow(page, title) {
  const row = getPromptRow(page, title);
  await row.hover();
  await page.mouse.down();
  await expect(row.getByRole('checkbox')).toBeChecked();
  await page.mouse.up();
}

/** Drags a finger across the row; a positive `distance` is to the right. */
export async function swipeRow(page, title, distance) {
  const { x, y, width, height } = await getPromptRow(page, title).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + (distance * step) / stepCount, y: y + height / 2 },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export function getBulkButton(page, name) {
  return getButton(page.getByRole('toolbar', { name: 'Bulk actions' }), name);
}

export function getCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export async function confirmDialog(page, buttonName) {
  await getButton(getDialog(page), buttonName).click();
}

export async function submitName(page, name) {
  await getTextbox(getDialog(page), 'Name').fill(name);
  await page.keyboard.press('Enter');
}

export async function undoFromToast(page) {
  await getButton(page.getByRole('status'), 'Undo').click();
}

/** Records titled "Prompt 1" to "Prompt <count>", which the default sort lists in that order. */
export function buildNumberedPrompts(count) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Prompt ${index + 1}`,
    body: `Body ${index + 1}`,
    updatedAt: Date.UTC(2026, 0, 1) - index * 60_000,
  }));
}

export async function scrollListTo(page, title) {
  await page.getByRole('list', { name: 'Prompts' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getPromptRow(page, title)).toBeInViewport({
      ratio: 1,
      timeout: 1_000,
    });
  }).toPass({ intervals: [0] });
}
