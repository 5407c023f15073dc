import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import type {
  AppDirectory,
  FileLocation,
  FileSharer,
  FileStore,
} from '../files';
import { moveAndOverwriteFile, readFileBytes } from './fileSystem';

const DIRECTORY_PATHS: Record<AppDirectory, string> = {
  backups: `${DocumentDirectoryPath}/backups`,
  exports: `${CachesDirectoryPath}/exports`,
};

function getPath({ directory, name }: FileLocation): string {
  return `${DIRECTORY_PATHS[directory]}/${name}`;
}

export const nativeFileStore: FileStore = {
  async listFiles(directory) {
    await mkdir(DIRECTORY_PATHS[directory]);
    const entries = await readDir(DIRECTORY_PATHS[directory]);
    return entries.map(({ name, size, path }) => ({
      name,
      byteCount: size,
      readBytes: (offset, length) => readFileBytes(path, offset, length),
    }));
  },
  async appendText(location, text) {
    await mkdir(DIRECTORY_PATHS[location.directory]);
    // Both conversions are native; for 'utf8', appendFile performs them in JavaScript.
    const base64 = fromByteArray(new TextEncoder().encode(text));
    await appendFile(getPath(location), base64, 'base64');
  },
  renameFile: (location, name) =>
    moveAndOverwriteFile(getPath(location), getPath({ ...location, name })),
  deleteFile: location => unlink(getPath(location)),
};

/** On Android, res/xml/share_download_paths.xml must list each shareable directory. */
export const nativeFileSharer: FileSharer = {
  async shareFile(location, mimeType) {
    await Share.open({
      url: `file://${encodeURI(getPath(location))}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
};
