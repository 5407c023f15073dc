// The messages between the app and the editor's page. Both directions carry JSON, in order.
import type { Settings } from '../core/settings';
import type { Colors, ColorScheme } from '../theme/colors';

export type FormatName =
  'heading' | 'bold' | 'italic' | 'code' | 'link' | 'list' | 'variable';
export type EditorCommand = FormatName | 'undo' | 'redo';

export interface EditorAppearance extends Pick<
  Settings,
  'fontFamily' | 'fontSize' | 'lineSpacing'
> {
  scheme: ColorScheme;
  colors: Colors;
}

export interface SearchQuery {
  text: string;
  isCaseSensitive: boolean;
}

/** Replaces the range `from`–`to`, whose offsets refer to the text before the edit. */
export interface TextChange {
  from: number;
  to: number;
  insert: string;
}

/** A prompt's caret and undo history, which the app keeps because it outlives the page. */
export interface ViewSnapshot {
  /** The text that `stateJson` refers to. */
  body: string;
  /** Absent until the page has reported one. */
  stateJson?: string;
}

export interface PageDocument {
  promptId: string;
  body: string;
  /** The last edit that the app has received. A page with a later edit keeps its own text. */
  sequence: number;
  isReadOnly: boolean;
  snapshot?: ViewSnapshot;
}

export interface PageStatus {
  canUndo: boolean;
  canRedo: boolean;
  matchCount: number;
  /** Zero-based. */
  matchIndex: number;
}

export type PageEvent = 'findShortcut' | 'saveShortcut' | 'bodyLimitExceeded';

export type AppMessage =
  | { type: 'setAppearance'; appearance: EditorAppearance }
  | { type: 'showDocument'; document: PageDocument }
  | { type: 'closeDocument'; promptId: string }
  /** The page sends what it has delayed, then `flushed`. */
  | { type: 'flush' }
  | { type: 'setFocus'; isFocused: boolean }
  | { type: 'runCommand'; command: EditorCommand }
  | { type: 'setSearchQuery'; query: SearchQuery }
  | { type: 'moveToMatch'; step: 1 | -1 }
  | { type: 'replaceMatches'; replacement: string; scope: 'current' | 'all' };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'flushed' }
  /** The user's edit. `sequence` counts the edits of one prompt, from 1. */
  | { type: 'edit'; promptId: string; sequence: number; changes: TextChange[] }
  /** The page's text after a `showDocument` that differed from it. */
  | { type: 'body'; promptId: string; sequence: number; body: string }
  | { type: 'snapshot'; promptId: string; sequence: number; stateJson: string }
  | { type: 'status'; status: PageStatus }
  | { type: 'event'; event: PageEvent };
