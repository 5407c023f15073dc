// What the library list displays. The schemas validate the parts that are stored across launches.
import { z } from 'zod';

export const COLLECTIONS = [
  'all',
  'favorites',
  'aiImproved',
  'uncategorized',
  'trash',
] as const;
export type Collection = (typeof COLLECTIONS)[number];

export const libraryScopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('collection'), collection: z.enum(COLLECTIONS) }),
  z.object({
    type: z.literal('category'),
    categoryId: z.string(),
    includeDescendants: z.boolean(),
  }),
]);
export type LibraryScope = z.infer<typeof libraryScopeSchema>;

export const tagFilterSchema = z.object({
  /** `none` selects the prompts that have no tags, and ignores `tagIds`. */
  mode: z.enum(['all', 'any', 'none']),
  tagIds: z.array(z.string()),
});
export type TagFilter = z.infer<typeof tagFilterSchema>;

export const SORT_FIELDS = ['updated', 'title', 'created'] as const;

export const librarySortSchema = z.object({
  field: z.enum(SORT_FIELDS),
  direction: z.enum(['asc', 'desc']),
});
export type LibrarySort = z.infer<typeof librarySortSchema>;

export interface LibraryQuery {
  scope: LibraryScope;
  tagFilter: TagFilter;
  /** As typed. */
  search: string;
  sort: LibrarySort;
}

export const DEFAULT_LIBRARY_QUERY: LibraryQuery = {
  scope: { type: 'collection', collection: 'all' },
  tagFilter: { mode: 'all', tagIds: [] },
  search: '',
  sort: { field: 'updated', direction: 'desc' },
};
