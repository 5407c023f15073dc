import { countVisibleTags } from '../../../src/screens/library/list/countVisibleTags';

const LINE = {
  width: 284,
  tagNames: ['launch', 'review', 'email', 'seo'],
  timeText: 'Monday',
};

it('displays at most three tags', () => {
  expect(countVisibleTags({ ...LINE, width: 1_000 })).toBe(3);
});

it('displays the first tag beside a category that fills the line', () => {
  expect(countVisibleTags({ ...LINE, categoryName: 'x'.repeat(80) })).toBe(1);
});

it.each([
  ['Latin', 'abcdef', 3],
  ['Chinese', '中文写作润色', 2],
])('accounts for the width of %s characters', (_script, name, expected) => {
  expect(countVisibleTags({ ...LINE, tagNames: [name, name, name] })).toBe(
    expected,
  );
});

it.each([
  ['Monday', 3],
  ['Dec 17, 2026', 2],
])('leaves room for the time "%s"', (timeText, expected) => {
  expect(countVisibleTags({ ...LINE, categoryName: 'Work', timeText })).toBe(
    expected,
  );
});
