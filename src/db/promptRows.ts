// Row-level writes of prompts and versions. They queue nothing for sync, so a pull can use them.
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { getDisplayTitle, getFirstLine } from '../core/promptSummary';
import type { Prompt, PromptText, PromptVersion } from '../core/records';
import { foldNonAscii, foldText, getSortKey } from '../core/searchText';
import { hasVariables } from '../core/template';
import type { CryptoService } from '../device/DeviceServices';
import type { WriteTransaction } from './LibraryDatabase';
import { removeFromSearchIndex } from './searchIndex';
import {
  buildUpsertAssignments,
  selectJsonValues,
  toSqlBoolean,
} from './sqlHelpers';

export interface PromptRow extends Omit<Prompt, 'syncState' | 'contentHash'> {
  currentVersionId: string;
  /** Computed if omitted. */
  contentHash?: string;
}

export interface VersionRow extends PromptVersion {
  sequence: number;
}

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 500;

export function computeContentHash(
  crypto: CryptoService,
  { title, body }: PromptText,
): string {
  return crypto.computeSha256(title + body);
}

/** The only writer of a prompt's text, because it also writes the columns derived from it. */
export async function upsertPromptRows(
  tx: WriteTransaction,
  prompts: readonly PromptRow[],
): Promise<void> {
  for (const batch of chunk(prompts, ROWS_PER_STATEMENT)) {
    const rows = batch.map(prompt => ({
      id: prompt.id,
      categoryId: prompt.categoryId,
      isFavorite: toSqlBoolean(prompt.isFavorite),
      aiImproved: toSqlBoolean(prompt.aiImproved),
      createdAt: prompt.createdAt,
      updatedAt: prompt.updatedAt,
      deletedAt: prompt.deletedAt,
      lastUsedAt: prompt.lastUsedAt,
      revision: prompt.revision,
      currentVersionId: prompt.currentVersionId,
      title: prompt.title,
      foldedTitle: foldText(prompt.title),
      titleSortKey: getSortKey(getDisplayTitle(prompt.title)),
      firstLine: getFirstLine(prompt.body),
      isTemplate: toSqlBoolean(hasVariables(prompt.body)),
      contentHash: prompt.contentHash ?? computeContentHash(tx.crypto, prompt),
    }));
    const keys = await tx.query
      .insertInto('prompts')
      .values(rows)
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(buildUpsertAssignments(rows, 'id')),
      )
      .returning(['id', 'rowId'])
      .execute();

    const rowIdsById = new Map(keys.map(key => [key.id, key.rowId]));
    const bodies = batch.map(({ id, body }) => {
      const foldedBody = foldNonAscii(body);
      return {
        promptRowId: rowIdsById.get(id) as number,
        foldedBody: foldedBody === body ? null : foldedBody,
        body,
      };
    });
    await tx.query.replaceInto('promptBodies').values(bodies).execute();
  }
}

/** A version's text never changes, so an existing one takes only `source` and `sequence`. */
export async function upsertVersionRows(
  tx: WriteTransaction,
  versions: readonly VersionRow[],
): Promise<void> {
  for (const batch of chunk(versions, ROWS_PER_STATEMENT)) {
    await tx.query
      .insertInto('promptVersions')
      .values(
        batch.map(version => ({
          id: version.id,
          promptId: version.promptId,
          sequence: version.sequence,
          source: version.source,
          deviceId: version.deviceId,
          deviceName: version.deviceName,
          createdAt: version.createdAt,
          title: version.title,
          body: version.body,
        })),
      )
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({
          source: sql`excluded.source`,
          sequence: sql`excluded.sequence`,
        }),
      )
      .execute();
  }
}

/** Also deletes the prompts' bodies, versions, tag links, Improve attempts and search entries. */
export async function deletePromptRows(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  await removeFromSearchIndex(tx, promptIds);
  await tx.query
    .deleteFrom('prompts')
    .where('id', 'in', selectJsonValues(promptIds))
    .execute();
}
