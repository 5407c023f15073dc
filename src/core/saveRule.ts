// How a save combines with the stored text, and which versions are pruned.
// The device and the server apply the same rules.
import { sortBy } from 'es-toolkit';
import { formatNumber } from './formatCount';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VERSIONS_PER_PROMPT,
} from './limits';
import type { PromptText, PromptVersion } from './records';

interface SaveResolution {
  /** The prompt's text after the save. */
  text: PromptText;
  /** The stored text stays current, and the incoming text becomes a `merge` version. */
  isConflict: boolean;
}

export const TEXT_FIELDS = ['title', 'body'] as const;

export function isSameText(left: PromptText, right: PromptText): boolean {
  return left.title === right.title && left.body === right.body;
}

export function getPromptTextError({ title, body }: PromptText): string | null {
  if (title.length > MAX_TITLE_LENGTH) {
    return `A title can have at most ${formatNumber(MAX_TITLE_LENGTH)} characters.`;
  }
  return body.length > MAX_BODY_LENGTH
    ? `A prompt can have at most ${formatNumber(MAX_BODY_LENGTH)} characters.`
    : null;
}

/**
 * The fields that differ from `base` apply if each stored value still equals its base or
 * already equals the incoming value. Untouched fields keep the stored value.
 * If `base` holds digests instead of text, `computeDigest` is the function that produced them.
 */
export function resolveSave(
  texts: { stored: PromptText; base: PromptText; incoming: PromptText },
  computeDigest: (text: string) => string = text => text,
): SaveResolution {
  const { stored, base, incoming } = texts;
  const changedFields = TEXT_FIELDS.filter(
    field =>
      incoming[field] !== stored[field] &&
      computeDigest(incoming[field]) !== base[field],
  );
  const isConflict = changedFields.some(
    field => computeDigest(stored[field]) !== base[field],
  );
  const text = { title: stored.title, body: stored.body };
  if (!isConflict) {
    for (const field of changedFields) {
      text[field] = incoming[field];
    }
  }
  return { text, isConflict };
}

type PrunableVersion = Pick<PromptVersion, 'id' | 'source' | 'createdAt'> & {
  sequence: number;
};

/** Returns the oldest versions beyond `maxVersionCount`, sparing `restore`, `merge` and the current one. */
export function selectPrunedVersionIds(
  versions: readonly PrunableVersion[],
  currentVersionId: string,
  maxVersionCount: number = MAX_VERSIONS_PER_PROMPT,
): string[] {
  return sortBy(versions, ['sequence', 'createdAt', 'id'])
    .filter(
      ({ id, source }) =>
        id !== currentVersionId && source !== 'restore' && source !== 'merge',
    )
    .slice(0, Math.max(0, versions.length - maxVersionCount))
    .map(version => version.id);
}
