import fc from 'fast-check';
import { splitMarkdown } from '../../../src/text/markdownSpans';

test.each([
  ['## Style', ['marker', 'bold']],
  ['- Be **brief**', ['marker', 'plain', 'marker', 'bold', 'marker']],
  ['*no jargon*', ['marker', 'italic', 'marker']],
  ['`a * b * c`', ['code']],
  ['2 * 3 * 4', ['plain']],
])('highlights %j', (text, expectedKinds) => {
  expect(splitMarkdown(text).map(span => span.kind)).toEqual(expectedKinds);
});

test('the spans concatenate to the text', () => {
  const unit = fc.constantFrom(
    'a',
    ' ',
    '\n',
    '*',
    '**',
    '`',
    '# ',
    '- ',
    '1. ',
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), text => {
      expect(
        splitMarkdown(text)
          .map(span => span.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
