// Templates: prompts whose body holds {{variable}} placeholders.

/** Global, so use it only with `matchAll`, `replace` and `search`, which keep no state in it. */
export const VARIABLE_PATTERN = /\{\{\s*([A-Za-z_][A-Za-z0-9_]*)\s*\}\}/g;

const BRACED_TEXT_PATTERN = /\{\{[^{}\n]*\}\}/g;

interface TemplateSegment {
  /** The source text; for a variable, the whole placeholder. */
  text: string;
  variableName: string | null;
}

/** A Map, because names such as `__proto__` are unsafe as object keys. */
export type VariableValues = ReadonlyMap<string, string>;

export function hasVariables(body: string): boolean {
  return body.search(VARIABLE_PATTERN) !== -1;
}

/** Returns each name once, in order of first appearance. */
export function findVariableNames(body: string): string[] {
  const names = splitTemplate(body).flatMap(
    segment => segment.variableName ?? [],
  );
  return [...new Set(names)];
}

/** Returns each distinct `{{…}}` that is not a variable, such as `{{first name}}`. */
export function findInvalidPlaceholders(body: string): string[] {
  const bracedTexts = new Set(body.match(BRACED_TEXT_PATTERN));
  return [...bracedTexts].filter(text => !hasVariables(text));
}

/** The segments' texts concatenate to `body`. */
export function splitTemplate(body: string): TemplateSegment[] {
  const segments: TemplateSegment[] = [];
  let offset = 0;
  for (const match of body.matchAll(VARIABLE_PATTERN)) {
    const [placeholder, variableName = null] = match;
    segments.push(
      { text: body.slice(offset, match.index), variableName: null },
      { text: placeholder, variableName },
    );
    offset = match.index + placeholder.length;
  }
  segments.push({ text: body.slice(offset), variableName: null });
  return segments.filter(segment => segment.text !== '');
}

/** Returns null for a missing or whitespace-only value. */
export function getVariableValue(
  values: VariableValues,
  name: string,
): string | null {
  const value = values.get(name);
  return value?.trim() ? value : null;
}

/** One literal pass: values are not scanned again, and a blank value keeps its placeholder. */
export function fillTemplate(body: string, values: VariableValues): string {
  return body.replace(
    VARIABLE_PATTERN,
    (placeholder, name: string) =>
      getVariableValue(values, name) ?? placeholder,
  );
}
