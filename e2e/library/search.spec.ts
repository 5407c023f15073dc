import {
  expectView,
  getButton,
  getPromptRow,
  getTextbox,
  launchWithSampleLibrary,
  openView,
} from '../support/app';
import { expectTitles, searchFor } from '../support/library';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => launchWithSampleLibrary(page));

const EXPECTED_TITLES_BY_SEARCH = {
  ngineer: ['Pull request review'],
  CAFE: ['Café menu'],
  翻译: ['翻译助手'],
  'c++': ['C++ crash triage'],
  '{{tone}}': ['Launch email'],
  '%': ['Café menu'],
  _: [],
  seo: ['Landing page hero'],
  '"three lists"': ['Weekly status update'],
  '"lists three"': [],
};

test('search is exact over titles, bodies and tags', async ({ page }) => {
  for (const [search, titles] of Object.entries(EXPECTED_TITLES_BY_SEARCH)) {
    await searchFor(page, search);
    await expectTitles(page, titles);
    await expectView(page, 'All', titles.length);
  }
});

test('title matches come first, as the user types', async ({ page }) => {
  await getTextbox(page, 'Search').pressSequentially('summary');

  await expectTitles(page, [
    'Meeting summary',
    'Paper summary',
    'Pull request review',
  ]);
});

test('the second line is the matching passage, highlighted', async ({
  page,
}) => {
  await searchFor(page, 'JARGON');

  await expect(
    getPromptRow(page, 'Launch email').getByTestId('search-match'),
  ).toHaveText('jargon');
});

test('no results in a category offers to search All', async ({ page }) => {
  await openView(page, 'Personal');
  await searchFor(page, 'regex');
  await getButton(page, 'Search all prompts').click();

  await expectTitles(page, ['Explain this regex']);
});

test('Clear search restores the list', async ({ page }) => {
  await searchFor(page, 'regex');
  await expectView(page, 'All', 1);
  await getButton(page, 'Clear search').click();

  await expectView(page, 'All', 16);
});
