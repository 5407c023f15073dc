import type { AppDirectory, FileStore } from '../device/files';

/** Deletes the files in `directory` whose name satisfies `shouldDelete`; by default all of them. */
export async function deleteFiles(
  files: FileStore,
  directory: AppDirectory,
  shouldDelete: (name: string) => boolean = () => true,
): Promise<void> {
  for (const { name } of await files.listFiles(directory)) {
    if (shouldDelete(name)) {
      await files.deleteFile({ directory, name });
    }
  }
}
