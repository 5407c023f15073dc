import { takeWhile } from 'es-toolkit';

/** Returns the leading `rows`, up to and including the one that reaches `targetByteCount`. */
export function takeBatch<Row extends { byteCount: number }>(
  rows: readonly Row[],
  targetByteCount: number,
): Row[] {
  let precedingBytes = 0;
  return takeWhile(rows, row => {
    const hasRoom = precedingBytes < targetByteCount;
    precedingBytes += row.byteCount;
    return hasRoom;
  });
}
