import fc from 'fast-check';
import { normalizeText } from '../../../src/core/normalizeText';

test('line ends become LF', () => {
  expect(normalizeText('a\r\nb\rc\n')).toBe('a\nb\nc\n');
});

test('only NUL and unpaired surrogates become U+FFFD', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', '\0', '\ud83d', '\ude00', '😀'),
  });
  fc.assert(
    fc.property(texts, text => {
      expect(normalizeText(text)).toBe(
        text.toWellFormed().replaceAll('\0', '\ufffd'),
      );
    }),
  );
});
