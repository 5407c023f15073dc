// The app's file services on Node's file system, for tests and benchmarks.
import {
  appendFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { basename, join } from 'node:path';
import type {
  AppDirectory,
  FileStore,
  ReadableFile,
} from '../src/device/files';
import type { PortablePrompt } from '../src/transfer/portableRecords';
import { readImportFile } from '../src/transfer/read/readPromptFile';

export async function openNodeFile(path: string): Promise<ReadableFile> {
  return {
    name: basename(path),
    byteCount: (await stat(path)).size,
    async readBytes(offset, length) {
      const handle = await open(path);
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  async function ensureDirectory(directory: AppDirectory): Promise<string> {
    const path = join(rootDirectory, directory);
    await mkdir(path, { recursive: true });
    return path;
  }

  return {
    async listFiles(directory) {
      const path = await ensureDirectory(directory);
      const names = await readdir(path);
      return Promise.all(names.map(name => openNodeFile(join(path, name))));
    },
    appendText: async ({ directory, name }, text) =>
      appendFile(join(await ensureDirectory(directory), name), text),
    renameFile: ({ directory, name }, newName) =>
      rename(
        join(rootDirectory, directory, name),
        join(rootDirectory, directory, newName),
      ),
    deleteFile: ({ directory, name }) =>
      rm(join(rootDirectory, directory, name)),
  };
}

/** Returns the valid prompts of any importable file, duplicates included. */
export async function readPromptsFromPath(
  path: string,
): Promise<PortablePrompt[]> {
  const prompts: PortablePrompt[] = [];
  for await (const page of readImportFile(
    await openNodeFile(path),
    Date.now(),
  )) {
    prompts.push(...page.prompts);
  }
  return prompts;
}
