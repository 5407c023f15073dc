// The outcome of an import or a restore, and its wording.
import { formatCount, formatNumber } from '../core/formatCount';
import { MAX_CATEGORY_DEPTH } from '../core/limits';
import type { RowError } from './read/rawRecords';

export interface ImportResult {
  addedCount: number;
  skippedCount: number;
  errors: RowError[];
  /** Added prompts that the file lists as deleted. */
  addedToTrashCount: number;
  /** Skipped prompts whose match in the library is in Trash. */
  skippedInTrashCount: number;
  shortenedNameCount: number;
  shortenedPathCount: number;
  /** Restore only: skipped prompts whose text in the backup became a version. */
  differingTextCount: number;
  /** Categories, tags and presets that the file lists but that are invalid. */
  damagedEntryCount: number;
}

export function createImportResult(): ImportResult {
  return {
    addedCount: 0,
    skippedCount: 0,
    errors: [],
    addedToTrashCount: 0,
    skippedInTrashCount: 0,
    shortenedNameCount: 0,
    shortenedPathCount: 0,
    differingTextCount: 0,
    damagedEntryCount: 0,
  };
}

export function countSkippedPrompt(
  result: ImportResult,
  match: { deletedAt: number | null },
): void {
  result.skippedCount += 1;
  result.skippedInTrashCount += Number(match.deletedAt !== null);
}

/** "12 added · 3 skipped · 1 error". */
export function formatImportSummary(result: ImportResult): string {
  return [
    `${formatNumber(result.addedCount)} added`,
    `${formatNumber(result.skippedCount)} skipped`,
    formatCount(result.errors.length, 'error'),
  ].join(' · ');
}

/** The sentences that explain the summary. */
export function formatImportNotes(result: ImportResult): string[] {
  const notes: [count: number, format: (count: number) => string][] = [
    [result.skippedCount, () => 'Skipped prompts are already in your library.'],
    [
      result.skippedInTrashCount,
      count => `${formatCount(count, 'of them is', 'of them are')} in Trash.`,
    ],
    [
      result.differingTextCount,
      count =>
        `${formatCount(count, 'prompt has', 'prompts have')} different text in the backup. You’ll find that text in History.`,
    ],
    [
      result.addedToTrashCount,
      count =>
        `${formatCount(count, 'deleted prompt was', 'deleted prompts were')} added to Trash.`,
    ],
    [
      result.shortenedNameCount,
      count =>
        `A title, tag or category name was too long in ${formatCount(count, 'prompt')} and was shortened.`,
    ],
    [
      result.shortenedPathCount,
      count =>
        `Categories go ${MAX_CATEGORY_DEPTH} levels deep, so ${formatCount(count, 'prompt')} moved up to the last level.`,
    ],
    [
      result.damagedEntryCount,
      count =>
        `${formatCount(count, 'category, tag or preset', 'categories, tags or presets')} in the file couldn’t be read.`,
    ],
  ];
  return notes
    .filter(([count]) => count > 0)
    .map(([count, format]) => format(count));
}
