// File operations whose react-native-fs behavior differs between the platforms.
import {
  exists,
  moveFile,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

export async function readFileBytes(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  // Android rejects a read at the end of the file, and iOS reads everything for a length of 0.
  const availableLength = Math.min(length, (await stat(path)).size - offset);
  return availableLength > 0
    ? toByteArray(await read(path, availableLength, offset, 'base64'))
    : new Uint8Array();
}

export async function moveAndOverwriteFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  // iOS rejects an existing destination.
  if (await exists(destinationPath)) {
    await unlink(destinationPath);
  }
  await moveFile(sourcePath, destinationPath);
}
