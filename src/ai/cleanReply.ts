// Removes what models put around a prompt. A construct that the original also has is kept.
import { normalizeText } from '../core/normalizeText';

const REASONING_BLOCK_PATTERN =
  /^<(think|thinking|thought|reasoning)>[\s\S]*?(?:<\/\1>|$)/i;
/** Some chat templates put `<think>` in the model's input, so only the closing tag is generated. */
const UNOPENED_REASONING_PATTERN = /^[\s\S]*?<\/think>(?:\n|$)/;

const INTRODUCTION_PATTERNS = [
  /^(?:(?:sure|certainly|of course|absolutely|okay)\b[,.!]? *)?(?:here(?:['’]s| is)|below is) [\w ,-]{0,40}\b(?:(?:improved|revised|rewritten|edited|refined) (?:prompt|version|draft)|version of (?:the|your) (?:prompt|draft))\b[^\n{]{0,80}:[ \t]*\n/i,
  /^[#* ]*(?:improved|revised|rewritten|edited|refined) (?:prompt|version|draft)[:* ]*\n/i,
];
const CLOSING_PHRASE_PATTERN =
  /\b(?:let me know|i hope this|this (?:\w+ )?version)\b/i;
const CLOSING_REMARK_PATTERN = new RegExp(
  `\n\n${CLOSING_PHRASE_PATTERN.source}[^\n{]*$`,
  'i',
);

const TAG_WRAPPER_PATTERN =
  /^<((?:(?:improved|revised|edited)[-_])?(?:draft|prompt)[-\d]*)>([\s\S]*)<\/\1>$/i;
const FENCE_WRAPPER_PATTERN = /^(`{3,9}|~{3,9})([^\n`]*)\n([\s\S]*?)\n?\1$/;
const PROSE_LANGUAGE_PATTERN = /^(?:markdown|md|text|txt|plaintext|prompt)$/i;
const DELIMITER_PAIRS = [
  ['---\n', '\n---'],
  ['"""', '"""'],
  ['"', '"'],
  ['“', '”'],
  ['「', '」'],
] as const;

/** Returns the wrapped text, or undefined when `text` does not have this kind of wrapper. */
type Unwrapper = (text: string, original: string) => string | undefined;

/** A last line such as "Let me know…" is commentary only after an introduction, and if `original` has none. */
function removeCommentary(text: string, original: string): string | undefined {
  const pattern = INTRODUCTION_PATTERNS.find(candidate => candidate.test(text));
  const content = pattern && text.replace(pattern, '');
  return CLOSING_PHRASE_PATTERN.test(original)
    ? content
    : content?.replace(CLOSING_REMARK_PATTERN, '');
}

function removeTags(text: string): string | undefined {
  const [, tag, content] = TAG_WRAPPER_PATTERN.exec(text) ?? [];
  return content?.includes(`</${tag}>`) ? undefined : content;
}

function removeCodeFence(text: string): string | undefined {
  const [, fence = '', language = '', content] =
    FENCE_WRAPPER_PATTERN.exec(text) ?? [];
  const firstInnerFence = content
    ?.split('\n')
    .find(line => line.startsWith(fence));
  const hasSeparateBlocks =
    firstInnerFence?.trim() === fence &&
    !PROSE_LANGUAGE_PATTERN.test(language.trim());
  return hasSeparateBlocks ? undefined : content;
}

function removeDelimiters(text: string): string | undefined {
  for (const [opening, closing] of DELIMITER_PAIRS) {
    const content = text.slice(opening.length, -closing.length);
    if (text === opening + content + closing && !content.includes(closing)) {
      return content;
    }
  }
  return undefined;
}

const UNWRAPPERS: readonly Unwrapper[] = [
  removeCommentary,
  removeTags,
  removeCodeFence,
  removeDelimiters,
];

function countWrappers(
  unwrap: Unwrapper,
  text: string,
  original: string,
): number {
  let count = 0;
  let content = unwrap(text, original);
  while (content !== undefined) {
    count++;
    content = unwrap(content.trim(), original);
  }
  return count;
}

function removeWrappers(original: string, reply: string): string {
  const unwrap = UNWRAPPERS.find(
    candidate =>
      countWrappers(candidate, reply, original) >
      countWrappers(candidate, original, original),
  );
  const content = unwrap?.(reply, original);
  return content === undefined
    ? reply
    : removeWrappers(original, content.trim());
}

/** Removes leading reasoning only: further down, such tags are instructions in the prompt. */
function removeReasoning(original: string, reply: string): string {
  const [block, tag] = REASONING_BLOCK_PATTERN.exec(reply) ?? [];
  if (block && !original.startsWith(`<${tag}>`) && !original.includes(block)) {
    return removeReasoning(original, reply.slice(block.length).trim());
  }
  if (!reply.includes('<think>') && !original.includes('</think>')) {
    return reply.replace(UNOPENED_REASONING_PATTERN, '').trim();
  }
  return reply;
}

/** For a reply that is still streaming, or that failed, and whose wrappers are not yet closed. */
export function cleanPartialReply(original: string, reply: string): string {
  return removeReasoning(original.trim(), normalizeText(reply).trim());
}

/** Returns `original` itself for an unchanged reply, and '' when nothing remains. */
export function cleanReply(original: string, reply: string): string {
  const text = removeWrappers(
    original.trim(),
    cleanPartialReply(original, reply),
  );
  if (text === '') {
    return '';
  }
  // The original's outer whitespace is restored, so that it does not appear as a change.
  const hasSameFirstLine =
    text.split('\n', 1)[0] === original.trim().split('\n', 1)[0];
  const leadingWhitespace = original.slice(0, original.search(/\S/));
  const trailingWhitespace = original.slice(original.trimEnd().length);
  return (
    (hasSameFirstLine ? leadingWhitespace : '') + text + trailingWhitespace
  );
}
