import { sortBy } from 'es-toolkit';
import {
  foldText,
  getSortKey,
  parseSearchTerms,
} from '../../../src/core/searchText';

test.each([
  ['CAFÉ', 'cafe'],
  ['cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['İstanbul Łódź', 'istanbul lodz'],
  ['Tiếng Việt', 'tieng viet'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['МОЙ', 'мой'],
  ['がぎ 한글 😀', 'がぎ 한글 😀'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['  Code   REVIEW code ', ['review', 'code']],
  ['"act as" now', ['act as', 'now']],
  ['“act as”', ['act as']],
  ['"unclosed phrase', ['"unclosed', 'phrase']],
  ['""', ['""']],
  ['   ', []],
])('parses the search %j', (search, expected) => {
  expect(parseSearchTerms(search)).toEqual(expected);
});

test('sorts without case or accents, and numbers by value', () => {
  const expected = ['apple', 'Éclair', 'fig', 'Step 2', 'step 007', 'Step 10'];
  const entries = [...expected]
    .reverse()
    .map(name => ({ name, key: getSortKey(name) }));
  expect(sortBy(entries, ['key']).map(entry => entry.name)).toEqual(expected);
});
