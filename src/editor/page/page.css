@import './fonts.css';

/* The app sets the color and font variables. The id selector outranks CodeMirror's base theme. */
:root {
  --mono: 'IBM Plex Mono', ui-monospace, monospace;
  --sans: 'IBM Plex Sans', system-ui, sans-serif;
  --serif: 'IBM Plex Serif', ui-serif, serif;
  --lineHeight: calc(var(--fontSize) * var(--lineSpacing));
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#editor,
#editor .cm-editor {
  height: 100%;
  margin: 0;
  overflow: hidden;
  outline: none;
  background: var(--canvas);
  color: var(--text);
}

#editor .cm-scroller {
  font: var(--fontSize) / var(--lineHeight) var(--fontFamily);
  font-variant-ligatures: none;
  overflow-x: hidden;
  scrollbar-width: thin;
  scrollbar-color: var(--border) transparent;
}
#editor .cm-content {
  padding: 4px 12px 24px 0;
  caret-color: var(--accent);
}
#editor .cm-line {
  padding: 0 6px;
}
#editor .cm-placeholder {
  color: var(--mutedText);
}

#editor .cm-gutters {
  border: none;
  background: none;
  color: var(--mutedText);
  font-family: var(--mono);
  font-size: 0.8em;
}
#editor .cm-gutterElement {
  min-width: 38px;
  padding: 0 6px 0 8px;
}

#editor .cm-activeLineGutter {
  background: none;
}
#editor .cm-focused .cm-activeLineGutter {
  color: var(--accent);
  font-weight: 700;
}

.md-heading,
.md-bold {
  font-weight: 700;
}
.md-italic {
  font-style: italic;
}
.md-mark {
  color: var(--mutedText);
  font-style: normal;
  font-weight: 400;
}
.md-link {
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 3px;
}
.md-code,
.md-code-block {
  background: var(--activeSurface);
  font-family: var(--mono);
}
.md-code,
.variable,
.search-match {
  border-radius: 4px;
}
.md-code-block-first {
  border-top-left-radius: 8px;
  border-top-right-radius: 8px;
}
.md-code-block-last {
  border-bottom-left-radius: 8px;
  border-bottom-right-radius: 8px;
}

.variable {
  background: var(--accentTint);
  color: var(--accent);
}

/* Three layers of the tint set a match apart from a variable. */
.search-match {
  --tintLayer: linear-gradient(var(--accentTint), var(--accentTint));
  background: var(--tintLayer), var(--tintLayer), var(--accentTint);
}
.search-match span {
  background: none;
  color: var(--text);
}
.search-match-current,
.search-match-current span {
  background: var(--accent);
  color: var(--canvas);
}

#editor .cm-tooltip {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 4px 16px var(--pressed);
}
#editor .cm-tooltip ul {
  min-width: 160px;
  max-height: 154px;
  font: var(--fontSize) var(--fontFamily);
}
#editor .cm-tooltip li {
  padding: 0 14px;
  line-height: 44px;
}
#editor .cm-tooltip li[aria-selected] {
  background: var(--accentTint);
  color: var(--accent);
}
#editor .cm-completionMatchedText {
  font-weight: 700;
  text-decoration: none;
}
