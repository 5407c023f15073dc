import { range } from 'es-toolkit';
import {
  buildFixInstruction,
  checkVariables,
} from '../../../src/ai/variableCheck';
import { MAX_INSTRUCTION_LENGTH } from '../../../src/core/limits';

describe('checkVariables', () => {
  test('ignores order, repetition and spaces inside the braces', () => {
    expect(checkVariables('{{a}} {{b}} {{a}}', '{{ b }} {{a}}')).toEqual({
      keptNames: ['a', 'b'],
      lostNames: [],
      inventedNames: [],
      hasWarning: false,
    });
  });

  test('reports a change of case as one lost and one invented variable', () => {
    expect(checkVariables('{{tone}}', '{{Tone}}')).toMatchObject({
      lostNames: ['tone'],
      inventedNames: ['Tone'],
      hasWarning: true,
    });
  });

  test.each(['{tone}', '{{the tone}}', '{{语气}}', '[tone]'])(
    'reports a variable that became %s as lost',
    candidate => {
      expect(checkVariables('{{tone}}', candidate).lostNames).toEqual(['tone']);
    },
  );

  test('warns about a variable in a prompt that had none', () => {
    expect(checkVariables('Hi', 'Hi {{name}}').hasWarning).toBe(true);
  });
});

describe('buildFixInstruction', () => {
  test('quotes where a lost variable was used', () => {
    expect(buildFixInstruction('Keep it {{ tone }}.', 'Keep it.')).toContain(
      'Put back {{tone}}, which was used here: Keep it {{ tone }}.',
    );
  });

  test('names an invented variable', () => {
    expect(buildFixInstruction('Hi', 'Hi {{name}}')).toContain(
      'without {{name}}',
    );
  });

  test('stays within the instruction limit for any number of variables', () => {
    const original = range(2_000)
      .map(index => `{{name_${index}}}`)
      .join(' ');
    expect(buildFixInstruction(original, 'None').length).toBeLessThanOrEqual(
      MAX_INSTRUCTION_LENGTH,
    );
  });
});
