import {
  expectToast,
  getButton,
  getSheet,
  launchWithSampleLibrary,
  openView,
} from '../support/app';
import {
  expectDrawerCounts,
  expectTitles,
  getBulkButton,
  selectPrompts,
} from '../support/library';
import { expect, test } from '../support/test';

const TITLES = [
  'Weekly status update',
  'Explain this regex',
  'Kickoff agenda',
  'Polite follow-up',
  'Decision memo',
];

test('five selected prompts move to Work, and Uncategorized drops by five', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await launchWithSampleLibrary(page);
  await expectDrawerCounts(page, { Uncategorized: 6, Work: 7 });
  await openView(page, 'Uncategorized');

  await selectPrompts(page, TITLES);
  await getBulkButton(page, 'Move').click();
  await getButton(getSheet(page), 'Work').click();

  await expectToast(page, 'Moved 5 prompts to Work');
  await expectDrawerCounts(page, { Uncategorized: 1, Work: 12 });
  await openView(page, 'Work');
  await expectTitles(page, expect.arrayContaining(TITLES));
});
