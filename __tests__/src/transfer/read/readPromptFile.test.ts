import { MAX_IMPORT_FILE_BYTES } from '../../../../src/core/limits';
import { readImportFile } from '../../../../src/transfer/read/readPromptFile';
import { parseFile } from '../../../support/transfer';

const CSV = 'title,body\nCafé,Crème\n';

test.each([
  ['no bytes', '', 'This file is empty.'],
  ['only white space', '\ufeff \r\n', 'This file is empty.'],
  ['only a header', 'title,body\n', 'This file holds no prompts.'],
  ['an empty array', '[]', 'This file holds no prompts.'],
  [
    'only chats',
    '{"history":[{"name":"A"}],"folders":[]}',
    'This file holds no prompts.',
  ],
  ['Latin-1 text', Buffer.from(CSV, 'latin1'), 'isn’t UTF-8'],
  ['UTF-16 text', Buffer.from(`\ufeff${CSV}`, 'utf16le'), 'isn’t UTF-8'],
  [
    'UTF-16 without a byte-order mark',
    Buffer.from('body\na', 'utf16le'),
    'isn’t UTF-8',
  ],
  ['cut-off JSON', '[{"title":"A","body":"a"},{"ti', 'cut off before its end'],
  ['a code block', '```json\n[{"body":"a"}]\n```', 'inside a code block'],
  ['a trailing comma', '[{"body":"a"},]', 'isn’t valid JSON'],
  [
    'deep nesting',
    '['.repeat(100_000) + ']'.repeat(100_000),
    'nested more than 64 levels',
  ],
  [
    'no text column',
    'name,price\nTea,3\n',
    'no column named body, prompt, text or content',
  ],
  [
    'too many prompts',
    `body\n${'a\n'.repeat(100_001)}`,
    'The limit is 100,000.',
  ],
  [
    'a later format version',
    '{"format":"cuefolio","formatVersion":2,"prompts":[{"body":"a"}]}',
    'newer version of Cuefolio',
  ],
])(
  'a file with %s is refused with its cause',
  async (_case, content, message) => {
    await expect(parseFile('prompts', content)).rejects.toMatchObject({
      name: 'UserFacingError',
      message: expect.stringContaining(message),
    });
  },
);

test('a file over the size limit is refused without being read', async () => {
  const file = {
    name: 'large.json',
    byteCount: MAX_IMPORT_FILE_BYTES + 1,
    readBytes: jest.fn(),
  };

  await expect(readImportFile(file, 0).next()).rejects.toThrow(
    'The limit is 200 MB.',
  );
  expect(file.readBytes).not.toHaveBeenCalled();
});
