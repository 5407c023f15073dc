// Highlighting and completion of {{variables}}.
import {
  autocompletion,
  insertCompletionText,
  type Completion,
  type CompletionContext,
  type CompletionResult,
} from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import {
  Decoration,
  MatchDecorator,
  ViewPlugin,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import { findVariableNames, VARIABLE_PATTERN } from '../../core/template';

const variableDecorator = new MatchDecorator({
  // A copy, because the decorator changes the pattern's `lastIndex`.
  regexp: new RegExp(VARIABLE_PATTERN),
  decoration: Decoration.mark({ class: 'variable' }),
});

const variableHighlighter = ViewPlugin.define(
  view => ({
    decorations: variableDecorator.createDeco(view),
    update(update: ViewUpdate) {
      this.decorations = variableDecorator.updateDeco(update, this.decorations);
    },
  }),
  { decorations: plugin => plugin.decorations },
);

/** Inserts the name and leaves the caret after the closing braces, adding them if needed. */
function insertVariableName(
  view: EditorView,
  { label }: Completion,
  from: number,
  to: number,
): void {
  const { state } = view;
  const restOfLine = state.sliceDoc(to, state.doc.lineAt(to).to);
  const closingLength = /^\w*\s*\}\}/.exec(restOfLine)?.[0].length ?? 0;
  view.dispatch(
    insertCompletionText(state, `${label}}}`, from, to + closingLength),
  );
}

function completeVariableName(
  context: CompletionContext,
): CompletionResult | null {
  const opening = context.matchBefore(/\{\{\s*\w*/);
  if (!opening) {
    return null;
  }
  const { state, pos } = context;
  const otherText = `${state.sliceDoc(0, opening.from)} ${state.sliceDoc(pos)}`;
  return {
    from: opening.from + opening.text.search(/\w*$/),
    options: findVariableNames(otherText).map(label => ({
      label,
      apply: insertVariableName,
    })),
    validFor: /^\w*$/,
  };
}

export const variableSupport: Extension = [
  variableHighlighter,
  autocompletion({ override: [completeVariableName], icons: false }),
];
