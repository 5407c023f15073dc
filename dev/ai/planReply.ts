// Decides what the stand-in answers, from the request's text and its triggers.
import { findVariableNames, VARIABLE_PATTERN } from '../../src/core/template';
import { rewriteDraft } from './rewriteDraft';
import {
  HIDDEN_REASONING,
  HTTP_ERROR_NAMES,
  type CompletionInput,
  type HttpErrorName,
  type StreamEnding,
} from './vendors/VendorSimulator';

export interface ReplyPlan {
  /** When set, the other fields do not apply. */
  httpError?: HttpErrorName;
  text: string;
  ending: StreamEnding | 'disconnect' | 'hang';
  /** When set, the whole reply is sent at once after this delay. */
  delayMs?: number;
  isSlow: boolean;
}

const MARKER_PATTERN = / ?\[stand-in:([\w=-]+)\]/g;
const USER_MESSAGE_PATTERN =
  /^(?:Requested changes:\n([\s\S]*?)\n\n)?[^\n]*\n<(draft[-\d]*)>\n([\s\S]*)\n<\/\2>$/;

const PARTIAL_ENDINGS = [
  'cut-off',
  'stream-error',
  'disconnect',
  'hang',
] as const;

function removeLastVariable(text: string): string {
  const lastName = findVariableNames(text).at(-1);
  return text.replace(VARIABLE_PATTERN, (placeholder, name: string) =>
    name === lastName ? 'suitable' : placeholder,
  );
}

function generateUnrelatedText(length: number): string {
  let text = '';
  for (let day = 1; text.length < length; day++) {
    text += `Day ${day}: harbor wind ${(day * 7) % 31} knots, tide ${(day * 13) % 97} centimeters, ${(day * 5) % 23} vessels moored.\n`;
  }
  return text.slice(0, length);
}

const TEXT_TRIGGERS = new Map<string, (text: string, draft: string) => string>([
  ['lost-variable', removeLastVariable],
  ['invented-variable', text => `${text}\n\nFinish by {{deadline}}.`],
  ['unchanged', (_text, draft) => draft],
  ['unrelated', (_text, draft) => generateUnrelatedText(draft.length)],
  ['empty', () => ''],
  ['refusal', () => ''],
  [
    'wrapping',
    text =>
      `Sure! Here is the improved prompt:\n\n\`\`\`markdown\n${text}\n\`\`\`\n\nLet me know if you need more changes.`,
  ],
  ['reasoning', text => `<think>\n${HIDDEN_REASONING}\n</think>\n\n${text}`],
]);

/** `keyTrigger` is the part of the API key after the vendor's prefix. */
export function planReply(
  { systemInstruction, userMessage }: CompletionInput,
  keyTrigger: string,
): ReplyPlan {
  const triggers = [
    keyTrigger,
    ...Array.from(
      userMessage.matchAll(MARKER_PATTERN),
      ([, name = '']) => name,
    ),
  ];
  const [, requestedChanges = '', , draft = userMessage] =
    USER_MESSAGE_PATTERN.exec(userMessage) ?? [];

  let text = rewriteDraft({
    draft: draft.replace(MARKER_PATTERN, '').trim(),
    requestedChanges: requestedChanges.replace(MARKER_PATTERN, '').trim(),
    requiredNames: findVariableNames(systemInstruction),
  });
  for (const [trigger, transformText] of TEXT_TRIGGERS) {
    if (triggers.includes(trigger)) {
      text = transformText(text, draft);
    }
  }

  const partialEnding = PARTIAL_ENDINGS.find(name => triggers.includes(name));
  const delay = triggers.join(' ').match(/\bdelay=(\d+)/)?.[1];
  return {
    httpError: HTTP_ERROR_NAMES.find(name => triggers.includes(name)),
    text: partialEnding ? text.slice(0, text.length / 2) : text,
    ending:
      partialEnding ?? (triggers.includes('refusal') ? 'refusal' : 'complete'),
    delayMs: delay === undefined ? undefined : Number(delay),
    isSlow: triggers.includes('slow'),
  };
}
