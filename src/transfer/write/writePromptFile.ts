import { chunk } from 'es-toolkit';
import { readCategoryTree } from '../../db/categories';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import {
  measurePrompts,
  readFullPrompts,
} from '../../db/transfer/exportQueries';
import type { FileLocation, FileStore } from '../../device/files';
import {
  reportProgress,
  splitIntoPages,
  type TransferOptions,
} from '../paging';
import type { LibraryOutline } from '../portableRecords';
import type { ExportedPrompt, FileWriter } from './FileWriter';

interface WriteRequest extends TransferOptions {
  location: FileLocation;
  writer: FileWriter;
  outline: LibraryOutline;
  promptIds: readonly string[];
  includeVersions: boolean;
}

const MEASURED_PROMPTS_PER_QUERY = 2_000;

/** One transaction, so that a concurrent edit cannot separate a prompt from its versions or category. */
function readPage(
  db: LibraryDatabase,
  promptIds: readonly string[],
  includeVersions: boolean,
): Promise<ExportedPrompt[]> {
  return db.write([], async ({ query }) => {
    const { nodesById } = await readCategoryTree(query);
    const prompts = await readFullPrompts(query, promptIds, includeVersions);
    return prompts.map(prompt => ({
      ...prompt,
      categoryPath: nodesById.get(prompt.categoryId ?? '')?.path ?? [],
    }));
  });
}

/**
 * Returns the number of prompts written. After a failure or an abort the file is incomplete,
 * and the caller must delete it.
 */
export async function writePromptFile(
  db: LibraryDatabase,
  files: FileStore,
  request: WriteRequest,
): Promise<number> {
  const { location, writer, promptIds, includeVersions } = request;
  await files.appendText(
    location,
    writer.formatHeader(request.outline, db.getTime()),
  );

  let writtenCount = 0;
  for (const ids of chunk(promptIds, MEASURED_PROMPTS_PER_QUERY)) {
    const byteCounts = await measurePrompts(db, ids, includeVersions);
    for (const pageIds of splitIntoPages(ids, id => byteCounts.get(id) ?? 0)) {
      if (request.signal?.aborted) {
        return writtenCount;
      }
      let text = '';
      for (const prompt of await readPage(db, pageIds, includeVersions)) {
        text +=
          (writtenCount > 0 ? writer.separator : '') +
          writer.formatPrompt(prompt);
        writtenCount++;
      }
      await files.appendText(location, text);
      await reportProgress(request.onProgress, writtenCount / promptIds.length);
    }
  }
  await files.appendText(location, writer.footer);
  return writtenCount;
}
