// What Template fill displays: the filled text as styled spans, and why braces were not filled.
import { formatCount } from '../core/formatCount';
import { truncateText } from '../core/normalizeText';
import {
  findInvalidPlaceholders,
  getVariableValue,
  hasVariables,
  splitTemplate,
  type VariableValues,
} from '../core/template';
import { splitIntoBlocks } from '../text/textBlocks';

const MAX_EXAMPLE_LENGTH = 40;

interface PreviewSpan {
  kind: 'literal' | 'value' | 'placeholder';
  text: string;
}

function buildSpans(body: string, values: VariableValues): PreviewSpan[] {
  return splitTemplate(body).map(({ text, variableName }) => {
    if (variableName === null) {
      return { kind: 'literal', text };
    }
    const value = getVariableValue(values, variableName);
    return value === null
      ? { kind: 'placeholder', text }
      : { kind: 'value', text: value };
  });
}

/** Returns the spans of each block that `splitIntoBlocks` makes of the filled text. */
export function buildPreviewBlocks(
  body: string,
  values: VariableValues,
): PreviewSpan[][] {
  const spans = buildSpans(body, values);
  const filledText = spans.map(span => span.text).join('');
  let spanIndex = 0;
  let spanStart = 0;
  let blockEnd = 0;

  return splitIntoBlocks(filledText).map(block => {
    // Skips the line break that may separate two blocks.
    const blockStart = filledText.indexOf(block, blockEnd);
    blockEnd = blockStart + block.length;
    const blockSpans: PreviewSpan[] = [];
    for (; spanIndex < spans.length; spanIndex += 1) {
      const { kind, text } = spans[spanIndex]!;
      blockSpans.push({
        kind,
        text: text.slice(
          Math.max(blockStart - spanStart, 0),
          blockEnd - spanStart,
        ),
      });
      if (spanStart + text.length > blockEnd) {
        break;
      }
      spanStart += text.length;
    }
    return blockSpans.filter(span => span.text !== '');
  });
}

export function getTemplateNotice(body: string): string | null {
  const [first, ...others] = findInvalidPlaceholders(body);
  if (first === undefined) {
    return hasVariables(body)
      ? null
      : 'This prompt has no variables. Add one such as {{topic}} in the editor, then fill it in here.';
  }
  const example =
    first.length > MAX_EXAMPLE_LENGTH
      ? `${truncateText(first, MAX_EXAMPLE_LENGTH)}…`
      : first;
  const subject =
    others.length > 0
      ? `${example} and ${formatCount(others.length, 'other')} stay`
      : `${example} stays`;
  return `${subject} as written. A variable’s name has only the letters A–Z, digits and _, and does not start with a digit.`;
}
