// The time-limited diff that the line, passage and word diffs share.
import { diffArrays } from 'diff';

/** A run of matching items, or everything that was replaced between two such runs. */
interface Hunk<Item> {
  isMatch: boolean;
  before: Item[];
  after: Item[];
}

interface DiffOptions<Item> {
  /** Epoch milliseconds. A diff that is unfinished by then becomes one whole replacement. */
  deadline: number;
  /** Defaults to strict equality. */
  comparator?(before: Item, after: Item): boolean;
}

/** Inputs with at most this many item pairs ignore the deadline, so a busy device gives the same diff. */
const MAX_UNTIMED_PAIR_COUNT = 2_500;

/** The hunks' `before` items concatenate to `before`, and their `after` items to `after`. */
export function diffSequences<Item>(
  before: Item[],
  after: Item[],
  { deadline, comparator }: DiffOptions<Item>,
): Hunk<Item>[] {
  const isSmall = before.length * after.length <= MAX_UNTIMED_PAIR_COUNT;
  const changes = diffArrays(before, after, {
    timeout: isSmall ? Infinity : deadline - Date.now(),
    comparator,
  });
  if (!changes) {
    return [{ isMatch: false, before, after }];
  }

  const hunks: Hunk<Item>[] = [];
  let beforeIndex = 0;
  let afterIndex = 0;
  for (const { added, removed, count } of changes) {
    const isMatch = !added && !removed;
    let hunk = hunks.at(-1);
    if (hunk?.isMatch !== isMatch) {
      hunk = { isMatch, before: [], after: [] };
      hunks.push(hunk);
    }
    if (!added) {
      hunk.before = hunk.before.concat(
        before.slice(beforeIndex, beforeIndex + count),
      );
      beforeIndex += count;
    }
    if (!removed) {
      hunk.after = hunk.after.concat(
        after.slice(afterIndex, afterIndex + count),
      );
      afterIndex += count;
    }
  }
  return hunks;
}
