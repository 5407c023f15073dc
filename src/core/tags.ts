import { minBy, sortBy } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import { MAX_TAG_NAME_LENGTH } from './limits';
import { getNameError, getNameKey, normalizeName } from './normalizeText';
import { TAG_COLORS, type Tag, type TagColor } from './records';
import { getSortKey } from './searchText';

// Part of the stored format: changing it would change every tag's id.
const TAG_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d27e41b9a860';

/** Two devices that create the same name, in any case, create the same tag. */
export function deriveTagId(name: string): string {
  return createNameBasedUuid(getNameKey(name), TAG_ID_NAMESPACE);
}

/** The default color follows from the name, so it is the same on every device. */
export function buildTag(name: string, color?: TagColor): Tag {
  const id = deriveTagId(name);
  const colorIndex = parseInt(id.slice(0, 6), 16) % TAG_COLORS.length;
  return {
    id,
    name: normalizeName(name),
    color: color ?? TAG_COLORS[colorIndex] ?? TAG_COLORS[0],
  };
}

/** Returns the least used color, so that a library's first tags all differ. */
export function pickTagColor(
  existingTags: readonly Pick<Tag, 'color'>[],
): TagColor {
  return minBy(
    TAG_COLORS,
    color => existingTags.filter(tag => tag.color === color).length,
  );
}

export function getTagNameError(name: string): string | null {
  return getNameError(name, MAX_TAG_NAME_LENGTH);
}

export function sortTags<Item extends Tag>(tags: readonly Item[]): Item[] {
  const entries = tags.map(tag => ({ tag, sortKey: getSortKey(tag.name) }));
  return sortBy(entries, ['sortKey']).map(entry => entry.tag);
}
