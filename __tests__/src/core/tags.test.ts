import { deriveTagId, getTagNameError } from '../../../src/core/tags';

test.each([
  ['CAFÉ', 'café'],
  ['cafe\u0301', ' café '],
  ['STRASSE', 'straße'],
  ['ΟΔΟΣ', 'οδος'],
  ['code  review', 'Code Review'],
])('%s and %s are one tag', (left, right) => {
  expect(deriveTagId(left)).toBe(deriveTagId(right));
});

test('accents distinguish tags', () => {
  expect(deriveTagId('café')).not.toBe(deriveTagId('cafe'));
});

test('the id of a name is part of the stored format', () => {
  expect(deriveTagId('work')).toBe('88bd0e31-3d7c-5805-8310-cc43858e8e5d');
});

test.each([
  [' ', 'Enter a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
  ['x'.repeat(40), null],
])('validates the name %j', (name, expected) => {
  expect(getTagNameError(name)).toBe(expected);
});
