import type { ReadableFile } from '../device/files';
import { createRequiredContext } from './createRequiredContext';

/** Both display their progress and result in a sheet. While one runs, a call only reopens that sheet. */
export interface ImportController {
  /** Opens the file picker. */
  startImport(): void;
  /** Opens the file picker unless `file` is given. */
  startRestore(file?: ReadableFile): void;
}

export const [ImportContext, useImportController] =
  createRequiredContext<ImportController>('ImportContext');

export function useStartImport(): () => void {
  return useImportController().startImport;
}
