import fc from 'fast-check';
import { toggleFormat } from '../../../../src/editor/page/formats';
import { formatMarkedText, parseMarkedText } from '../../../support/markedText';

function applyFormat(markedText, format) {
  const state = parseMarkedText(markedText);
  return formatMarkedText(state.update(toggleFormat(state, format)).state);
}

describe.each([
  ['heading', 'Sty|le', '# Sty|le'],
  ['heading', '|', '# |'],
  ['list', '  o|ne', '  - o|ne'],
  ['list', '‹one\n\ntwo\n›three', '- ‹one\n\n- two\n›three'],
  ['bold', 'a ‹b c› d', 'a **‹b c›** d'],
  ['bold', 'a |', 'a **|**'],
  ['bold', 'a wo|rd', 'a **wo|rd**'],
  ['bold', '*‹a›*', '***‹a›***'],
  ['bold', '- ‹one\n- two›', '- **‹one**\n- **two›**'],
  ['bold', '**a** ‹b› **c**', '**a** **‹b›** **c**'],
  ['bold', '‹提示 👩‍💻›', '**‹提示 👩‍💻›**'],
  ['italic', '‹a›', '*‹a›*'],
  ['italic', '**‹a›**', '***‹a›***'],
  ['italic', '* ‹a›', '* *‹a›*'],
  ['code', 'run ‹npm test›', 'run `‹npm test›`'],
  ['code', '‹a\nb›', '```\n‹a\nb›\n```'],
  ['variable', 'Hi ‹name›', 'Hi {{‹name›}}'],
  ['variable', 'Hi |', 'Hi {{|}}'],
])('%s on %j', (format, plain, formatted) => {
  test('is added', () => {
    expect(applyFormat(plain, format)).toBe(formatted);
  });

  test('is removed', () => {
    expect(applyFormat(formatted, format)).toBe(plain);
  });
});

test.each([
  ['heading', '### Sty|le', 'Sty|le'],
  ['list', '12. o|ne', 'o|ne'],
  ['list', '- [x] o|ne', 'o|ne'],
  ['list', '‹- one\ntwo›', '‹- one\n- two›'],
  ['bold', '‹**a b**›', '‹a b›'],
  ['bold', '**a| b**', 'a| b'],
  ['bold', 'a‹ b ›c', 'a‹ **b** ›c'],
  ['bold', '**typed|**', '**typed**|'],
  ['code', '‹```js\na\n```›', '‹a›'],
  ['code', '‹```\n```›', '|'],
  ['link', 'the ‹demo›', 'the [demo](‹url›)'],
  ['link', 'the [demo](‹url›)', 'the ‹demo›'],
  ['link', '‹https://example.com›', '[|](https://example.com)'],
  ['link', '[|](https://example.com)', '‹https://example.com›'],
  ['link', '|', '[|](url)'],
  ['link', '[|](url)', '|'],
])('%s turns %j into %j', (format, before, expected) => {
  expect(applyFormat(before, format)).toBe(expected);
});

test('a format other than a link never changes the letters of the text', () => {
  const fragments = [
    'a',
    'b ',
    '\n',
    '*',
    '**',
    '`',
    '```',
    '{{',
    '}}',
    '# ',
    '- ',
  ];
  const text = fc.string({ unit: fc.constantFrom(...fragments) });
  const format = fc.constantFrom(
    'heading',
    'list',
    'bold',
    'italic',
    'code',
    'variable',
  );
  const getLetters = markedText => markedText.replace(/[^ab]/g, '');

  fc.assert(
    fc.property(
      text,
      text,
      text,
      format,
      (before, selected, after, formatName) => {
        const markedText = `${before}‹${selected}›${after}`;
        expect(getLetters(applyFormat(markedText, formatName))).toBe(
          getLetters(markedText),
        );
      },
    ),
    { numRuns: 3_000 },
  );
});
