// Editor states written as text: "|" is the caret, and "‹…›" is the selection.
import { EditorState } from '@codemirror/state';

export function parseMarkedText(markedText, extensions = []) {
  const anchor = markedText.search(/[|‹]/);
  const head = markedText.includes('›') ? markedText.indexOf('›') - 1 : anchor;
  return EditorState.create({
    doc: markedText.replace(/[|‹›]/g, ''),
    selection: { anchor, head },
    extensions,
  });
}

export function formatMarkedText(state) {
  const { from, to, empty } = state.selection.main;
  const selection = empty ? '|' : `‹${state.sliceDoc(from, to)}›`;
  return state.sliceDoc(0, from) + selection + state.sliceDoc(to);
}
