import type { FullPrompt } from '../../db/transfer/exportQueries';
import type { LibraryOutline } from '../portableRecords';

export interface ExportedPrompt extends FullPrompt {
  categoryPath: string[];
}

/** A file format. The file is the header, the prompts with `separator` between them, and the footer. */
export interface FileWriter {
  extension: string;
  mimeType: string;
  formatHeader(outline: LibraryOutline, exportedAt: number): string;
  formatPrompt(prompt: ExportedPrompt): string;
  separator: string;
  footer: string;
}

export function formatIsoDate(time: number): string {
  return new Date(time).toISOString();
}
