import { openNodeLibrary } from '../../../dev/nodeLibrary';
import { checkVariables } from '../../../src/ai/variableCheck';
import { createCategory } from '../../../src/db/categories';
import { getPrompt } from '../../../src/db/prompts';
import { createPrompt } from '../../../src/db/savePrompt';
import { createChangeRows } from '../../../src/improve/changeRows';
import {
  formatBlankChange,
  formatChangePosition,
  formatChangeWarning,
  formatKeptVariables,
  formatVariableWarning,
} from '../../../src/improve/reviewMessages';
import { saveAsNewPrompt } from '../../../src/improve/saveAsNewPrompt';
import { MAX_BLOCK_LENGTH } from '../../../src/text/textBlocks';

test.each([
  ['{{a}} {{b}}', '{{b}} {{ a }}', 'All 2 variables kept', null],
  ['{{a}}', '{{a}}!', '1 variable kept', null],
  ['Text', 'Other text', null, null],
  ['{{a}} {{b}} {{c}}', '{{b}}', null, '2 variables lost: {{a}}, {{c}}'],
  ['{{a}}', '{{A}}', null, '1 variable lost: {{a}}\n1 variable added: {{A}}'],
])(
  'describes the variables of %j in %j',
  (original, candidate, kept, warning) => {
    const check = checkVariables(original, candidate);
    expect(formatKeptVariables(check)).toBe(kept);
    expect(formatVariableWarning(check)).toBe(warning);
  },
);

test('a change is flagged for a lost variable, but not for one that moved', () => {
  const check = checkVariables('{{lost}} {{moved}}', 'Text\n{{moved}}');
  const passage = { before: ['{{lost}} {{moved}}'], after: ['Text'] };
  expect(formatChangeWarning(passage, check)).toBe('removes {{lost}}');
});

test.each([
  [[], [''], 'Adds 1 blank line'],
  [['', ''], [], 'Removes 2 blank lines'],
  [[' '], [''], 'Changes the spaces on a blank line'],
  [[], ['', 'Text'], null],
])('describes replacing the lines %j with %j', (before, after, expected) => {
  expect(formatBlankChange({ before, after })).toBe(expected);
});

test.each([
  [1, [], 'At the start'],
  [4, [], 'After line 3'],
  [4, ['a'], 'Line 4'],
  [4, ['a', 'b'], 'Lines 4–5'],
])(
  'locates a change at line %i that replaces %j',
  (lineNumber, before, expected) => {
    expect(formatChangePosition({ lineNumber, before })).toBe(expected);
  },
);

test('a long change is divided into short rows that hold all of its text', () => {
  const text = 'word '.repeat(6_400);
  const rowTexts = createChangeRows([{ before: [], after: [text] }]).map(row =>
    row.segments.map(segment => segment.text).join(''),
  );
  expect(rowTexts.join('')).toBe(text);
  expect(
    Math.max(...rowTexts.map(rowText => rowText.length)),
  ).toBeLessThanOrEqual(MAX_BLOCK_LENGTH);
});

test('a suggestion saved as a new prompt has the original’s category and a title within the limit', async () => {
  const db = await openNodeLibrary();
  const category = await createCategory(db, { name: 'Work', parentId: null });
  const promptId = await createPrompt(db, {
    title: 'T'.repeat(200),
    body: 'Original',
    categoryId: category.id,
  });
  const newId = await saveAsNewPrompt(db, { promptId, reviewedText: 'Better' });
  expect(await getPrompt(db, newId)).toMatchObject({
    title: `${'T'.repeat(189)} (improved)`,
    body: 'Better',
    categoryId: category.id,
    aiImproved: true,
  });
  await db.close();
});
