import {
  buildPassage,
  findHighlights,
} from '../../../src/core/searchHighlights';

test.each([
  ['Code review', ['code', 'view'], ['Code', 'view']],
  ['engineer', ['engin', 'gineer'], ['engineer']],
  ['Große Straße', ['strasse'], ['Straße']],
  ['😀 cafe\u0301 İzmir', ['cafe', 'izmir'], ['cafe\u0301', 'İzmir']],
])('highlights the source text of %s', (text, terms, expected) => {
  const ranges = findHighlights(text, terms);
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(
    expected,
  );
});

test('a passage is one line that starts at a word shortly before the match', () => {
  const excerpt =
    'An introduction that goes on for a while.\n\nThen the match.';
  expect(buildPassage(excerpt, ['match'], true)).toEqual({
    text: '…a while. Then the match.',
    highlights: [{ start: 19, end: 24 }],
  });
});

test('a passage never splits a surrogate pair', () => {
  const { text } = buildPassage(
    `${'😀'.repeat(30)}xab${'😀'.repeat(99)}`,
    ['ab'],
    true,
  );
  expect(text).toMatch(/^…😀+xab😀+$/u);
});

test.each([
  ['role', 'Role Use C# here.'],
  ['## role', '## Role Use C# here.'],
])(
  'a passage for %p has heading marks only if they match',
  (term, expected) => {
    expect(buildPassage('## Role\nUse C# here.', [term], true).text).toBe(
      expected,
    );
  },
);
