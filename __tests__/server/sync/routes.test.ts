import { sql } from 'kysely';
import { buildItem, buildSaveItem } from '../../../dev/sync/buildItems';
import { createNodeTransport } from '../../../dev/sync/nodeTransport';
import { insertTestSession } from '../../../dev/testAccounts';
import {
  MAX_SYNC_MESSAGE_BYTES,
  MAX_TITLE_LENGTH,
} from '../../../src/core/limits';
import { UnknownStampError } from '../../../src/core/sync/messages';
import { createSyncClient } from '../../support/syncClient';
import { startTestServer } from '../../support/testServer';

const TEXT = { title: 'Title', body: 'Body' };

let server;
let session;
let client;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  session = await insertTestSession(server.db);
  client = createSyncClient(server.url, session);
});

test('a conflict gives 409 with the remote record, and the other items are committed', async () => {
  const first = buildSaveItem({ promptId: 'prompt', text: TEXT });
  const second = buildSaveItem({
    promptId: 'prompt',
    text: { title: '', body: 'Other' },
  });
  const { status, data } = await client.push([first, second]);
  expect(status).toBe(409);
  expect(data).toMatchObject({
    acceptedIds: [first.id],
    conflicts: [
      {
        itemId: second.id,
        reason: 'textConflict',
        record: {
          id: 'prompt',
          fields: { currentVersionId: first.payload.versionId },
        },
      },
    ],
  });
});

test('a repeated push gets the same response', async () => {
  const items = [
    buildSaveItem({ promptId: 'prompt', text: TEXT }),
    buildItem('prompt', { action: 'trashPrompt', heldVersionIds: [] }),
  ];
  const { data } = await client.push(items);
  expect((await client.push(items)).data).toEqual(data);
});

test.each([
  [
    'a title over the limit',
    buildSaveItem({
      text: { title: 'x'.repeat(MAX_TITLE_LENGTH + 1), body: '' },
    }),
    'title',
  ],
  [
    'an unknown action',
    { ...buildSaveItem({ text: TEXT }), payload: { action: 'constructor' } },
    'action',
  ],
  [
    'a table that does not match',
    { ...buildSaveItem({ text: TEXT }), table: 'tags' },
    'table',
  ],
  [
    'a link id without a tag',
    buildItem('prompt', { action: 'deleteLink' }),
    'recordId',
  ],
  [
    'a tag id that is not derived',
    buildItem('tag', {
      action: 'createTag',
      fields: { name: 'work', color: 'blue' },
    }),
    'tag id',
  ],
])(
  'an item with %s is refused alone',
  async (_name, invalidItem, expectedText) => {
    const validItem = buildSaveItem({ text: TEXT });
    expect((await client.push([invalidItem, validItem])).data).toMatchObject({
      acceptedIds: [validItem.id],
      invalidItems: [
        {
          id: invalidItem.id,
          errorMessage: expect.stringContaining(expectedText),
        },
      ],
    });
  },
);

test.each([
  [[]],
  [null],
  [[{ id: 'a' }]],
  [[{ ...buildSaveItem({ text: TEXT }), recordId: 'a\0' }]],
])('malformed item list %# gives 400', async items => {
  expect((await client.push(items)).status).toBe(400);
});

test.each([undefined, -1, 1.5, 'abc', '9'.repeat(30)])(
  'since=%s gives 400',
  async since => {
    expect((await client.pull({ since })).status).toBe(400);
  },
);

test('a request over the size limit gives 413 before its body is read', async () => {
  const { status } = await server.http.post('/sync/push', '{}', {
    headers: {
      Authorization: `Bearer ${session.accessToken}`,
      'Content-Type': 'application/json',
      'Content-Length': MAX_SYNC_MESSAGE_BYTES + 1,
    },
  });
  expect(status).toBe(413);
});

test('NUL and an unpaired surrogate are stored unchanged', async () => {
  const text = { title: 'a\0\ud83d', body: 'b\0\ud83d \\u0000 😀' };
  await client.push([buildSaveItem({ text })]);
  const { records } = (await client.pull()).data;
  expect(
    records.find(({ table }) => table === 'versions').fields,
  ).toMatchObject(text);
});

test('a purged prompt leaves no text in the database', async () => {
  const save = buildSaveItem({
    promptId: 'prompt',
    text: { title: 'secret', body: 'secret' },
  });
  const heldVersionIds = [save.payload.versionId];
  await client.push([save]);
  await client.push([
    buildItem('prompt', { action: 'trashPrompt', heldVersionIds }),
    buildItem('prompt', { action: 'purgePrompt', heldVersionIds }),
  ]);
  const { rows } =
    await sql`select * from sync_records where account_id = ${session.account.id}`.execute(
      server.db,
    );
  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain('secret');
});

test.each([
  ['push', { deviceId: 'device', items: [buildSaveItem({ text: TEXT })] }],
  ['pull', { since: 0 }],
])(
  'a %s with an unknown stamp reaches the app as UnknownStampError',
  async (method, request) => {
    await client.pushNewPrompt('Body');
    const transport = await createNodeTransport(server.url, session);
    await expect(
      transport[method]({ ...request, stamp: 'unknown' }),
    ).rejects.toThrow(UnknownStampError);
  },
);
