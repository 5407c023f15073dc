// Changes an open prompt's category, tags and star. A stored prompt changes in the library; an
// untouched new one has no row there, and keeps the change for its first save.
import { difference, union } from 'es-toolkit';
import { movePrompts, setPromptsFavorite } from '../db/bulkActions';
import { changePromptTags, type TagChanges } from '../db/promptTags';
import type { EditorSession } from './EditorSession';

export async function setDocumentCategory(
  session: EditorSession,
  promptId: string,
  categoryId: string | null,
): Promise<void> {
  await session.saveAll();
  await movePrompts(session.db, [promptId], categoryId);
  session.setInitialFields(promptId, { categoryId });
}

export async function setDocumentFavorite(
  session: EditorSession,
  promptId: string,
  isFavorite: boolean,
): Promise<void> {
  await session.saveAll();
  await setPromptsFavorite(session.db, [promptId], isFavorite);
  session.setInitialFields(promptId, { isFavorite });
}

export async function changeDocumentTags(
  session: EditorSession,
  promptId: string,
  changes: Required<TagChanges>,
): Promise<void> {
  await session.saveAll();
  await changePromptTags(session.db, [promptId], changes);
  const tagIds = union(
    session.getDocument(promptId)?.initialFields?.tagIds ?? [],
    changes.add.map(tag => tag.id),
  );
  session.setInitialFields(promptId, {
    tagIds: difference(tagIds, changes.removeIds),
  });
}
