import { useCreatePrompt } from '../../hooks/useOpenPrompt';
import { useCurrentScope, useCurrentTagFilter } from './libraryView';

/** The new prompt gets the view's category, tags or star, so that it appears in that view. */
export function useCreatePromptInView(): () => void {
  const createPrompt = useCreatePrompt();
  const { category, collection } = useCurrentScope();
  const { tagIds } = useCurrentTagFilter();
  return () =>
    createPrompt({
      categoryId: category?.id ?? null,
      tagIds,
      isFavorite: collection === 'favorites',
    });
}
