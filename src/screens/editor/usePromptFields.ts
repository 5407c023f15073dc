import { keepPreviousData } from '@tanstack/react-query';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useDocumentValue } from '../../context/EditorContext';
import type { InitialPromptFields } from '../../db/insertPrompts';
import { getPrompt } from '../../db/prompts';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';

/** The category, tags and star of an open prompt, stored or new. Undefined while loading. */
export function usePromptFields(
  promptId: string,
): InitialPromptFields | undefined {
  const initialFields = useDocumentValue(
    promptId,
    document => document.initialFields,
  );
  const { data: storedFields } = useLibraryQuery(
    ['prompts'],
    ['promptFields', promptId],
    async db => {
      const prompt = await getPrompt(db, promptId);
      return prompt && pick(prompt, ['categoryId', 'tagIds', 'isFavorite']);
    },
    { placeholderData: keepPreviousData },
  );

  // These cover the moment between a new prompt's first save and the query's result.
  const [lastInitialFields, setLastInitialFields] = useState(initialFields);
  if (initialFields && initialFields !== lastInitialFields) {
    setLastInitialFields(initialFields);
  }
  return initialFields ?? storedFields ?? lastInitialFields;
}
