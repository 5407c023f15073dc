// Markdown parsing, highlighting and list continuation.
import {
  commonmarkLanguage,
  deleteMarkupBackward,
  insertNewlineContinueMarkupCommand,
} from '@codemirror/lang-markdown';
import {
  forceParsing,
  Language,
  syntaxHighlighting,
} from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { keymap, type EditorView } from '@codemirror/view';
import { tagHighlighter, tags } from '@lezer/highlight';
import type { BlockParser, MarkdownParser } from '@lezer/markdown';

/** A paragraph is parsed anew on each keystroke, so a longer line stays plain text. */
const MAX_PARSED_LINE_LENGTH = 10_000;
const PARSE_TIMEOUT_MS = 2_000;

const longLineParser: BlockParser = {
  name: 'LongLine',
  before: 'LinkReference',
  parse(context, line) {
    const isTooLong = line.text.length > MAX_PARSED_LINE_LENGTH;
    if (isTooLong) {
      context.nextLine();
    }
    return isTooLong;
  },
  endLeaf: (_context, line) => line.text.length > MAX_PARSED_LINE_LENGTH,
};

const markdownParser = (commonmarkLanguage.parser as MarkdownParser).configure({
  // Prompts indent freely, put markdown inside XML tags and use "---" as a separator.
  remove: ['IndentedCode', 'HTMLBlock', 'SetextHeading'],
  parseBlock: [longLineParser],
});

const highlighter = tagHighlighter([
  { tag: tags.heading, class: 'md-heading' },
  { tag: tags.strong, class: 'md-bold' },
  { tag: tags.emphasis, class: 'md-italic' },
  {
    tag: [tags.processingInstruction, tags.url, tags.contentSeparator],
    class: 'md-mark',
  },
]);

const continueMarkup = insertNewlineContinueMarkupCommand({
  nonTightLists: false,
});

function continueList(view: EditorView): boolean {
  // The command reads the syntax tree, which in a long body may not reach the caret yet.
  const parseEnd = Math.max(view.state.selection.main.to, view.viewport.to);
  forceParsing(view, parseEnd, PARSE_TIMEOUT_MS);
  return continueMarkup(view);
}

export const markdownSupport: Extension = [
  new Language(commonmarkLanguage.data, markdownParser),
  syntaxHighlighting(highlighter),
  keymap.of([
    { key: 'Enter', run: continueList },
    { key: 'Backspace', run: deleteMarkupBackward },
  ]),
];
