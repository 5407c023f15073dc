import fc from 'fast-check';
import { fillTemplate } from '../../../src/core/template';
import {
  buildPreviewBlocks,
  getTemplateNotice,
} from '../../../src/editor/templatePreview';
import { splitIntoBlocks } from '../../../src/text/textBlocks';

test('values and blank variables are told apart from the literal text', () => {
  expect(
    buildPreviewBlocks('Hi {{a}}, {{ b }}', new Map([['a', '{{b}}']])),
  ).toEqual([
    [
      { kind: 'literal', text: 'Hi ' },
      { kind: 'value', text: '{{b}}' },
      { kind: 'literal', text: ', ' },
      { kind: 'placeholder', text: '{{ b }}' },
    ],
  ]);
});

test('the blocks hold the text that Copy copies', () => {
  const unit = fc.constantFrom(
    '{{a}}',
    '{{b}}',
    '\n',
    '\n\n',
    'word '.repeat(70),
    'x'.repeat(500),
  );
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 30 }),
      fc.string({ unit }),
      (body, value) => {
        const values = new Map([['a', value]]);
        const blockTexts = buildPreviewBlocks(body, values).map(spans =>
          spans.map(span => span.text).join(''),
        );
        expect(blockTexts).toEqual(splitIntoBlocks(fillTemplate(body, values)));
      },
    ),
  );
});

test('a template with only valid variables has no notice', () => {
  expect(getTemplateNotice('{{a}}')).toBeNull();
});

test.each([
  ['plain', 'This prompt has no variables.'],
  ['{{a}} {{first name}}', '{{first name}} stays as written.'],
  ['{{宛先}} {{1}} {{a-b}}', '{{宛先}} and 2 others stay as written.'],
])('the notice for %j says %j', (body, expected) => {
  expect(getTemplateNotice(body)).toContain(expected);
});
