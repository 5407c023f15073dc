import { expectAccessible } from '../support/accessibility';
import {
  expectToast,
  expectView,
  getButton,
  getDialog,
  getPromptRow,
  launchApp,
  openSettings,
  openView,
  readClipboard,
} from '../support/app';
import {
  createPrompt,
  getTitle,
  leaveEditor,
  selectPromptMenuItem,
} from '../support/editor';
import {
  launchWithLink,
  openLinkInRunningApp,
  readWidgetSnapshot,
} from '../support/links';
import { expect, test } from '../support/test';

const PROMPT = { title: 'Linked', body: 'The linked body' };

/** Ends in the library, with one favorite and no open tab. */
async function launchWithFavorite(page) {
  await launchApp(page);
  await createPrompt(page, PROMPT);
  await selectPromptMenuItem(page, 'Favorite');
  await expect
    .poll(() => readWidgetSnapshot(page))
    .toMatchObject({ favorites: [PROMPT] });
  await getButton(page, 'Close tab').click();
  await expect(getTitle(page)).toBeHidden();
  const [{ id, copyLink }] = (await readWidgetSnapshot(page)).favorites;
  return { link: `app://prompt/${id}`, copyLink };
}

async function trashPrompt(page) {
  await getPromptRow(page, PROMPT.title).click();
  await selectPromptMenuItem(page, 'Delete');
  await getButton(getDialog(page), 'Delete').click();
  await expectView(page, 'All', 0);
}

function expectNotFound(page) {
  return expect(
    page.getByRole('heading', { name: 'Prompt not found' }),
  ).toBeVisible();
}

test.describe('a prompt link', () => {
  test('leads Back to the library after a cold start', async ({ page }) => {
    const { link } = await launchWithFavorite(page);

    await launchWithLink(page, link);
    await leaveEditor(page);

    await expectView(page, 'All', 1);
  });

  test('leads Back to the library when it arrives in Settings', async ({
    page,
  }) => {
    const { link } = await launchWithFavorite(page);
    await openSettings(page, 'Appearance');

    await openLinkInRunningApp(page, link);
    await expect(getTitle(page)).toHaveValue(PROMPT.title);
    await leaveEditor(page);

    await expectView(page, 'All', 1);
  });

  test('closes an open sheet', async ({ page }) => {
    const { link } = await launchWithFavorite(page);
    await getButton(page, 'Quick access').click();
    await expect(page.getByRole('dialog')).toBeVisible();

    await openLinkInRunningApp(page, link);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getTitle(page)).toHaveValue(PROMPT.title);
  });

  test('opens beside the list in a wide window', async ({ page }) => {
    const { link } = await launchWithFavorite(page);
    await page.setViewportSize({ width: 1280, height: 800 });

    await launchWithLink(page, link);

    await expect(getTitle(page)).toHaveValue(PROMPT.title);
    await expectView(page, 'All', 1);
  });

  test('shows "Prompt not found" for a purged prompt', async ({ page }) => {
    const { link } = await launchWithFavorite(page);
    await trashPrompt(page);
    await openView(page, 'Trash');
    await getButton(page, 'Delete forever').click();
    await getButton(getDialog(page), 'Delete forever').click();
    await expectView(page, 'Trash', 0);

    await openLinkInRunningApp(page, link);

    await expectNotFound(page);
  });

  test('shows "Prompt not found" when it is malformed', async ({ page }) => {
    await launchApp(page);

    await launchWithLink(page, 'app://prompt/');

    await expectNotFound(page);
  });
});

test.describe('"Prompt not found"', () => {
  test('leads to the library on a first launch', async ({ page }) => {
    await launchWithLink(page, 'app://prompt/unknown');

    await getButton(page, 'Open library').click();

    await expectView(page, 'All', 0);
  });

  test('is accessible', async ({ page }) => {
    await launchWithLink(page, 'app://prompt/unknown');
    await expectNotFound(page);

    await expectAccessible(page);
  });
});

test.describe("the widget's link", () => {
  test('copies the prompt after a cold start', async ({ page }) => {
    const { copyLink } = await launchWithFavorite(page);

    await launchWithLink(page, copyLink);

    await expectToast(page, 'Copied');
    expect(await readClipboard(page)).toBe(PROMPT.body);
  });

  test('only opens the prompt when its secret is wrong', async ({ page }) => {
    const { copyLink } = await launchWithFavorite(page);

    await openLinkInRunningApp(page, `${copyLink}0`);

    await expect(getTitle(page)).toHaveValue(PROMPT.title);
    expect((await readWidgetSnapshot(page)).recent).toEqual([]);
  });

  test('only opens a prompt that has left the widget for Trash', async ({
    page,
  }) => {
    const { copyLink } = await launchWithFavorite(page);
    await trashPrompt(page);
    await expect
      .poll(() => readWidgetSnapshot(page))
      .toMatchObject({ favorites: [] });

    await openLinkInRunningApp(page, copyLink);

    await expect(getButton(page, 'Restore')).toBeVisible();
  });
});
