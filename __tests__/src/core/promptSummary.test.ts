import {
  createCopyTitleGenerator,
  getFirstLine,
} from '../../../src/core/promptSummary';

test.each([
  ['\n---\n## **Role**: editor\nNext', 'Role: editor'],
  ['> - [x] See [the guide](https://example.com)', 'See the guide'],
  ['```json\n{\n  "tone": "warm"', '"tone": "warm"'],
  [
    'Use `code`, snake_case_name, 2*3*4 and {{_name_}}',
    'Use code, snake_case_name, 2*3*4 and {{_name_}}',
  ],
  [`**${'x'.repeat(170)}**`, 'x'.repeat(160)],
  ['#hashtag', '#hashtag'],
  ['***\n翻译', '翻译'],
  ['--- ***', ''],
])('the first line of %j is %j', (body, expected) => {
  expect(getFirstLine(body)).toBe(expected);
});

test('copy titles skip the ones in use', () => {
  const generateCopyTitle = createCopyTitleGenerator(['Plan copy 2']);
  expect(
    ['Plan', 'Plan', 'Plan copy', ''].map(title => generateCopyTitle(title)),
  ).toEqual(['Plan copy', 'Plan copy 3', 'Plan copy 4', 'Untitled copy']);
});

test('a copy title stays within the length limit', () => {
  expect(createCopyTitleGenerator([])('x'.repeat(200))).toBe(
    `${'x'.repeat(195)} copy`,
  );
});
