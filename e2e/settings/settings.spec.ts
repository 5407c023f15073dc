import { expectAccessible } from '../support/accessibility';
import {
  expectView,
  getButton,
  getDialog,
  getPromptRow,
  launchApp,
  openSettings,
  selectMenuItem,
} from '../support/app';
import {
  expectSaveState,
  getBody,
  leaveEditor,
  openNewPrompt,
  setBody,
} from '../support/editor';
import { getRadio, getSwitch, leaveSettings } from '../support/settings';
import { expect, test } from '../support/test';
import { importPrompts } from '../support/transfer';

const DARK_MODE_TEXT = 'rgb(243, 244, 246)';
const LIGHT_MODE_TEXT = 'rgb(17, 24, 39)';

/** Leaves Settings and checks a setting's effect at once, then again after a relaunch. */
async function expectLastingEffect(page, expectEffect) {
  await leaveSettings(page);
  await expectEffect();
  await page.reload();
  await expectEffect();
}

async function pressRepeatedly(page, buttonName, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await getButton(page, buttonName).click();
  }
}

test.beforeEach(({ page }) => launchApp(page));

test('each of the seven sections opens an accessible page', async ({
  page,
}) => {
  await openSettings(page);
  await expectAccessible(page);

  for (const name of [
    'Editor',
    'Appearance',
    'Layout',
    'AI',
    'Sync',
    'Backup',
    'Data',
  ]) {
    await getButton(page, name).click();
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  }
});

test('the font, size and line spacing apply to the editor', async ({
  page,
}) => {
  await openSettings(page, 'Editor');
  await getRadio(page, 'Serif').click();
  await pressRepeatedly(page, 'Increase font size', 5);
  await pressRepeatedly(page, 'Decrease line spacing', 3);

  await expectLastingEffect(page, async () => {
    await openNewPrompt(page);
    await expect(getBody(page)).toHaveCSS('font-family', /Plex ?Serif/);
    await expect(getBody(page)).toHaveCSS('font-size', '20px');
    await expect(getBody(page)).toHaveCSS('line-height', '24px');
    await leaveEditor(page);
  });
});

test('holding a stepper repeats it, up to the end of its range', async ({
  page,
}) => {
  await openSettings(page, 'Editor');
  const increaseButton = getButton(page, 'Increase font size');

  await increaseButton.hover();
  await page.mouse.down();

  await expect(increaseButton).toBeDisabled();
  await expect(page.getByRole('group', { name: 'Font size' })).toContainText(
    '28',
  );
});

test('auto-save waits for the configured interval', async ({ page }) => {
  await openSettings(page, 'Editor');
  await pressRepeatedly(page, 'Increase auto-save interval', 3);
  await page.reload();
  await openNewPrompt(page);

  const editTime = Date.now();
  await setBody(page, 'Some text');
  await expectSaveState(page, 'Editing');
  await expectSaveState(page, 'Saved');

  expect(Date.now() - editTime).toBeGreaterThanOrEqual(6000);
});

test('System follows the device’s mode', async ({ page }) => {
  const message = page.getByText('No prompts yet');
  await expect(message).toHaveCSS('color', LIGHT_MODE_TEXT);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(message).toHaveCSS('color', DARK_MODE_TEXT);
});

for (const [mode, deviceScheme, textColor] of [
  ['Dark', 'light', DARK_MODE_TEXT],
  ['Light', 'dark', LIGHT_MODE_TEXT],
]) {
  test(`${mode} overrides the device’s mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme: deviceScheme });
    await openSettings(page, 'Appearance');

    await getRadio(page, mode).click();

    await expectLastingEffect(page, () =>
      expect(page.getByText('No prompts yet')).toHaveCSS('color', textColor),
    );
  });
}

test('the accent colors a favorite’s star', async ({ page }) => {
  await importPrompts(page, [{ title: 'Mail', body: 'a', favorite: true }]);
  await openSettings(page, 'Appearance');

  await getRadio(page, 'Teal').click();

  const star = getSwitch(page, 'Favorite').locator('[aria-hidden]');
  await expectLastingEffect(page, () =>
    expect(star).toHaveCSS('color', 'rgb(15, 107, 100)'),
  );
});

test('Compact shortens the list’s rows', async ({ page }) => {
  const measureRowHeight = async () =>
    (await getPromptRow(page, 'Mail').boundingBox()).height;
  await importPrompts(page, [{ title: 'Mail', body: 'a' }]);
  const comfortableHeight = await measureRowHeight();
  await openSettings(page, 'Layout');

  await getRadio(page, 'Compact').click();

  await expectLastingEffect(page, async () =>
    expect(await measureRowHeight()).toBeLessThan(comfortableHeight),
  );
});

test('with confirmations off, Delete asks nothing', async ({ page }) => {
  await importPrompts(page, [{ title: 'Mail', body: 'a' }]);
  await openSettings(page, 'Data');
  await getSwitch(page, 'Confirm before deleting').click();
  await page.reload();

  await selectMenuItem(page, 'Library menu', 'Select');
  await getPromptRow(page, 'Mail').click();
  await getButton(page, 'Delete').click();

  await expectView(page, 'All', 0);
  await expect(getDialog(page)).toBeHidden();
});

test('a tap on its label flips a switch', async ({ page }) => {
  await openSettings(page, 'Data');

  await page.getByText('Confirm before deleting').tap();

  await expect(getSwitch(page, 'Confirm before deleting')).not.toBeChecked();
});

test('one damaged stored value falls back alone', async ({ page }) => {
  await openSettings(page, 'Editor');
  await getRadio(page, 'Sans').click();
  await page.evaluate(() => localStorage.setItem('settings.fontSize', '900'));

  await page.reload();
  await openSettings(page, 'Editor');

  await expect(page.getByRole('group', { name: 'Font size' })).toContainText(
    '15',
  );
  await expect(getRadio(page, 'Sans')).toBeChecked();
});
