import { CachesDirectoryPath, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { once } from 'es-toolkit';
import type { FilePicker, ReadableFile } from '../files';
import { moveAndOverwriteFile, readFileBytes } from './fileSystem';

const LOCAL_COPY_NAME = 'picked-file';
/** A fixed path, so that the cache holds one copy at most. */
const LOCAL_COPY_PATH = `${CachesDirectoryPath}/${LOCAL_COPY_NAME}`;

async function createLocalCopy(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  await moveAndOverwriteFile(decodeURI(copy.localUri), LOCAL_COPY_PATH);
  return LOCAL_COPY_PATH;
}

async function createReadableFile({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<ReadableFile> {
  // A content:// URI may be a stream that cannot seek. It is copied on the first read, so a file
  // that the caller refuses for its size is never copied.
  const getLocalPath = once(() => createLocalCopy(uri));
  return {
    name: name ?? LOCAL_COPY_NAME,
    // A provider reports an unknown size as null or 0.
    byteCount: size || (await stat(await getLocalPath())).size,
    readBytes: async (offset, length) =>
      readFileBytes(await getLocalPath(), offset, length),
  };
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: Android's providers report JSON and CSV under several MIME types.
      const [pickedFile] = await pick();
      return await createReadableFile(pickedFile);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
