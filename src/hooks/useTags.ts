import { listTags, type TagWithCount } from '../db/tags';
import { useLibraryQuery } from './useLibraryQuery';

/** Every tag, by name; undefined until loaded. */
export function useTags(): TagWithCount[] | undefined {
  return useLibraryQuery(['tags', 'prompts'], ['tagsWithCounts'], listTags)
    .data;
}
