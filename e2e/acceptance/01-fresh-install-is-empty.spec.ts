import { launchApp } from '../support/app';
import { expectDrawerCounts } from '../support/library';
import { expect, test } from '../support/test';

test('a fresh install shows the empty state, and All shows 0', async ({
  page,
}) => {
  await launchApp(page);

  await expect(
    page.getByText('No prompts yet — create your first'),
  ).toBeVisible();
  await expectDrawerCounts(page, { All: 0 });
});
