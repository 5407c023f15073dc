import { round } from 'es-toolkit';
import { formatNumber } from '../core/formatCount';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "12 KB" or "3.4 MB". */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`
    : `${formatNumber(round(byteCount / MEGABYTE, 1))} MB`;
}
