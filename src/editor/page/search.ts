// Literal find and replace. The current match is the first one that ends after the selection's start.
import { isolateHistory } from '@codemirror/commands';
import {
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Text,
  type TransactionSpec,
} from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { escapeRegExp } from 'es-toolkit';
import type { SearchQuery } from '../messages';
import type { TextRange } from './textRanges';

const MATCH_SCROLL_MARGIN_PX = 32;

const matchMark = Decoration.mark({ class: 'search-match' });
const currentMatchMark = Decoration.mark({
  class: 'search-match search-match-current',
});

function findMatches(doc: Text, query: SearchQuery): TextRange[] {
  if (query.text === '') {
    return [];
  }
  const flags = query.isCaseSensitive ? 'gu' : 'giu';
  const pattern = new RegExp(escapeRegExp(query.text), flags);
  return Array.from(doc.toString().matchAll(pattern), match => ({
    from: match.index,
    to: match.index + match[0].length,
  }));
}

export const setSearchQuery = StateEffect.define<SearchQuery>();

export const searchField = StateField.define<{
  query: SearchQuery;
  matches: TextRange[];
}>({
  create: () => ({ query: { text: '', isCaseSensitive: false }, matches: [] }),
  update(search, { effects, docChanged, newDoc }) {
    const query =
      effects.find(effect => effect.is(setSearchQuery))?.value ?? search.query;
    return query === search.query && !docChanged
      ? search
      : { query, matches: findMatches(newDoc, query) };
  },
});

export function getMatchIndex(state: EditorState): number {
  const { matches } = state.field(searchField);
  const { from } = state.selection.main;
  return Math.max(
    matches.findIndex(match => match.to > from),
    0,
  );
}

/** Selects and reveals the match that is `step` after the current one, wrapping around. */
export function selectMatch(state: EditorState, step: number): TransactionSpec {
  const { matches } = state.field(searchField);
  const match = matches.at((getMatchIndex(state) + step) % matches.length);
  return match
    ? {
        selection: { anchor: match.from, head: match.to },
        effects: EditorView.scrollIntoView(match.from, {
          yMargin: MATCH_SCROLL_MARGIN_PX,
        }),
      }
    : {};
}

/** One transaction, and so one undo step. */
export function replaceMatches(
  state: EditorState,
  replacement: string,
  scope: 'current' | 'all',
): TransactionSpec {
  const { matches } = state.field(searchField);
  const currentMatch = matches[getMatchIndex(state)];
  if (!currentMatch) {
    return {};
  }
  const insert = state.toText(replacement);
  const changes = state.changes(
    (scope === 'all' ? matches : [currentMatch]).map(match => ({
      ...match,
      insert,
    })),
  );
  return {
    changes,
    // Past the replacement, which may itself contain the query.
    selection: { anchor: changes.mapPos(currentMatch.from) + insert.length },
    annotations: isolateHistory.of('full'),
  };
}

function highlightMatches({ state, visibleRanges }: EditorView): DecorationSet {
  const { matches } = state.field(searchField);
  const currentMatch = matches[getMatchIndex(state)];
  return Decoration.set(
    matches
      .filter(match =>
        visibleRanges.some(
          ({ from, to }) => match.to > from && match.from < to,
        ),
      )
      .map(match =>
        (match === currentMatch ? currentMatchMark : matchMark).range(
          match.from,
          match.to,
        ),
      ),
  );
}

export const searchSupport: Extension = [
  searchField,
  EditorView.outerDecorations.of(highlightMatches),
];
