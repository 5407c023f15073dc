import { escape } from 'es-toolkit';
import { getDisplayTitle } from '../../core/promptSummary';
import { createColors, type ColorScheme } from '../../theme/colors';
import { describePrompt, formatLocalDate } from './describePrompt';
import type { FileWriter } from './FileWriter';

function formatColorVariables(scheme: ColorScheme): string {
  const { canvas, surface, text, mutedText, border } = createColors(
    scheme,
    'indigo',
  );
  return `:root { --canvas: ${canvas}; --surface: ${surface}; --text: ${text}; --muted: ${mutedText}; --border: ${border}; }`;
}

const STYLES = `
${formatColorVariables('light')}
@media screen and (prefers-color-scheme: dark) { ${formatColorVariables('dark')} }
body { margin: 0; background: var(--canvas); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
main { max-width: 720px; margin: 0 auto; padding: 32px 16px; overflow-wrap: anywhere; }
h1 { margin: 0; font: 700 28px/1.3 Georgia, serif; }
h2 { margin: 0; font-size: 18px; }
p, ul { margin: 4px 0 0; color: var(--muted); font-size: 13px; }
ul { display: flex; flex-wrap: wrap; column-gap: 16px; padding: 0; list-style: none; }
article { margin-top: 16px; padding: 16px 20px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
pre { margin: 12px 0 0; font: 14px/1.6 ui-monospace, monospace; white-space: pre-wrap; unicode-bidi: plaintext; }
`;

function formatListItem(text: string): string {
  return `<li>${escape(text)}</li>`;
}

export const htmlWriter: FileWriter = {
  extension: 'html',
  mimeType: 'text/html',
  formatHeader: (_outline, exportedAt) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Cuefolio prompts</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<h1>Cuefolio prompts</h1>
<p>Exported ${formatLocalDate(exportedAt)}</p>
`,
  // HTML drops the first line end inside <pre>; supplying one preserves the body's own.
  formatPrompt: prompt => `<article>
<h2 dir="auto">${escape(getDisplayTitle(prompt.title))}</h2>
<ul>${describePrompt(prompt).map(formatListItem).join('')}</ul>
<pre>
${escape(prompt.body)}</pre>
</article>`,
  separator: '\n',
  footer: '\n</main>\n</body>\n</html>\n',
};
