import { getLibraryCounts, type LibraryCounts } from '../db/promptCounts';
import { useLibraryQuery } from './useLibraryQuery';

export function useLibraryCounts(): LibraryCounts | undefined {
  return useLibraryQuery(
    ['prompts', 'categories'],
    ['libraryCounts'],
    getLibraryCounts,
  ).data;
}
