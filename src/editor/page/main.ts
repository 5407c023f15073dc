// The entry point of the editor's page, which runs in a web view.
import { EditorView } from '@codemirror/view';
import type { AppMessage, EditorAppearance } from '../messages';
import { postToApp, subscribeToApp } from './appChannel';
import { runCommand } from './commands';
import { DocumentView } from './DocumentView';
import { replaceMatches, selectMatch, setSearchQuery } from './search';

// Android keyboards lose and misplace text with the EditContext API.
Object.assign(EditorView, { EDIT_CONTEXT: false });

const documentView = new DocumentView(document.getElementById('editor')!);
const { view } = documentView;

function applyAppearance(appearance: EditorAppearance): void {
  const { style } = document.documentElement;
  style.colorScheme = appearance.scheme;
  style.setProperty('--fontFamily', `var(--${appearance.fontFamily})`);
  style.setProperty('--fontSize', `${appearance.fontSize}px`);
  style.setProperty('--lineSpacing', String(appearance.lineSpacing));
  for (const [name, color] of Object.entries(appearance.colors)) {
    style.setProperty(`--${name}`, color);
  }
  view.requestMeasure();
}

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case 'setAppearance':
      return applyAppearance(message.appearance);
    case 'showDocument':
      return documentView.showDocument(message.document);
    case 'closeDocument':
      return documentView.closeDocument(message.promptId);
    case 'flush':
      documentView.flushSnapshot();
      return postToApp({ type: 'flushed' });
    case 'setFocus':
      return message.isFocused ? view.focus() : view.contentDOM.blur();
    case 'runCommand':
      return runCommand(view, message.command);
    case 'setSearchQuery':
      view.dispatch({ effects: setSearchQuery.of(message.query) });
      return view.dispatch(selectMatch(view.state, 0));
    case 'moveToMatch':
      return view.dispatch(selectMatch(view.state, message.step));
    case 'replaceMatches':
      view.dispatch(
        replaceMatches(view.state, message.replacement, message.scope),
      );
      return view.dispatch(selectMatch(view.state, 0));
  }
}

// The keyboard, the Find sheet and a toast shrink the page, which can hide the caret or the match.
let previousHeight = window.innerHeight;
window.addEventListener('resize', () => {
  if (window.innerHeight <= previousHeight) {
    view.dispatch(
      view.hasFocus ? { scrollIntoView: true } : selectMatch(view.state, 0),
    );
  }
  previousHeight = window.innerHeight;
});

subscribeToApp(handleMessage);
postToApp({ type: 'ready' });
