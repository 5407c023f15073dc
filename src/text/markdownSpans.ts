// Approximate markdown highlighting for read-only text. Every character stays visible.

interface MarkdownSpan {
  kind: 'plain' | 'marker' | 'bold' | 'italic' | 'code';
  text: string;
}

const MARKDOWN_PATTERN =
  /^(#{1,6} )(.*)|^[ \t]*(?:[-*+>]|\d+\.) |(`[^`\n]+`)|(\*\*?)([^*\s](?:[^*\n]*[^*\s])?)\4/gm;

function convertMatch(match: RegExpMatchArray): MarkdownSpan[] {
  const [text, headingMarker, heading = '', code, asterisks, emphasis = ''] =
    match;
  if (headingMarker) {
    return [
      { kind: 'marker', text: headingMarker },
      { kind: 'bold', text: heading },
    ];
  }
  if (asterisks) {
    return [
      { kind: 'marker', text: asterisks },
      { kind: asterisks === '*' ? 'italic' : 'bold', text: emphasis },
      { kind: 'marker', text: asterisks },
    ];
  }
  return [{ kind: code ? 'code' : 'marker', text }];
}

/** The spans' texts concatenate to `text`. */
export function splitMarkdown(text: string): MarkdownSpan[] {
  const spans: MarkdownSpan[] = [];
  let offset = 0;
  for (const match of text.matchAll(MARKDOWN_PATTERN)) {
    spans.push(
      { kind: 'plain', text: text.slice(offset, match.index) },
      ...convertMatch(match),
    );
    offset = match.index + match[0].length;
  }
  spans.push({ kind: 'plain', text: text.slice(offset) });
  return spans.filter(span => span.text !== '');
}
