// What Improve tells the user about variables, changes and invalid input.
import { compact, intersection } from 'es-toolkit';
import { ImproveError } from '../ai/ImproveError';
import type { VariableCheck } from '../ai/variableCheck';
import { formatCount, formatNumber } from '../core/formatCount';
import { MAX_INSTRUCTION_LENGTH } from '../core/limits';
import { findVariableNames } from '../core/template';
import type { ImproveAttempt } from '../db/improveAttempts';
import type { Passage } from '../text/passages';

export const PROMPT_CHANGED_MESSAGE = 'This prompt changed since it was sent';

const MAX_LISTED_NAMES = 8;

function formatNames(names: readonly string[]): string {
  const listed = names
    .slice(0, MAX_LISTED_NAMES)
    .map(name => `{{${name}}}`)
    .join(', ');
  return names.length > MAX_LISTED_NAMES
    ? `${listed} and ${formatNumber(names.length - MAX_LISTED_NAMES)} more`
    : listed;
}

/** "1 variable lost: {{tone}}", or null if no variable was lost or invented. */
export function formatVariableWarning(check: VariableCheck): string | null {
  const formatPart = (names: string[], verb: string): string | false =>
    names.length > 0 &&
    `${formatCount(names.length, 'variable')} ${verb}: ${formatNames(names)}`;
  return (
    compact([
      formatPart(check.lostNames, 'lost'),
      formatPart(check.inventedNames, 'added'),
    ]).join('\n') || null
  );
}

/** "All 3 variables kept", or null under a warning or without variables. */
export function formatKeptVariables(check: VariableCheck): string | null {
  const count = check.keptNames.length;
  if (check.hasWarning || count === 0) {
    return null;
  }
  return `${count > 1 ? 'All ' : ''}${formatCount(count, 'variable')} kept`;
}

/** Where a change applies in the original. */
export function formatChangePosition({ lineNumber, before }: Passage): string {
  if (before.length === 0) {
    return lineNumber === 1
      ? 'At the start'
      : `After line ${formatNumber(lineNumber - 1)}`;
  }
  return before.length === 1
    ? `Line ${formatNumber(lineNumber)}`
    : `Lines ${formatNumber(lineNumber)}–${formatNumber(lineNumber + before.length - 1)}`;
}

/** "removes {{tone}}" if dropping `passage` would resolve part of `check`'s warning, else null. */
export function formatChangeWarning(
  passage: Passage,
  check: VariableCheck,
): string | null {
  const formatPart = (
    verb: string,
    lines: string[],
    warnedNames: string[],
  ): string | false => {
    const names = intersection(
      findVariableNames(lines.join('\n')),
      warnedNames,
    );
    return names.length > 0 && `${verb} ${formatNames(names)}`;
  };
  return (
    compact([
      formatPart('removes', passage.before, check.lostNames),
      formatPart('adds', passage.after, check.inventedNames),
    ]).join(' · ') || null
  );
}

/** Describes a change that has no visible text; null for any other change. */
export function formatBlankChange({ before, after }: Passage): string | null {
  if ([...before, ...after].some(line => line.trim() !== '')) {
    return null;
  }
  const addedCount = after.length - before.length;
  if (addedCount === 0) {
    return 'Changes the spaces on a blank line';
  }
  const lines = formatCount(Math.abs(addedCount), 'blank line');
  return addedCount > 0 ? `Adds ${lines}` : `Removes ${lines}`;
}

/** Returns why `attempt` cannot be accepted, or null if it can. */
export function getAcceptError(attempt: ImproveAttempt): string | null {
  if (attempt.reviewedText.trim() === '') {
    return 'The suggestion is empty';
  }
  return attempt.reviewedText === attempt.originalBody
    ? 'Same as the original'
    : null;
}

/** Returns the message for an Instruction or Refine field, or null for valid text. */
export function getInstructionError(instruction: string): string | null {
  return instruction.length > MAX_INSTRUCTION_LENGTH
    ? new ImproveError('instructionTooLong').message
    : null;
}
