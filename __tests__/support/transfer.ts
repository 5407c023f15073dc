// Helpers for the import, export and backup tests.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { omit } from 'es-toolkit';
import { createMemoryFile } from '../../dev/memoryFiles';
import { createNodeFileStore } from '../../dev/nodeFiles';
import { getCategoryTree } from '../../src/db/categories';
import { listTags } from '../../src/db/tags';
import {
  listEveryPromptId,
  readFullPrompts,
} from '../../src/db/transfer/exportQueries';
import { exportPrompts } from '../../src/transfer/exportPrompts';
import { importFile } from '../../src/transfer/importFile';
import { readImportFile } from '../../src/transfer/read/readPromptFile';

export const READ_TIME = Date.UTC(2026, 5, 1);

const temporaryDirectories = [];
afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true });
  }
});

export function createTemporaryFileStore() {
  const directory = mkdtempSync(join(tmpdir(), 'cuefolio-files-'));
  temporaryDirectories.push(directory);
  return createNodeFileStore(directory);
}

/** Wraps `files` so that writes fail like a full disk after `maxLength` characters. */
export function limitFileStore(files, maxLength) {
  let remainingLength = maxLength;
  return {
    ...files,
    async appendText(location, text) {
      await files.appendText(location, text.slice(0, remainingLength));
      remainingLength -= text.length;
      if (remainingLength < 0) {
        throw new Error('ENOSPC: no space left on device, write');
      }
    },
  };
}

/** Parses a file without a library. */
export async function parseFile(name, content) {
  const prompts = [];
  const errors = [];
  for await (const page of readImportFile(
    createMemoryFile(name, content),
    READ_TIME,
  )) {
    prompts.push(...page.prompts);
    errors.push(...page.errors);
  }
  return { prompts, errors };
}

export function createRecords(count) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Prompt ${index + 1}`,
    body: `Text ${index + 1}`,
  }));
}

export function importRecords(db, records, options = {}) {
  return importFile(
    db,
    createMemoryFile('prompts.json', JSON.stringify(records)),
    options,
  );
}

async function readFileText(file) {
  return Buffer.from(await file.readBytes(0, file.byteCount)).toString();
}

/** Exports every prompt unless `request` names some, and returns the file's text. */
export async function exportText(db, format, request = {}) {
  const files = createTemporaryFileStore();
  await exportPrompts(db, files, {
    format,
    promptIds: await listEveryPromptId(db),
    includeVersions: true,
    ...request,
  });
  const [file] = await files.listFiles('exports');
  return readFileText(file);
}

/** The library's content without the ids that an import replaces. */
export async function describeLibrary(db) {
  const categories = [...(await getCategoryTree(db)).nodesById.values()];
  const prompts = await readFullPrompts(
    db.read,
    await listEveryPromptId(db),
    true,
  );
  return {
    categoryPaths: categories.map(category => category.path),
    tags: await listTags(db),
    prompts: prompts.map(({ categoryId, versions, ...prompt }) => {
      const categoryIndex = categories.findIndex(({ id }) => id === categoryId);
      return {
        ...prompt,
        categoryIndex,
        categoryPath: categories[categoryIndex]?.path ?? [],
        versions: versions.map(version => omit(version, ['id'])),
      };
    }),
  };
}
