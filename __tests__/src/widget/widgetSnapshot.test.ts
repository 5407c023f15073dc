import { range } from 'es-toolkit';
import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { recordPromptUse } from '../../../src/db/quickAccess';
import { createPrompt } from '../../../src/db/savePrompt';
import { trashPrompts } from '../../../src/db/trash';
import { recordWidgetCopies } from '../../../src/widget/recordWidgetCopies';
import {
  buildWidgetSnapshot,
  MAX_WIDGET_BODY_LENGTH,
  MAX_WIDGET_FAVORITE_COUNT,
} from '../../../src/widget/widgetSnapshot';

let db;

beforeEach(async () => {
  db = await openNodeLibrary();
});

afterEach(() => db.close());

function buildSnapshot() {
  return buildWidgetSnapshot(db, 'secret');
}

function createFavorite(title, body = 'Body') {
  return createPrompt(db, { title, body, isFavorite: true });
}

async function getRecentTitles() {
  return (await buildSnapshot()).recent.map(prompt => prompt.title);
}

it('has the format that the native widgets parse', async () => {
  const id = await createFavorite('Greeting', 'Hi {{name}}');
  await createPrompt(db, { title: 'Never starred or copied', body: 'Body' });

  expect(await buildSnapshot()).toEqual({
    formatVersion: 1,
    favorites: [
      {
        id,
        title: 'Greeting',
        body: 'Hi {{name}}',
        copyLink: `app://prompt/${id}?copySecret=secret`,
      },
    ],
    recent: [],
  });
});

it('lists the 10 most recently used prompts, newest first', async () => {
  for (const usedAt of range(1, 13)) {
    const id = await createPrompt(db, { title: `${usedAt}`, body: 'Body' });
    await recordPromptUse(db, id, usedAt);
  }

  expect(await getRecentTitles()).toEqual(range(12, 2, -1).map(String));
});

it('limits the number of favorites', async () => {
  for (const index of range(MAX_WIDGET_FAVORITE_COUNT + 1)) {
    await createFavorite(`Favorite ${index}`);
  }

  expect((await buildSnapshot()).favorites).toHaveLength(
    MAX_WIDGET_FAVORITE_COUNT,
  );
});

it('omits a trashed prompt from both lists', async () => {
  const id = await createFavorite('Trashed');
  await recordPromptUse(db, id);
  await trashPrompts(db, [id]);

  expect(await buildSnapshot()).toMatchObject({ favorites: [], recent: [] });
});

it('omits a body over the limit instead of truncating it', async () => {
  const longestBody = 'x'.repeat(MAX_WIDGET_BODY_LENGTH);
  await createFavorite('At the limit', longestBody);
  await createFavorite('Over the limit', `${longestBody}x`);

  expect((await buildSnapshot()).favorites).toMatchObject([
    { body: longestBody },
    { body: null },
  ]);
});

it('labels an untitled prompt with its first line', async () => {
  await createFavorite('', '# Summarize this\nin two lines');

  expect((await buildSnapshot()).favorites).toMatchObject([
    { title: 'Summarize this' },
  ]);
});

it('orders a copy made in the widget by the time of the copy', async () => {
  const widgetPromptId = await createFavorite('Copied in the widget');
  await recordPromptUse(db, await createFavorite('Copied in the app'), 2_000);

  await recordWidgetCopies(db, {
    takeCopyEvents: async () => [{ promptId: widgetPromptId, copiedAt: 1_000 }],
  });

  expect(await getRecentTitles()).toEqual([
    'Copied in the app',
    'Copied in the widget',
  ]);
});
