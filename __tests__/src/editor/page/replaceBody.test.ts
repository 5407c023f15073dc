import fc from 'fast-check';
import { replaceBody } from '../../../../src/editor/page/replaceBody';
import { formatMarkedText, parseMarkedText } from '../../../support/markedText';

test('the caret stays beside unchanged text', () => {
  const state = parseMarkedText('one\ntw|o');
  const transaction = state.update(replaceBody(state, 'zero\none\ntwo'));
  expect(formatMarkedText(transaction.state)).toBe('zero\none\ntw|o');
});

test('the result is the new body', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '😀', '😁') });
  fc.assert(
    fc.property(text, text, (oldBody, body) => {
      const state = parseMarkedText(`|${oldBody}`);
      expect(state.update(replaceBody(state, body)).newDoc.toString()).toBe(
        body,
      );
    }),
  );
});
