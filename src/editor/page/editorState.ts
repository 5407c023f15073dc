// Creates and serializes the CodeMirror state of one prompt.
import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import {
  history,
  historyField,
  historyKeymap,
  insertNewlineKeepIndent,
  standardKeymap,
} from '@codemirror/commands';
import {
  Compartment,
  EditorState,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import {
  EditorView,
  gutters,
  highlightActiveLineGutter,
  keymap,
  lineNumbers,
  placeholder,
} from '@codemirror/view';
import { MAX_BODY_LENGTH } from '../../core/limits';
import type { ViewSnapshot } from '../messages';
import { postToApp } from './appChannel';
import { shortcutKeymap } from './commands';
import { viewportDecorations } from './decorations';
import { markdownSupport } from './markdown';
import { searchSupport } from './search';
import { variableSupport } from './variables';

const SERIALIZED_FIELDS = { history: historyField };

const bodyLimit = EditorState.transactionFilter.of(transaction => {
  if (
    transaction.docChanged &&
    transaction.changes.newLength > MAX_BODY_LENGTH
  ) {
    postToApp({ type: 'event', event: 'bodyLimitExceeded' });
    return [];
  }
  return transaction;
});

const accessMode = new Compartment();
const writableMode = placeholder('Write your prompt…');
const readOnlyMode: Extension = [
  EditorState.readOnly.of(true),
  EditorState.changeFilter.of(() => false),
  EditorView.editable.of(false),
];

const extensions: Extension = [
  // With one separator, offsets in the page always equal offsets in the app's string.
  EditorState.lineSeparator.of('\n'),
  EditorView.clipboardInputFilter.of(text => text.replace(/\r\n?/g, '\n')),
  EditorView.contentAttributes.of({
    'aria-label': 'Prompt body',
    tabindex: '0',
    autocapitalize: 'sentences',
    autocorrect: 'on',
  }),
  EditorView.lineWrapping,
  accessMode.of(writableMode),
  bodyLimit,
  history(),
  lineNumbers(),
  // Lines wrap, so the gutter need not be sticky, which costs a compositing layer.
  gutters({ fixed: false }),
  highlightActiveLineGutter(),
  // Quotes are left out: in prose most are apostrophes.
  EditorState.languageData.of(() => [
    { closeBrackets: { brackets: ['(', '[', '{'], before: ')]}:;>.,!?"*`' } },
  ]),
  closeBrackets(),
  variableSupport,
  markdownSupport,
  viewportDecorations,
  searchSupport,
  keymap.of([
    ...shortcutKeymap,
    ...closeBracketsKeymap,
    {
      key: 'Enter',
      run: insertNewlineKeepIndent,
      shift: insertNewlineKeepIndent,
    },
    ...standardKeymap,
    ...historyKeymap,
  ]),
];

export function createEditorState({
  body: doc,
  stateJson,
}: ViewSnapshot): EditorState {
  return stateJson === undefined
    ? EditorState.create({ doc, extensions })
    : EditorState.fromJSON(
        { ...JSON.parse(stateJson), doc },
        { extensions },
        SERIALIZED_FIELDS,
      );
}

/** Omits the text, which the app already has. */
export function serializeEditorState(state: EditorState): string {
  return JSON.stringify({ ...state.toJSON(SERIALIZED_FIELDS), doc: undefined });
}

export function setReadOnly(isReadOnly: boolean): StateEffect<unknown> {
  return accessMode.reconfigure(isReadOnly ? readOnlyMode : writableMode);
}
