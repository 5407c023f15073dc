import { sql } from 'kysely';
import { RECENT_PROMPT_COUNT } from '../core/limits';
import type { LibraryDatabase } from './LibraryDatabase';
import { enqueuePromptField } from './sync/enqueue';

export interface QuickAccessPrompt {
  id: string;
  title: string;
  firstLine: string;
}

interface QuickAccessLists {
  /** Ordered by title. */
  favorites: QuickAccessPrompt[];
  /** The most recently copied first. */
  recent: QuickAccessPrompt[];
}

export async function getQuickAccessLists(
  db: LibraryDatabase,
  maxFavoriteCount?: number,
): Promise<QuickAccessLists> {
  const prompts = db.read
    .selectFrom('prompts')
    .select(['id', 'title', 'firstLine'])
    .where('deletedAt', 'is', null);
  const [favorites, recent] = await Promise.all([
    prompts
      .where('isFavorite', '=', sql.lit(1))
      .orderBy('titleSortKey')
      .limit(maxFavoriteCount ?? -1)
      .execute(),
    prompts
      .where('lastUsedAt', 'is not', null)
      .orderBy('lastUsedAt', 'desc')
      .limit(RECENT_PROMPT_COUNT)
      .execute(),
  ]);
  return { favorites, recent };
}

/** Never moves `lastUsedAt` backwards, since a widget reports its copies late. Ignores unknown ids. */
export function recordPromptUse(
  db: LibraryDatabase,
  promptId: string,
  usedAt: number = db.getTime(),
): Promise<void> {
  return db.write(['prompts'], async tx => {
    const { numUpdatedRows } = await tx.query
      .updateTable('prompts')
      .set({ lastUsedAt: usedAt })
      .where('id', '=', promptId)
      .where(sql`coalesce(lastUsedAt, 0)`, '<', usedAt)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await enqueuePromptField(tx, [promptId], 'lastUsedAt');
    }
  });
}
