// Finds what the library already holds of a file's prompts.
import { hasSameOrigin } from '../../core/copyIds';
import type { InstructionPreset, PromptText } from '../../core/records';
import type { WriteTransaction } from '../LibraryDatabase';
import type { PromptHeader } from '../prompts';
import { selectJsonValues } from '../sqlHelpers';

/** Includes Trash. */
export function findPromptsBy(
  tx: WriteTransaction,
  column: 'id' | 'contentHash',
  values: readonly string[],
): Promise<PromptHeader[]> {
  return tx.query
    .selectFrom('prompts')
    .select(['id', 'title', 'contentHash', 'deletedAt'])
    .where(column, 'in', selectJsonValues(values))
    .execute();
}

export async function hasImportVersion(
  tx: WriteTransaction,
  promptId: string,
  { title, body }: PromptText,
): Promise<boolean> {
  const version = await tx.query
    .selectFrom('promptVersions')
    .select('id')
    .where(eb => eb.and({ promptId, source: 'import', title, body }))
    .executeTakeFirst();
  return version !== undefined;
}

/** Undo gives a deleted preset an unrelated id, so its name and text count as a match too. */
export async function hasPreset(
  tx: WriteTransaction,
  { id, name, text }: InstructionPreset,
): Promise<boolean> {
  const presets = await tx.query.selectFrom('presets').selectAll().execute();
  return presets.some(
    preset =>
      (preset.name === name && preset.text === text) ||
      hasSameOrigin(preset.id, id),
  );
}
