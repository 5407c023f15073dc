import { UserFacingError } from '../core/UserFacingError';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import type { FileLocation, FileStore } from '../device/files';
import { deleteFiles } from './deleteFiles';
import type { TransferOptions } from './paging';
import { EMPTY_OUTLINE } from './portableRecords';
import { runExclusively } from './runExclusively';
import { csvWriter } from './write/csvWriter';
import { formatLocalDate } from './write/describePrompt';
import { htmlWriter } from './write/htmlWriter';
import { jsonWriter } from './write/jsonWriter';
import { readExportOutline } from './write/outlines';
import { textWriter } from './write/textWriter';
import { writePromptFile } from './write/writePromptFile';

const WRITERS = {
  json: jsonWriter,
  csv: csvWriter,
  html: htmlWriter,
  text: textWriter,
};

export type ExportFormat = keyof typeof WRITERS;

interface ExportRequest extends TransferOptions {
  format: ExportFormat;
  promptIds: readonly string[];
  /** Applies to JSON only. */
  includeVersions: boolean;
}

interface ExportedFile {
  location: FileLocation;
  mimeType: string;
}

async function writeExportFile(
  db: LibraryDatabase,
  files: FileStore,
  request: ExportRequest,
): Promise<ExportedFile | null> {
  const { format, promptIds, signal } = request;
  if (promptIds.length === 0) {
    throw new UserFacingError('There are no prompts to export.');
  }
  const writer = WRITERS[format];
  const isJson = format === 'json';
  const location: FileLocation = {
    directory: 'exports',
    name: `cuefolio-${formatLocalDate(db.getTime())}.${writer.extension}`,
  };

  try {
    await deleteFiles(files, 'exports');
    await writePromptFile(db, files, {
      ...request,
      location,
      writer,
      outline: isJson ? await readExportOutline(db, promptIds) : EMPTY_OUTLINE,
      includeVersions: isJson && request.includeVersions,
    });
    if (signal?.aborted) {
      await files.deleteFile(location);
      return null;
    }
    return { location, mimeType: writer.mimeType };
  } catch (error) {
    await deleteFiles(files, 'exports');
    throw error;
  }
}

/** Resolves to null if aborted. The file stays until the next export, since its recipient reads it later. */
export function exportPrompts(
  db: LibraryDatabase,
  files: FileStore,
  request: ExportRequest,
): Promise<ExportedFile | null> {
  return runExclusively(() => writeExportFile(db, files, request));
}
