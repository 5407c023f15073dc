import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UserFacingError } from '../../core/UserFacingError';
import type { ReadableFile } from '../../device/files';

export const CHUNK_BYTES = 1024 * 1024;

export const NOT_UTF8_MESSAGE =
  'This file isn’t UTF-8 text. Save it as UTF-8 JSON or as “CSV UTF-8” and try again.';

interface TextChunk {
  text: string;
  /** The part of the file that has been read; exactly 1 for the last chunk. */
  fraction: number;
}

/** Decodes a UTF-8 file a chunk at a time, without its byte-order mark and with LF line ends. */
export async function* readTextChunks(
  file: ReadableFile,
): AsyncGenerator<TextChunk> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let endsWithCarriageReturn = false;

  for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTES) {
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    const fraction = Math.min((offset + CHUNK_BYTES) / file.byteCount, 1);
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: fraction < 1 });
    } catch {
      throw new UserFacingError(NOT_UTF8_MESSAGE);
    }
    // The chunk boundary may fall between the two characters of a CRLF.
    const start = endsWithCarriageReturn && text.startsWith('\n') ? 1 : 0;
    endsWithCarriageReturn = text.endsWith('\r');
    yield { text: text.slice(start).replace(/\r\n?/g, '\n'), fraction };
  }
}

/** Decodes a byte range that may begin or end inside a character. */
export async function readTextSample(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<string> {
  return new TextDecoder().decode(await file.readBytes(offset, length));
}
