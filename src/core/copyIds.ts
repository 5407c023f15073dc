// A version, category or preset from a file needs a new id, because the server may hold a permanent
// tombstone for the old one. The new id names its origin, so that sync can still recognize a copy.
import { v5 as createNameBasedUuid } from 'uuid';
import { normalizeText } from './normalizeText';

// Part of the stored format: changing either would separate existing copies from their originals.
const ORIGIN_NAMESPACE = '3b9e7d14-52c6-4f08-a1d3-8c60e2f7b495';
const ORIGIN_KEY_LENGTH = 12;

/** A UUID of version 8, which is reserved for custom layouts. Its last group is the origin key. */
const COPY_ID_PATTERN = /^\w{8}-\w{4}-8\w{3}-\w{4}-\w{12}$/;

/** Equal for a record, its copies and their copies. */
export function getOriginKey(id: string): string {
  const uuid = COPY_ID_PATTERN.test(id)
    ? id
    : createNameBasedUuid(normalizeText(id), ORIGIN_NAMESPACE);
  return uuid.slice(-ORIGIN_KEY_LENGTH);
}

export function hasSameOrigin(leftId: string, rightId: string): boolean {
  return getOriginKey(leftId) === getOriginKey(rightId);
}

export function createCopyId(originalId: string, randomUuid: string): string {
  const [first, second, third = '', fourth] = randomUuid.split('-');
  return `${first}-${second}-8${third.slice(1)}-${fourth}-${getOriginKey(originalId)}`;
}
