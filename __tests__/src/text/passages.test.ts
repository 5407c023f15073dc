import fc from 'fast-check';
import { joinPassages, splitIntoPassages } from '../../../src/text/passages';

const textArbitrary = fc.string({
  unit: fc.constantFrom(
    'keep',
    'it',
    'short',
    '{{tone}}',
    '中',
    '- ',
    ' ',
    '\n',
    '\n\n',
  ),
  size: 'medium',
});

function findChanges(before, after) {
  return splitIntoPassages(before, after).filter(passage => passage.isChanged);
}

function expectBothTextsReproduced(before, after) {
  const passages = splitIntoPassages(before, after);
  const changeIds = passages
    .filter(passage => passage.isChanged)
    .map(({ id }) => id);
  expect(joinPassages(passages, [])).toBe(after);
  expect(joinPassages(passages, changeIds)).toBe(before);
}

afterEach(() => jest.restoreAllMocks());

test('keeping every change gives the suggestion, and keeping none gives the original', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, expectBothTextsReproduced),
    { numRuns: 500 },
  );
});

test('both texts are still reproduced when the alignment times out', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      fc.integer({ min: 1, max: 100 }),
      (before, after, tickMs) => {
        let now = 0;
        jest.spyOn(Date, 'now').mockImplementation(() => (now += tickMs));
        expectBothTextsReproduced(before.repeat(20), after.repeat(20));
      },
    ),
  );
});

test('passage ids are unique', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const ids = splitIntoPassages(before, after).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('identical texts have no change', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(findChanges(text, text)).toEqual([]);
    }),
  );
});

test('adjacent rewritten lines are separate changes', () => {
  expect(
    findChanges(
      '## Style\n- Keep it short and {{tone}}\n- Say what is new',
      '## Style\n- Keep it under 120 words\n- Avoid jargon\n- Say what is improved',
    ),
  ).toMatchObject([
    { lineNumber: 2, after: ['- Keep it under 120 words'] },
    { lineNumber: 3, before: [], after: ['- Avoid jargon'] },
    { lineNumber: 3, after: ['- Say what is improved'] },
  ]);
});

test('an inserted paragraph does not shift the pairing of the paragraphs after it', () => {
  expect(
    findChanges(
      'Write an email.\n\nKeep it short.',
      'You are a marketer.\n\nWrite a launch email.\n\nKeep it very short.',
    ),
  ).toMatchObject([
    { before: [], after: ['You are a marketer.', ''] },
    { before: ['Write an email.'], after: ['Write a launch email.'] },
    { before: ['Keep it short.'], after: ['Keep it very short.'] },
  ]);
});

test('paragraphs without shared words are paired in order', () => {
  expect(findChanges('One\n\nTwo', 'Eins\n\nZwei')).toMatchObject([
    { before: ['One'], after: ['Eins'] },
    { before: ['Two'], after: ['Zwei'] },
  ]);
});

test('dropping one change leaves the others applied', () => {
  const passages = splitIntoPassages(
    'Be brief.\nUse lists.',
    'Be very brief.\nUse short lists.',
  );
  expect(joinPassages(passages, [passages[0].id])).toBe(
    'Be brief.\nUse short lists.',
  );
});
