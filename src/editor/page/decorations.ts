// Styling that token highlighting cannot express, computed for the visible text only.
import { syntaxTree } from '@codemirror/language';
import type { Extension, Range } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { getLines } from './textRanges';

const RIGHT_TO_LEFT_LINE_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

const rightToLeftLine = Decoration.line({ attributes: { dir: 'rtl' } });
const codeBlockLine = Decoration.line({ class: 'md-code-block' });
const firstCodeBlockLine = Decoration.line({ class: 'md-code-block-first' });
const lastCodeBlockLine = Decoration.line({ class: 'md-code-block-last' });
const inlineCode = Decoration.mark({ class: 'md-code' });
const linkText = Decoration.mark({ class: 'md-link' });

function createDecorations({ state, viewport }: EditorView): DecorationSet {
  const { doc } = state;
  const visibleLines = getLines(doc, viewport);
  const ranges: Range<Decoration>[] = visibleLines
    .filter(line => RIGHT_TO_LEFT_LINE_PATTERN.test(line.text))
    .map(line => rightToLeftLine.range(line.from));

  syntaxTree(state).iterate({
    ...viewport,
    enter(cursor) {
      const { name, from, to } = cursor;
      if (name === 'FencedCode') {
        ranges.push(
          firstCodeBlockLine.range(doc.lineAt(from).from),
          lastCodeBlockLine.range(doc.lineAt(to).from),
          ...visibleLines
            .filter(line => line.to >= from && line.from <= to)
            .map(line => codeBlockLine.range(line.from)),
        );
      }
      if (name === 'InlineCode') {
        ranges.push(inlineCode.range(from, to));
      }
      // The parser also reports "[placeholder]" as a link; only one with a URL is styled.
      if (name === 'Link' && cursor.node.getChild('URL')) {
        const [opening, closing] = cursor.node.getChildren('LinkMark');
        if (opening && closing && opening.to < closing.from) {
          ranges.push(linkText.range(opening.to, closing.from));
        }
      }
    },
  });
  return Decoration.set(ranges, true);
}

export const viewportDecorations: Extension = [
  EditorView.decorations.of(createDecorations),
  EditorView.perLineTextDirection.of(true),
];
