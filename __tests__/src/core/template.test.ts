import fc from 'fast-check';
import {
  fillTemplate,
  findInvalidPlaceholders,
  findVariableNames,
  splitTemplate,
} from '../../../src/core/template';

test('lists each variable once, in order of first appearance', () => {
  expect(
    findVariableNames('Write {{tone}} mail to {{ who }} {{tone}}'),
  ).toEqual(['tone', 'who']);
});

test('treats braces around anything but a name as text', () => {
  const body = '{{first name}} {{宛先}} {{1st}} {{valid}}';
  expect(findVariableNames(body)).toEqual(['valid']);
  expect(findInvalidPlaceholders(body)).toEqual([
    '{{first name}}',
    '{{宛先}}',
    '{{1st}}',
  ]);
});

test('fills values literally, in one pass', () => {
  const values = new Map([
    ['a', '$$5 $& {{b}}'],
    ['b', 'x'],
  ]);
  expect(fillTemplate('{{a}} {{b}}', values)).toBe('$$5 $& {{b}} x');
});

test('keeps the placeholder of a blank value', () => {
  expect(fillTemplate('{{ a }} {{b}}', new Map([['a', ' ']]))).toBe(
    '{{ a }} {{b}}',
  );
});

test('accepts names that are properties of Object', () => {
  expect(
    fillTemplate(
      '{{constructor}} {{__proto__}}',
      new Map([['__proto__', 'x']]),
    ),
  ).toBe('{{constructor}} x');
});

test('segments concatenate to the body', () => {
  const bodies = fc.string({
    unit: fc.constantFrom('{', '}', '{{', '}}', 'a', ' ', '{{b}}'),
  });
  fc.assert(
    fc.property(bodies, body => {
      expect(
        splitTemplate(body)
          .map(segment => segment.text)
          .join(''),
      ).toBe(body);
    }),
  );
});
