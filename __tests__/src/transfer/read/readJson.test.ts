import { CHUNK_BYTES } from '../../../../src/transfer/read/readText';
import { parseFile, READ_TIME } from '../../../support/transfer';

function parseJsonValue(value) {
  return parseFile('prompts.json', JSON.stringify(value));
}

describe('other apps’ files', () => {
  test.each([
    [
      'a list of acts',
      [{ act: 'Tutor', prompt: 'Teach ${Topic:math}' }],
      [{ title: 'Tutor', body: 'Teach ${Topic:math}', createdAt: READ_TIME }],
    ],
    [
      'Raycast',
      [{ name: 'Greet', text: 'Hi {argument}', keyword: ';hi' }],
      [{ title: 'Greet', body: 'Hi {argument}' }],
    ],
    [
      'Open WebUI',
      [
        {
          command: 'sum',
          name: 'Sum',
          content: 'Sum up',
          tags: ['work', { name: 'short' }],
          created_at: 1700000000,
          updated_at: 1700000060,
        },
      ],
      [
        {
          title: 'Sum',
          body: 'Sum up',
          tags: ['work', 'short'],
          createdAt: 1700000000000,
          updatedAt: 1700000060000,
        },
      ],
    ],
    [
      'earlier Open WebUI',
      [
        {
          command: '/sum',
          title: 'Sum',
          content: 'Sum up',
          timestamp: 1700000000,
        },
      ],
      [{ title: 'Sum', createdAt: 1700000000000, updatedAt: 1700000000000 }],
    ],
    [
      'My-Prompt-Manager',
      {
        categories: ['UI/UX'],
        prompts: [
          { id: 1, title: 'A', content: 'a', category: 'UI/UX' },
          { id: 2, title: 'B', content: 'b', category: 'Uncategorized' },
        ],
      },
      [
        { id: null, categoryPath: ['UI/UX'] },
        { id: null, categoryPath: [] },
      ],
    ],
    [
      'Chatbot UI',
      {
        history: [{ name: 'A chat', prompt: 'You are helpful' }],
        folders: [
          { id: 'f1', name: 'Drafts', type: 'prompt' },
          { id: 'f2', name: 'Chats', type: 'chat' },
        ],
        prompts: [
          { name: 'A', content: 'a', folderId: 'f1' },
          { name: 'B', content: 'b', folderId: 'f2' },
        ],
      },
      [
        { title: 'A', categoryPath: ['Drafts'] },
        { title: 'B', categoryPath: [] },
      ],
    ],
    [
      'one bare record',
      { name: 'A', content: 'a' },
      [{ title: 'A', body: 'a' }],
    ],
  ])('reads %s', async (_format, json, expectedPrompts) => {
    expect(await parseJsonValue(json)).toMatchObject({
      prompts: expectedPrompts,
      errors: [],
    });
  });
});

describe('an invalid record', () => {
  test.each([
    [null, 'It isn’t a record with a title and text.'],
    [{ title: 'No body' }, 'It has no text.'],
    [{ body: ' \n' }, 'It has no text.'],
    [{ body: { role: 'user' } }, 'Its text isn’t plain text.'],
    [
      { body: 'x'.repeat(500_001) },
      'A prompt can have at most 500,000 characters.',
    ],
    [
      { body: 'x', favorite: 'maybe' },
      'Its favorite value is “maybe”. Write true or false.',
    ],
    [
      { body: 'x', created: 'soon' },
      'The date “soon” can’t be read. Write it as YYYY-MM-DD.',
    ],
    [
      { body: 'x', versions: [{ body: 5 }] },
      'One of its versions can’t be read.',
    ],
  ])('is reported and does not stop the rest (%#)', async (record, reason) => {
    expect(
      await parseJsonValue([{ body: 'a' }, record, { body: 'b' }]),
    ).toMatchObject({
      prompts: [{ body: 'a' }, { body: 'b' }],
      errors: [{ rowNumber: 2, reason }],
    });
  });
});

test('a numeric title is read as text', async () => {
  const { prompts } = await parseJsonValue([{ title: 2024, body: 'a' }]);

  expect(prompts[0].title).toBe('2024');
});

test('line ends in the text become LF', async () => {
  const { prompts } = await parseJsonValue([{ body: 'a\r\nb\rc' }]);

  expect(prompts[0].body).toBe('a\nb\nc');
});

test('shortening a title does not split an emoji', async () => {
  const { prompts } = await parseJsonValue([
    { title: `${'a'.repeat(199)}😀`, body: 'a' },
  ]);

  expect(prompts[0].title).toBe('a'.repeat(199));
});

describe('an array that spans several chunks', () => {
  const padding = 'é'.repeat(CHUNK_BYTES / 40);

  test.each([
    ['plain records', index => ({ body: `${index}${padding}` })],
    [
      'text that looks like records',
      index => ({ body: `${index}},{"body":${padding}},{"body":` }),
    ],
    [
      'nested records with the same keys',
      index => ({
        body: `${index}`,
        related: [{ body: 'a' }, { body: padding }],
      }),
    ],
  ])('yields every one of its %s', async (_case, createRecord) => {
    const records = Array.from({ length: 70 }, (_, index) =>
      createRecord(index),
    );

    const { prompts, errors } = await parseJsonValue([...records, {}]);

    expect(prompts.map(({ body }) => body)).toEqual(
      records.map(({ body }) => body),
    );
    expect(errors).toEqual([{ rowNumber: 71, reason: 'It has no text.' }]);
  });
});

test('a very long tag with an unclosed quote is shortened', async () => {
  const { prompts } = await parseJsonValue([
    { body: 'a', tags: `"${'t'.repeat(10_000_000)}` },
  ]);

  expect(prompts[0].tags).toEqual([`"${'t'.repeat(39)}`]);
});
