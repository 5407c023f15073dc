import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';

/** Replaces only the range that differs, as one undo step, so the caret and the scroll position stay. */
export function replaceBody(state: EditorState, body: string): TransactionSpec {
  const oldBody = state.doc.toString();
  const maxCommonLength = Math.min(oldBody.length, body.length);
  let prefixLength = 0;
  while (
    prefixLength < maxCommonLength &&
    oldBody.codePointAt(prefixLength) === body.codePointAt(prefixLength)
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    oldBody.at(-1 - suffixLength) === body.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const changes = state.changes({
    from: prefixLength,
    to: oldBody.length - suffixLength,
    insert: body.slice(prefixLength, body.length - suffixLength),
  });
  return {
    changes,
    selection: state.selection.map(changes, 1),
    annotations: isolateHistory.of('full'),
    // The app's text also applies to a read-only document.
    filter: false,
  };
}
