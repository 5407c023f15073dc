import { expectAccessible } from '../support/accessibility';
import {
  getButton,
  getPromptRow,
  getSheet,
  launchApp,
  openSettings,
  openView,
  selectMenuItem,
} from '../support/app';
import { getRadio, getSwitch } from '../support/settings';
import { expect, test } from '../support/test';
import {
  exportLibrary,
  importPrompts,
  submitExport,
} from '../support/transfer';

test.beforeEach(({ page }) => launchApp(page));

test.describe('the scope', () => {
  function getTitles({ text }) {
    return JSON.parse(text)
      .prompts.map(prompt => prompt.title)
      .sort();
  }

  test.beforeEach(({ page }) =>
    importPrompts(page, [
      { title: 'Alpha', body: 'a', favorite: true },
      { title: 'Beta', body: 'b' },
    ]),
  );

  test('is the current collection by default', async ({ page }) => {
    await openView(page, 'Favorites');

    expect(getTitles(await exportLibrary(page, 'JSON'))).toEqual(['Alpha']);
  });

  test('is the selection when there is one', async ({ page }) => {
    await selectMenuItem(page, 'Library menu', 'Select');
    await getPromptRow(page, 'Beta').click();
    await selectMenuItem(page, 'More', 'Export');

    expect(getTitles(await submitExport(page, 'JSON'))).toEqual(['Beta']);
  });

  test('can be widened to all prompts with their versions', async ({
    page,
  }) => {
    await openView(page, 'Favorites');
    await selectMenuItem(page, 'Library menu', 'Export');
    await getRadio(page, 'All prompts').click();
    await getSwitch(page, 'Include versions').click();
    await expectAccessible(page);

    const file = await submitExport(page, 'JSON');

    expect(getTitles(file)).toEqual(['Alpha', 'Beta']);
    expect(JSON.parse(file.text).prompts[0].versions).toHaveLength(1);
  });
});

test('the HTML page displays markup in a prompt as text', async ({
  page,
  secondPage,
}) => {
  const title = '<b>Bold</b> & co';
  const body = '\n</pre><script>document.title = "ran"</script>\n  <img src=x>';
  await importPrompts(page, [{ title, body }]);

  await secondPage.setContent((await exportLibrary(page, 'HTML')).text);

  await expect(secondPage.getByRole('heading', { level: 2 })).toHaveText(title);
  expect(await secondPage.locator('pre').textContent()).toBe(body);
  await expect(secondPage.locator('script, img, b')).toHaveCount(0);
});

test('exporting an empty library says that there is nothing to export', async ({
  page,
}) => {
  await openSettings(page, 'Data');
  await getButton(page, 'Export').click();

  await getButton(getSheet(page), 'Export').click();

  await expect(getSheet(page).getByRole('alert')).toContainText(
    'There are no prompts to export.',
  );
});
