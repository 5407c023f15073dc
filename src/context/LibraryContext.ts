import type { LibraryDatabase } from '../db/LibraryDatabase';
import { createRequiredContext } from './createRequiredContext';

export const [LibraryContext, useLibraryDatabase] =
  createRequiredContext<LibraryDatabase>('LibraryContext');
