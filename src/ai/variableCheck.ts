import { difference, intersection } from 'es-toolkit';
import { MAX_INSTRUCTION_LENGTH } from '../core/limits';
import { findVariableNames, VARIABLE_PATTERN } from '../core/template';

export interface VariableCheck {
  keptNames: string[];
  lostNames: string[];
  inventedNames: string[];
  hasWarning: boolean;
}

/** Characters quoted on each side of a lost variable. */
const CONTEXT_LENGTH = 80;

const GENERAL_FIX_INSTRUCTION =
  'Correct the template variables so that the draft has exactly the required ones. Change nothing else.';

export function checkVariables(
  original: string,
  candidate: string,
): VariableCheck {
  const originalNames = findVariableNames(original);
  const candidateNames = findVariableNames(candidate);
  const lostNames = difference(originalNames, candidateNames);
  const inventedNames = difference(candidateNames, originalNames);
  return {
    keptNames: intersection(originalNames, candidateNames),
    lostNames,
    inventedNames,
    hasWarning: lostNames.length > 0 || inventedNames.length > 0,
  };
}

function findVariableContext(text: string, name: string): string {
  const match = [...text.matchAll(VARIABLE_PATTERN)].find(
    ([, matchedName]) => matchedName === name,
  );
  const index = match?.index ?? 0;
  return text
    .slice(
      Math.max(0, index - CONTEXT_LENGTH),
      index + name.length + CONTEXT_LENGTH,
    )
    .replace(/\s+/g, ' ');
}

/** Returns the instruction that asks a model to give `candidate` the variables of `original`. */
export function buildFixInstruction(
  original: string,
  candidate: string,
): string {
  const { lostNames, inventedNames } = checkVariables(original, candidate);
  let instruction = GENERAL_FIX_INSTRUCTION;
  for (const name of [...inventedNames, ...lostNames]) {
    const line = lostNames.includes(name)
      ? `\nPut back {{${name}}}, which was used here: ${findVariableContext(original, name)}`
      : `\nReword the draft without {{${name}}}.`;
    if (instruction.length + line.length > MAX_INSTRUCTION_LENGTH) {
      break;
    }
    instruction += line;
  }
  return instruction;
}
