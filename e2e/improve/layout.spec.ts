import { range } from 'es-toolkit';
import { getSheet, getTextbox, launchApp } from '../support/app';
import { createPrompt } from '../support/editor';
import {
  acceptSuggestion,
  getAcceptButton,
  getOption,
  getSubmitButton,
  openImproveSheet,
  requestSuggestion,
} from '../support/improve';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchApp(page));

test('two unrelated 32,000-character texts render only their visible rows', async ({
  page,
}) => {
  const body = range(2_000)
    .map(index => `Rule ${index}: be precise.`)
    .join('\n')
    .slice(0, 32_000);
  await createPrompt(page, { body });
  await requestSuggestion(page, {
    instruction: '[stand-in:unrelated] [stand-in:delay=0]',
  });

  for (const view of ['Compare', 'Changes']) {
    await getOption(page, view).click();
    await expect(getSheet(page)).toContainText('Rule');
    expect((await getSheet(page).innerText()).length).toBeLessThan(16_000);
  }
  await acceptSuggestion(page);
});

test.describe('at 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ page }) => createPrompt(page, { body: 'Write poems.' }));

  test('Compare stacks', async ({ page }) => {
    await requestSuggestion(page, { preset: 'Shorter' });
    const original = await getSheet(page)
      .getByText('Write poems.')
      .boundingBox();
    const suggestion = await getSheet(page)
      .getByText('Draft poems.')
      .boundingBox();
    expect(suggestion.x).toBe(original.x);
    await expect(getAcceptButton(page)).toBeInViewport({ ratio: 1 });
  });

  test('the Instruction field and its button fit in the height that a keyboard leaves', async ({
    page,
  }) => {
    await openImproveSheet(page);
    await getTextbox(page, 'Instruction').click();
    await page.setViewportSize({ width: 320, height: 315 });
    await expect(getTextbox(page, 'Instruction')).toBeInViewport({ ratio: 1 });
    await expect(getSubmitButton(page)).toBeInViewport({ ratio: 1 });
  });
});
