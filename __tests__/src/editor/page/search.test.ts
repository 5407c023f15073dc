import fc from 'fast-check';
import {
  replaceMatches,
  searchField,
  selectMatch,
  setSearchQuery,
} from '../../../../src/editor/page/search';
import { formatMarkedText, parseMarkedText } from '../../../support/markedText';

function searchText(markedText, text, isCaseSensitive = false) {
  return parseMarkedText(markedText, [searchField]).update({
    effects: setSearchQuery.of({ text, isCaseSensitive }),
  }).state;
}

test.each([
  ['a.c abc', 'a.c', 1],
  ['a\\nb a\nb', '\\n', 1],
  ['Été ÉTÉ ete', 'été', 2],
  ['aaaa', 'aa', 2],
  ['a-b {{x}}', '-b {{', 1],
  ['abc', '', 0],
])('%j contains %j %i times', (body, query, expectedCount) => {
  const state = searchText(`|${body}`, query);
  expect(state.field(searchField).matches).toHaveLength(expectedCount);
});

test.each([
  ['x | x x', 0, 'x  ‹x› x'],
  ['x x |', 0, '‹x› x '],
  ['x ‹x›', 1, '‹x› x'],
  ['‹x› x', -1, 'x ‹x›'],
  ['y|', 1, 'y|'],
])('from %j, step %i selects %j', (before, step, expected) => {
  const state = searchText(before, 'x');
  expect(formatMarkedText(state.update(selectMatch(state, step)).state)).toBe(
    expected,
  );
});

test('the caret moves past a replacement that contains the query', () => {
  const state = searchText('‹cat› cat', 'cat');
  const transaction = state.update(replaceMatches(state, 'bobcat', 'current'));
  expect(formatMarkedText(transaction.state)).toBe('bobcat| cat');
});

test('replacing all equals splitting and joining the text', () => {
  const unit = fc.constantFrom('a', 'A', '.', '$&', '\\', '(', '😀');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 40 }),
      fc.string({ unit, minLength: 1, maxLength: 2 }),
      fc.string({ unit }),
      (body, query, replacement) => {
        const state = searchText(`|${body}`, query, true);
        const { newDoc } = state.update(
          replaceMatches(state, replacement, 'all'),
        );
        expect(newDoc.toString()).toBe(body.split(query).join(replacement));
      },
    ),
  );
});
