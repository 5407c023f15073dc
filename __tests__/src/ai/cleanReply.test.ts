import fc from 'fast-check';
import { cleanPartialReply, cleanReply } from '../../../src/ai/cleanReply';

const ORIGINAL = 'Write a mail.';
const PROMPT = 'Write a short mail to {{who}}.\n\nBe polite.';
const FENCE = '```';

describe('cleanReply', () => {
  test.each([
    ['a reasoning block', `<think>\nHmm.\n</think>\n\n${PROMPT}`],
    ['two reasoning blocks', `<thinking>A</thinking><think>B</think>${PROMPT}`],
    ['reasoning without an opening tag', `Hmm.\n</think>\n\n${PROMPT}`],
    ['a code fence', `${FENCE}\n${PROMPT}\n${FENCE}`],
    ['a tilde fence', `~~~text\n${PROMPT}\n~~~`],
    ['the draft tags', `<draft>\n${PROMPT}\n</draft>`],
    ['numbered draft tags', `<draft-2>${PROMPT}</draft-2>`],
    ['invented tags', `<improved_prompt>${PROMPT}</improved_prompt>`],
    ['straight quotes', `"${PROMPT}"`],
    ['curly quotes', `“${PROMPT}”`],
    ['triple quotes', `"""\n${PROMPT}\n"""`],
    [
      'an introduction',
      `Here’s a clearer version of your prompt:\n\n${PROMPT}`,
    ],
    ['a heading', `**Improved prompt:**\n${PROMPT}`],
    [
      'an introduction and rules',
      `Sure! Here is the revised prompt:\n\n---\n${PROMPT}\n---\n\nLet me know if it helps.`,
    ],
    [
      'nested wrappers',
      `<think>A</think>\n${FENCE}md\n<draft>\n${PROMPT}\n</draft>\n${FENCE}`,
    ],
    ['outer whitespace and CRLF', ` ${PROMPT.replaceAll('\n', '\r\n')}\r\n`],
  ])('removes %s', (_name, reply) => {
    expect(cleanReply(ORIGINAL, reply)).toBe(PROMPT);
  });

  test.each([
    [
      'reasoning tags inside the prompt',
      'Reason in <think></think>\nThen answer.',
    ],
    [
      'two separate code blocks',
      `${FENCE}py\na\n${FENCE}\nCompare with\n${FENCE}js\nb\n${FENCE}`,
    ],
    ['a code block that text follows', `${FENCE}\na\n${FENCE}\nExplain it.`],
    [
      'an instruction that has the shape of an introduction',
      `Corrige ce code :\n${FENCE}\nx = 1\n${FENCE}`,
    ],
    ['two separate quotations', '"Yes" is better than "No"'],
    ['two separate elements', '<draft>A</draft> or <draft>B</draft>'],
    [
      'a closing request without an introduction',
      'Review this.\n\nLet me know what is unclear.',
    ],
    [
      'an introduction of the prompt’s own material',
      'Here is the draft of my essay:\n{{essay}}',
    ],
    [
      'an introduction of a version of something else',
      'Below is the latest version of our policy:\n\nNo pets.',
    ],
  ])('keeps %s', (_name, reply) => {
    expect(cleanReply(ORIGINAL, reply)).toBe(reply);
  });

  test.each([
    ['<think>Plan</think> Answer.', '<think>Plan well</think> Answer.'],
    ['Answer.\n<think>Plan</think>', '<think>Plan</think>\nAnswer well.'],
    [`${FENCE}\nold\n${FENCE}`, `${FENCE}\nnew\n${FENCE}`],
    ['"Old"', '"New"'],
    ['<prompt>Old</prompt>', '<prompt>New</prompt>'],
    ['Stop at </think>\nOld', 'Stop at </think>\nNew'],
    ['Here is the revised draft:\nOld', 'Here is the revised draft:\nNew'],
  ])('keeps the wrapper of the original %j', (original, reply) => {
    expect(cleanReply(original, reply)).toBe(reply);
  });

  test.each([
    'Review this.\n\nLet me know what is unclear.',
    'Review this and let me know what is unclear.',
  ])('keeps the closing request of %j after an introduction', original => {
    const prompt = 'Review this essay.\n\nLet me know what is unclear.';
    expect(
      cleanReply(original, `Here is the improved prompt:\n\n${prompt}`),
    ).toBe(prompt);
  });

  test('removes only the added layer of a wrapper that the original also has', () => {
    expect(
      cleanReply(
        '<draft>Old</draft>',
        '<draft-2>\n<draft>New</draft>\n</draft-2>',
      ),
    ).toBe('<draft>New</draft>');
  });

  test('keeps code blocks inside a removed fence', () => {
    const prompt = `Fix this:\n${FENCE}\nx = 1\n${FENCE}\nExplain why.`;
    expect(cleanReply(ORIGINAL, `${FENCE}markdown\n${prompt}\n${FENCE}`)).toBe(
      prompt,
    );
  });

  test.each([
    '<think>Unfinished',
    '<think>A</think>',
    `${FENCE}\n${FENCE}`,
    '""',
  ])('leaves nothing of %j', reply => {
    expect(cleanReply(ORIGINAL, reply)).toBe('');
  });

  test('restores the original’s indentation and final line break', () => {
    expect(cleanReply('    code\nOld\n', 'code\nNew')).toBe('    code\nNew\n');
  });

  test('returns the original for a reply that only repeats it', () => {
    const fragment = fc.constantFrom(
      FENCE,
      '\n',
      ' ',
      '"',
      '---',
      'text',
      '<think>',
      '</think>',
      '<THINK>',
      '<draft>',
      '</draft>',
      'Improved prompt:',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment }), original => {
        fc.pre(original.trim() !== '');
        expect(cleanReply(original, original.trim())).toBe(original);
      }),
      { numRuns: 2_000 },
    );
  });
});

describe('cleanPartialReply', () => {
  test('hides reasoning that is still streaming', () => {
    expect(cleanPartialReply(ORIGINAL, '<think>The user wa')).toBe('');
  });

  test('returns the text that follows the reasoning', () => {
    expect(cleanPartialReply(ORIGINAL, '<think>A</think>\nWri')).toBe('Wri');
  });
});
