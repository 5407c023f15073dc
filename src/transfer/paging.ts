// Transfers work a page at a time, which bounds their memory and lets the screen paint in between.
import { delay } from 'es-toolkit';

const MAX_PAGE_ITEM_COUNT = 500;
const MAX_PAGE_TEXT_LENGTH = 1024 * 1024;

/** Receives the completed part of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface TransferOptions {
  onProgress?: ProgressListener;
  /** Stops the work after the current page. */
  signal?: AbortSignal;
}

/** An item that exceeds the text limit by itself still ends up in a page. */
export function splitIntoPages<Item>(
  items: readonly Item[],
  getTextLength: (item: Item) => number,
): Item[][] {
  const pages: Item[][] = [];
  let page: Item[] = [];
  let pageTextLength = 0;
  for (const item of items) {
    page.push(item);
    pageTextLength += getTextLength(item);
    if (
      page.length === MAX_PAGE_ITEM_COUNT ||
      pageTextLength >= MAX_PAGE_TEXT_LENGTH
    ) {
      pages.push(page);
      page = [];
      pageTextLength = 0;
    }
  }
  return page.length > 0 ? [...pages, page] : pages;
}

/** Notifies `onProgress`, then yields to the event loop so that the screen can paint. */
export async function reportProgress(
  onProgress: ProgressListener | undefined,
  fraction: number,
): Promise<void> {
  onProgress?.(fraction);
  await delay(0);
}

/** Returns a listener for one phase, which covers `start` to `end` of the whole work. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}
