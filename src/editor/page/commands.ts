// The toolbar's commands and the keyboard shortcuts.
import { startCompletion } from '@codemirror/autocomplete';
import { isolateHistory, redo, undo } from '@codemirror/commands';
import type { EditorView, KeyBinding } from '@codemirror/view';
import type { EditorCommand, PageEvent } from '../messages';
import { postToApp } from './appChannel';
import { toggleFormat } from './formats';

const COMMANDS_BY_KEY: Record<string, EditorCommand> = {
  'Mod-Alt-1': 'heading',
  'Mod-b': 'bold',
  'Mod-i': 'italic',
  'Mod-e': 'code',
  'Mod-k': 'link',
  'Mod-Shift-8': 'list',
  'Mod-Alt-v': 'variable',
  'Mod-z': 'undo',
  'Mod-Shift-z': 'redo',
};

const EVENTS_BY_KEY: Record<string, PageEvent> = {
  'Mod-f': 'findShortcut',
  'Mod-s': 'saveShortcut',
};

export function runCommand(view: EditorView, command: EditorCommand): void {
  if (command === 'undo') {
    undo(view);
  } else if (command === 'redo') {
    redo(view);
  } else {
    view.dispatch({
      ...toggleFormat(view.state, command),
      annotations: isolateHistory.of('full'),
      scrollIntoView: true,
    });
  }
  if (command === 'variable' && view.state.selection.main.empty) {
    startCompletion(view);
  }
}

export const shortcutKeymap: KeyBinding[] = [
  ...Object.entries(COMMANDS_BY_KEY).map(([key, command]) => ({
    key,
    run(view: EditorView) {
      runCommand(view, command);
      return true;
    },
  })),
  ...Object.entries(EVENTS_BY_KEY).map(([key, event]) => ({
    key,
    run() {
      postToApp({ type: 'event', event });
      return true;
    },
  })),
];
