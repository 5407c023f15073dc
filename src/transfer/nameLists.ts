// Lists of names inside one cell: `email, "a, b"` for tags and `Work/"UI/UX"` for a category path.
import { compact } from 'es-toolkit';

const TAG_SEPARATORS = /[,;|\n]/;
// These match a separator, with the quoted name that follows it. Matching a plain name too, or a
// quoted one of any length, could overflow the backtracking stack.
const TAG_BOUNDARY_PATTERN =
  /(?:^|[,;|\n])\s*"((?:[^"]|""){0,500})"\s*(?=[,;|\n]|$)|[,;|\n]\s*/;
const PATH_BOUNDARY_PATTERN =
  /(?:^|\/)\s*"((?:[^"]|""){0,500})"\s*(?=\/|$)|\/\s*/;
const UNCATEGORIZED_PATTERN = /^\s*uncategori[sz]ed\s*$/i;

function splitNames(cell: string, boundaryPattern: RegExp): string[] {
  // `split` returns the captured, quoted names at the odd indexes.
  const parts: (string | undefined)[] = cell.split(boundaryPattern);
  return compact(
    parts.map((part, index) =>
      index % 2 === 1 ? part?.replaceAll('""', '"') : part,
    ),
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
  return splitNames(cell, TAG_BOUNDARY_PATTERN);
}

export function joinCategoryPath(names: readonly string[]): string {
  return names
    .map(name => quoteName(name, name.includes('/') || isUncategorized(name)))
    .join('/');
}

export function splitCategoryPath(cell: string): string[] {
  return isUncategorized(cell) ? [] : splitNames(cell, PATH_BOUNDARY_PATTERN);
}
