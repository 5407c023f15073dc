// Transaction-level writes of tags and their links to prompts.
import { sql } from 'kysely';
import type { Tag } from '../core/records';
import type { WriteTransaction } from './LibraryDatabase';
import { readValues, selectJsonValues } from './sqlHelpers';
import {
  enqueueLinkDeletions,
  enqueueLinks,
  enqueueNewTags,
  enqueueTagDeletion,
} from './sync/enqueue';

/** `tags` come from buildTag. An existing tag keeps its name and color. Returns the ids of the new ones. */
export async function insertMissingTags(
  tx: WriteTransaction,
  tags: readonly Tag[],
): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`INSERT OR IGNORE INTO tags (id, name, color)
    SELECT value ->> 'id', value ->> 'name', value ->> 'color'
    FROM json_each(${JSON.stringify(tags)}) RETURNING id`.execute(tx.query);
  const tagIds = rows.map(row => row.id);
  await enqueueNewTags(tx, tagIds);
  return tagIds;
}

export function findTag(
  tx: WriteTransaction,
  tagId: string,
): Promise<Tag | undefined> {
  return tx.query
    .selectFrom('tags')
    .select(['id', 'name', 'color'])
    .where('id', '=', tagId)
    .executeTakeFirst();
}

/** Includes prompts in Trash. */
export function readLinkedPromptIds(
  tx: WriteTransaction,
  tagId: string,
): Promise<string[]> {
  return readValues(
    tx.query,
    tx.query
      .selectFrom('promptTags')
      .innerJoin('prompts', 'prompts.rowId', 'promptRowId')
      .select('id as value')
      .where('tagId', '=', tagId),
  );
}

/** Also deletes the tag's links. `targetTagId` is the tag that replaces it, if any. */
export async function removeTag(
  tx: WriteTransaction,
  tagId: string,
  targetTagId: string | null = null,
): Promise<void> {
  await tx.query.deleteFrom('tags').where('id', '=', tagId).execute();
  await enqueueTagDeletion(tx, tagId, targetTagId);
}

export interface LinkUpdate {
  tagId: string;
  promptIds: readonly string[];
  isLinked: boolean;
}

/** Returns the update that reverts this one. Prompts and tags that are gone are ignored. */
export async function updateTagLinks(
  tx: WriteTransaction,
  { tagId, promptIds, isLinked }: LinkUpdate,
): Promise<LinkUpdate> {
  const hasLink = sql`EXISTS (
    SELECT 1 FROM promptTags WHERE promptRowId = prompts.rowId AND tagId = ${tagId})`;
  const changed = await tx.query
    .selectFrom(['tags', 'prompts'])
    .select([
      sql<string>`json_group_array(prompts.id)`.as('idsJson'),
      sql<string>`json_group_array(prompts.rowId)`.as('rowIdsJson'),
    ])
    .where('tags.id', '=', tagId)
    .where('prompts.id', 'in', selectJsonValues(promptIds))
    .where(hasLink, '=', isLinked ? 0 : 1)
    .executeTakeFirstOrThrow();

  const changedIds: string[] = JSON.parse(changed.idsJson);
  if (isLinked) {
    await sql`INSERT INTO promptTags (promptRowId, tagId)
      SELECT value, ${tagId} FROM json_each(${changed.rowIdsJson})`.execute(
      tx.query,
    );
    await enqueueLinks(tx, tagId, changedIds);
  } else {
    await sql`DELETE FROM promptTags WHERE tagId = ${tagId}
      AND promptRowId IN (SELECT value FROM json_each(${changed.rowIdsJson}))`.execute(
      tx.query,
    );
    await enqueueLinkDeletions(tx, tagId, changedIds);
  }
  return { tagId, promptIds: changedIds, isLinked: !isLinked };
}
