import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { FormatName } from '../messages';
import {
  BOLD,
  CODE,
  ITALIC,
  toggleInlineFormat,
  toggleLink,
  VARIABLE,
} from './inlineFormats';
import {
  HEADING,
  LIST,
  toggleCodeBlock,
  toggleLinePrefix,
} from './lineFormats';
import { getSelectedLines } from './textRanges';

/** Returns the transaction that adds the format to the selection, or removes it. */
export function toggleFormat(
  state: EditorState,
  format: FormatName,
): TransactionSpec {
  switch (format) {
    case 'heading':
      return toggleLinePrefix(state, HEADING);
    case 'list':
      return toggleLinePrefix(state, LIST);
    case 'bold':
      return toggleInlineFormat(state, BOLD);
    case 'italic':
      return toggleInlineFormat(state, ITALIC);
    case 'variable':
      return toggleInlineFormat(state, VARIABLE);
    case 'link':
      return toggleLink(state);
    case 'code':
      return getSelectedLines(state).length > 1
        ? toggleCodeBlock(state)
        : toggleInlineFormat(state, CODE);
  }
}
