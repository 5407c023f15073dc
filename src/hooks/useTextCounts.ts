import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { countText, type TextCounts } from '../text/countText';

export const COUNT_DEBOUNCE_MS = 300;

/**
 * Counts `text` on mount, then after each pause. Returns null until the first result, and the
 * previous result while recounting.
 */
export function useTextCounts(text: string): TextCounts | null {
  const [debouncedText] = useDebounce(text, COUNT_DEBOUNCE_MS);
  return useSettledTextCounts(debouncedText === text ? text : null);
}

/** For a caller that debounces by itself. A null `text` stops counting and keeps the last result. */
export function useSettledTextCounts(text: string | null): TextCounts | null {
  const [counts, setCounts] = useState<TextCounts | null>(null);

  useEffect(() => {
    if (text === null) {
      return undefined;
    }
    const controller = new AbortController();
    countText(text, controller.signal)
      // Without the tokenizer there is no count to display; the next edit tries again.
      .catch(() => null)
      .then(result => {
        if (!controller.signal.aborted) {
          setCounts(result);
        }
      });
    return () => controller.abort();
  }, [text]);

  return counts;
}
