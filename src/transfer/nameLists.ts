// Lists of names inside one cell: `email, "a, b"` for tags and `Work/"UI/UX"` for a category path.

const TAG_SEPARATORS = /[,;|\n]/;
// The bound on a quoted name keeps an unclosed quote from overflowing the backtracking stack.
const TAG_PATTERN = /\s*"((?:[^"]|""){0,500})"\s*(?=[,;|\n]|$)|[^,;|\n]+/g;
const PATH_SEGMENT_PATTERN = /\s*"((?:[^"]|""){0,500})"\s*(?=\/|$)|[^/]+/g;
const UNCATEGORIZED_PATTERN = /^\s*uncategori[sz]ed\s*$/i;

function splitNames(cell: string, namePattern: RegExp): string[] {
  return Array.from(
    cell.matchAll(namePattern),
    ([plainName, quotedName]) => quotedName?.replaceAll('""', '"') ?? plainName,
  );
}

function quoteName(name: string, isAmbiguous: boolean): string {
  return isAmbiguous || name.includes('"')
    ? `"${name.replaceAll('"', '""')}"`
    : name;
}

export function isUncategorized(cell: string): boolean {
  return UNCATEGORIZED_PATTERN.test(cell);
}

export function joinTagNames(names: readonly string[]): string {
  return names
    .map(name => quoteName(name, TAG_SEPARATORS.test(name)))
    .join(', ');
}

export function splitTagNames(cell: string): string[] {
  return splitNames(cell, TAG_PATTERN);
}

export function joinCategoryPath(names: readonly string[]): string {
  return names
    .map(name => quoteName(name, name.includes('/') || isUncategorized(name)))
    .join('/');
}

export function splitCategoryPath(cell: string): string[] {
  return isUncategorized(cell) ? [] : splitNames(cell, PATH_SEGMENT_PATTERN);
}
