import fc from 'fast-check';
import Papa from 'papaparse';
import { CHUNK_BYTES } from '../../../../src/transfer/read/readText';
import { parseFile } from '../../../support/transfer';

const CLEAN_CSV = `title,prompt,tags,category,favorite
Café,"One, two
three",food,Work/Menus,true
Plan,Plan my week,,,false
`;

async function parseCsv(text) {
  const { prompts, errors } = await parseFile('prompts.csv', text);
  return { texts: prompts.map(({ title, body }) => [title, body]), errors };
}

test('reads the title, text, tags, category and favorite columns', async () => {
  const { prompts } = await parseFile('prompts.csv', CLEAN_CSV);

  expect(prompts).toMatchObject([
    {
      title: 'Café',
      body: 'One, two\nthree',
      tags: ['food'],
      categoryPath: ['Work', 'Menus'],
      isFavorite: true,
    },
    {
      title: 'Plan',
      body: 'Plan my week',
      tags: [],
      categoryPath: [],
      isFavorite: false,
    },
  ]);
});

test.each([
  ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['no final line end', CLEAN_CSV.trimEnd()],
  ['semicolons', CLEAN_CSV.replace(/,(?! )/g, ';')],
  ['tabs', CLEAN_CSV.replace(/,(?! )/g, '\t')],
  ['a space after each delimiter', CLEAN_CSV.replace(/,(?![ "])/g, ', ')],
  [
    'headers in another case',
    CLEAN_CSV.replace('title,prompt', 'TITLE,Prompt'),
  ],
  ['a title above the header', `My prompts\n\n${CLEAN_CSV}`],
  ['a title that is also a column name', `Content\n${CLEAN_CSV}`],
  ['a title in brackets', `[Draft] prompts\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replace('\nPlan', '\n\n,,,,\n  \nPlan')],
  [
    'a repeated header',
    CLEAN_CSV.replace('\nPlan', '\ntitle,prompt,tags,category,favorite\nPlan'),
  ],
  ['omitted trailing cells', CLEAN_CSV.replace(',,,false', '')],
])('a file with %s equals the clean file', async (_variant, text) => {
  expect(await parseFile('prompts.csv', text)).toEqual(
    await parseFile('prompts.csv', CLEAN_CSV),
  );
});

test('commas in a single-column file stay text', async () => {
  expect(await parseCsv('prompt\nHello, world\n')).toEqual({
    texts: [['', 'Hello, world']],
    errors: [],
  });
});

test('row numbers are those that a spreadsheet displays', async () => {
  const { errors } = await parseCsv(
    'My prompts\ntitle,body\nA,"two\nlines"\n\nB,\n',
  );

  expect(errors).toEqual([{ rowNumber: 5, reason: 'It has no text.' }]);
});

test('an unquoted delimiter is an error, not a truncated body', async () => {
  expect(await parseCsv('title,body\nA,one, two\nB,b\n')).toEqual({
    texts: [['B', 'b']],
    errors: [
      {
        rowNumber: 2,
        reason: expect.stringContaining('3 cells, but the header has 2'),
      },
    ],
  });
});

test('a quoted cell after a space is an error, not a split body', async () => {
  const { errors } = await parseCsv('title, body, tags\nA, "one, two"\n');

  expect(errors).toEqual([
    { rowNumber: 2, reason: expect.stringContaining('Remove the space') },
  ]);
});

test('a misplaced quotation mark costs only its own row', async () => {
  expect(await parseCsv('title,body\nA,"Hi" she said\nB,b\nC,"c"\n')).toEqual({
    texts: [
      ['B', 'b'],
      ['C', 'c'],
    ],
    errors: [{ rowNumber: 2, reason: 'A quotation mark is misplaced.' }],
  });
});

test('an unclosed quotation mark reports the lines that it joined', async () => {
  expect(await parseCsv('title,body\nA,"open\nB,"b"\nC,c\n')).toEqual({
    texts: [['C', 'c']],
    errors: [{ rowNumber: 2, reason: expect.stringContaining('The 2 lines') }],
  });
});

test('a file that is cut off inside a cell names that row', async () => {
  expect(await parseCsv('title,body\nA,a\nB,"The text goes\non and')).toEqual({
    texts: [['A', 'a']],
    errors: [{ rowNumber: 3, reason: expect.stringContaining('cut off') }],
  });
});

test('a file with misplaced quotation marks throughout is refused', async () => {
  await expect(
    parseCsv(`title,body\n${'A,"Hi" there\n'.repeat(200)}`),
  ).rejects.toThrow('More than 100 rows have misplaced quotation marks');
});

test('another app’s leading apostrophe stays', async () => {
  expect((await parseCsv("title,body\nA,'=1+1\n")).texts).toEqual([
    ['A', "'=1+1"],
  ]);
});

test('a row that spans several chunks does not stop the rows after it', async () => {
  expect(
    await parseCsv(`title,body\nA,"${'a'.repeat(3 * CHUNK_BYTES)}"\nB,b\n`),
  ).toEqual({
    texts: [['B', 'b']],
    errors: [
      { rowNumber: 2, reason: 'A prompt can have at most 500,000 characters.' },
    ],
  });
});

test('the position of a chunk boundary never changes the rows', async () => {
  const bodyArbitrary = fc
    .string({
      unit: fc.constantFrom('"', ',', '\r\n', ' ', 'é', '😀'),
      maxLength: 6,
    })
    .map(text => `${text}x${text}`);

  await fc.assert(
    fc.asyncProperty(
      fc.array(bodyArbitrary, { minLength: 1, maxLength: 3 }),
      fc.nat(),
      async (bodies, position) => {
        const rows = `${Papa.unparse(bodies.map(body => [body, 'T']))}\r\n,No text\r\n`;
        const header = 'body,title\r\n';
        const paddingLength =
          CHUNK_BYTES -
          header.length -
          2 -
          (position % Buffer.byteLength(rows));

        expect(
          await parseCsv(`${header}${' '.repeat(paddingLength)}\r\n${rows}`),
        ).toEqual({
          texts: bodies.map(body => ['T', body.replaceAll('\r\n', '\n')]),
          errors: [{ rowNumber: bodies.length + 3, reason: 'It has no text.' }],
        });
      },
    ),
    { numRuns: 40 },
  );
});
