import type { ReadableFile } from '../src/device/files';

/** A picked file whose content is already in memory. */
export function createMemoryFile(
  name: string,
  content: string | Uint8Array,
): ReadableFile {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  };
}
