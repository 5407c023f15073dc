import { UserFacingError } from '../../core/UserFacingError';

const MAX_DEPTH = 64;
const TOO_DEEP_MESSAGE = `This file is nested more than ${MAX_DEPTH} levels deep, so it can’t be a list of prompts.`;

export const CUT_OFF_MESSAGE =
  'This file is cut off before its end. Export or download it again.';

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (remainingDepth === 0 ||
      Object.values(value).some(child =>
        exceedsDepth(child, remainingDepth - 1),
      ))
  );
}

function describeParseError(error: unknown, text: string): string {
  // Hermes parses recursively, and reports its depth limit as a RangeError.
  if (error instanceof RangeError) {
    return TOO_DEEP_MESSAGE;
  }
  const closingBracket = text.trimStart().startsWith('[') ? ']' : '}';
  return text.trimEnd().endsWith(closingBracket)
    ? 'This file isn’t valid JSON. It may be cut off, or have a stray comma or quotation mark.'
    : CUT_OFF_MESSAGE;
}

/** Like JSON.parse, but a failure tells the user its cause. */
export function parseJson(text: string): unknown {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new UserFacingError(describeParseError(error, text));
  }
  if (exceedsDepth(json, MAX_DEPTH)) {
    throw new UserFacingError(TOO_DEEP_MESSAGE);
  }
  return json;
}
