// Rule-based edits that resemble a model's, so that the review has realistic changes to display.
import { difference } from 'es-toolkit';
import { STARTER_PRESETS } from '../../src/core/starterPresets';
import { findVariableNames, VARIABLE_PATTERN } from '../../src/core/template';

/** With `split`, the odd indexes are code, variables and links, which are never edited. */
const PROTECTED_TEXT_PATTERN =
  /(```[\s\S]*?```|`[^`\n]*`|\{\{[^{}]*\}\}|https?:\/\/\S+)/;
const FILLER_PATTERN = /\b(?:please|really|very|just|basically|actually) /gi;
const ARTICLE_PATTERN = /\b(?:a|an|the|that) /g;

const WORD_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\bin order to\b/g, 'to'],
  [/\bmake sure\b/g, 'ensure'],
  [/\bgood\b/g, 'well-crafted'],
  [/\bshort\b/g, 'concise'],
  [/\bsimple\b/g, 'plain'],
  [/\b(?:things|stuff)\b/g, 'details'],
  [/\bWrite\b/g, 'Draft'],
  [/\b(?:Say|Tell me)\b/g, 'Explain'],
  [/\b(?:Give me|Give)\b/g, 'Provide'],
];

const CLOSING_SENTENCES = [
  'If anything essential is missing, ask before you begin.',
  'Lead with the most important point.',
  'Prefer concrete examples to general statements.',
];

function editProse(text: string, edit: (prose: string) => string): string {
  return text
    .split(PROTECTED_TEXT_PATTERN)
    .map((segment, index) => (index % 2 === 0 ? edit(segment) : segment))
    .join('');
}

function replaceWords(prose: string): string {
  return WORD_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    prose.replace(FILLER_PATTERN, ''),
  );
}

function appendClosingSentence(text: string): string {
  const sentence = CLOSING_SENTENCES.find(closing => !text.includes(closing));
  return sentence ? `${text}\n\n${sentence}` : text;
}

function applyPreset(text: string, presetName: string | undefined): string {
  switch (presetName) {
    case 'Shorter':
      return editProse(text, prose => prose.replace(ARTICLE_PATTERN, ''));
    case 'More detailed':
      return `You are an experienced specialist in this subject.\n\n${text}\n\nAssume a capable reader who is new to the topic. State your assumptions, and end with one recommended next step.`;
    case 'Structured':
      return `## Task\n${text}\n\n## Output format\n- Start with a one-sentence summary\n- Use short paragraphs`;
    case 'Image prompt':
      return `${text.replace(/\.$/, '')}, wide composition, soft natural light, muted colors, fine detail`;
    default:
      return appendClosingSentence(text);
  }
}

function correctVariables(text: string, requiredNames: string[]): string {
  const lostNames = difference(requiredNames, findVariableNames(text));
  return [
    text.replace(VARIABLE_PATTERN, (placeholder, name: string) =>
      requiredNames.includes(name) ? placeholder : `the ${name}`,
    ),
    ...lostNames.map(name => `Take {{${name}}} into account.`),
  ].join('\n');
}

interface RewriteRequest {
  draft: string;
  /** The preset's text and any one-off instruction. */
  requestedChanges: string;
  /** The variables that the system instruction lists. */
  requiredNames: string[];
}

export function rewriteDraft({
  draft,
  requestedChanges,
  requiredNames,
}: RewriteRequest): string {
  if (requestedChanges.startsWith('Correct the template variables')) {
    return correctVariables(draft, requiredNames);
  }
  const preset = STARTER_PRESETS.find(({ text }) =>
    requestedChanges.startsWith(text),
  );
  const instruction = requestedChanges.slice(preset?.text.length).trim();
  const text = editProse(draft, replaceWords);
  if (instruction === '') {
    return applyPreset(text, preset?.name);
  }
  return `${preset ? applyPreset(text, preset.name) : text}\n\n${instruction}`;
}
