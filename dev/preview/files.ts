// App storage is the origin-private file system; sharing a file downloads it.
import type {
  AppDirectory,
  FileLocation,
  FilePicker,
  FileSharer,
  FileStore,
  ReadableFile,
} from '../../src/device/files';

/** Chromium implements `move`, which TypeScript's DOM types lack. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(newName: string): Promise<void>;
}

async function getDirectoryHandle(
  directory: AppDirectory,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directory, { create: true });
}

async function getFileHandle(
  { directory, name }: FileLocation,
  options?: FileSystemGetFileOptions,
): Promise<MovableFileHandle> {
  const directoryHandle = await getDirectoryHandle(directory);
  return (await directoryHandle.getFileHandle(
    name,
    options,
  )) as MovableFileHandle;
}

function createReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export const browserFileStore: FileStore = {
  async listFiles(directory) {
    const files: ReadableFile[] = [];
    for await (const handle of (await getDirectoryHandle(directory)).values()) {
      files.push(
        createReadableFile(await (handle as FileSystemFileHandle).getFile()),
      );
    }
    return files;
  },
  async appendText(location, text) {
    const handle = await getFileHandle(location, { create: true });
    const { size } = await handle.getFile();
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data: text });
    await stream.close();
  },
  renameFile: async (location, newName) =>
    (await getFileHandle(location)).move(newName),
  deleteFile: async ({ directory, name }) =>
    (await getDirectoryHandle(directory)).removeEntry(name),
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () =>
        resolve(input.files?.[0] ? createReadableFile(input.files[0]) : null),
      );
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};

export const browserFileSharer: FileSharer = {
  async shareFile(location) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      await (await getFileHandle(location)).getFile(),
    );
    link.download = location.name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
