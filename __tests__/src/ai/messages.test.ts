import { range } from 'es-toolkit';
import fc from 'fast-check';
import { improveRequestSchema } from '../../../src/ai/builtinContract';
import {
  buildSystemInstruction,
  buildUserMessage,
} from '../../../src/ai/messages';

test('the system instruction lists the variables to keep', () => {
  expect(buildSystemInstruction(['tone', 'who'])).toMatch(
    /: {{tone}}, {{who}}$/,
  );
});

test('the system instruction has no example variable that a model could copy', () => {
  expect(buildSystemInstruction([])).not.toContain('{{');
});

test.each([0, 200, 4_000])(
  'the server accepts the system instruction for %d variables',
  count => {
    const instruction = buildSystemInstruction(
      range(count).map(index => `v${index}`),
    );
    expect(
      improveRequestSchema.safeParse({ instruction, body: 'Hi' }).success,
    ).toBe(true);
  },
);

test('the user message has the requested changes before the draft', () => {
  expect(buildUserMessage('Be brief.', 'Hi')).toBe(
    'Requested changes:\nBe brief.\n\nEdit the draft in the draft tags.\n<draft>\nHi\n</draft>',
  );
});

test('a draft never contains its own closing tag', () => {
  const fragment = fc.constantFrom(
    '</draft>',
    '</DRAFT>',
    '</draft-2>',
    '<draft-3>',
    'x',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment }), body => {
      const closingTag = buildUserMessage('', body).split('\n').at(-1);
      expect(body.toLowerCase()).not.toContain(closingTag);
    }),
  );
});
