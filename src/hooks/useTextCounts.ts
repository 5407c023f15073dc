import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { countText, type TextCounts } from '../text/countText';

const DEBOUNCE_MS = 300;

/**
 * Counts `text` on mount, then after each pause. Returns null until the first result, and the
 * previous result while recounting.
 */
export function useTextCounts(text: string): TextCounts | null {
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const [counts, setCounts] = useState<TextCounts | null>(null);
  const isSettled = debouncedText === text;

  useEffect(() => {
    if (!isSettled) {
      return undefined;
    }
    const controller = new AbortController();
    countText(debouncedText, controller.signal)
      // Without the tokenizer there is no count to display; the next edit tries again.
      .catch(() => null)
      .then(result => {
        if (!controller.signal.aborted) {
          setCounts(result);
        }
      });
    return () => controller.abort();
  }, [debouncedText, isSettled]);

  return counts;
}
