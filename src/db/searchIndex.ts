// The trigram indexes. They only narrow a search down to candidates, which are then compared
// with the text, and unindexed prompts are always candidates. Indexing can therefore lag.
import { sql, type RawBuilder } from 'kysely';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { readValues, selectJsonValues } from './sqlHelpers';

// Two trailing spaces make every character the start of a trigram.
const INDEXED_TEXTS = {
  titleIndex: sql`foldedTitle || '  '`,
  textIndex: sql`foldedTitle || ' ' || lower(coalesce(foldedBody, body)) || '  '`,
};
export type SearchIndexName = keyof typeof INDEXED_TEXTS;

// A batch holds the connection, so it must be short enough for a keystroke to wait behind it.
const MAX_BATCH_PROMPT_COUNT = 100;
const MAX_BATCH_BYTES = 100_000;
const MAX_TRIGRAMS_PER_TERM = 16;

function selectNextBatch(kysely: LibraryKysely): Promise<number[]> {
  return readValues<number>(
    kysely,
    sql`SELECT promptRowId AS value FROM (
      SELECT promptRowId, total(octet_length(body)) OVER (
        ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
      ) AS precedingBytes
      FROM (SELECT promptRowId FROM unindexedPrompts LIMIT ${MAX_BATCH_PROMPT_COUNT})
      CROSS JOIN promptBodies USING (promptRowId)
    ) WHERE precedingBytes < ${MAX_BATCH_BYTES}`,
  );
}

/** Indexes one small batch and returns its size. Call it again until it returns 0. */
export function indexPendingPrompts(db: LibraryDatabase): Promise<number> {
  return db.write([], async tx => {
    const rowIds = await selectNextBatch(tx.query);
    if (rowIds.length === 0) {
      return 0;
    }
    for (const [indexName, text] of Object.entries(INDEXED_TEXTS)) {
      await sql`INSERT OR REPLACE INTO ${sql.table(indexName)} (rowid, text)
        SELECT promptRowId, ${text}
        FROM prompts JOIN promptBodies ON promptRowId = prompts.rowId
        WHERE promptRowId IN ${selectJsonValues(rowIds)}`.execute(tx.query);
    }
    await tx.query
      .deleteFrom('unindexedPrompts')
      .where('promptRowId', 'in', selectJsonValues(rowIds))
      .execute();
    return rowIds.length;
  });
}

export async function removeFromSearchIndex(
  tx: WriteTransaction,
  promptIds: readonly string[],
): Promise<void> {
  for (const indexName of Object.keys(INDEXED_TEXTS)) {
    await sql`DELETE FROM ${sql.table(indexName)} WHERE rowid IN (
      SELECT rowId FROM prompts WHERE id IN ${selectJsonValues(promptIds)}
    )`.execute(tx.query);
  }
}

function quoteTrigram(trigram: string): string {
  return `"${trigram.replaceAll('"', '""')}"`;
}

/** Returns an FTS5 query that every indexed text containing `term` satisfies. */
export async function buildTermQuery(
  kysely: LibraryKysely,
  indexName: SearchIndexName,
  term: string,
): Promise<string> {
  const characters = [...term];
  if (characters.length >= 3) {
    return characters
      .slice(2, 2 + MAX_TRIGRAMS_PER_TERM)
      .map((_, start) => characters.slice(start, start + 3).join(''))
      .map(quoteTrigram)
      .join(' AND ');
  }
  const trigrams = await readValues<string>(
    kysely,
    sql`SELECT term AS value FROM ${sql.table(`${indexName}Terms`)}
      WHERE term >= ${term} AND term <= ${`${term}\u{10ffff}\u{10ffff}`}`,
  );
  // The empty phrase matches nothing.
  return `(${trigrams.map(quoteTrigram).join(' OR ') || '""'})`;
}

/** Selects the row ids that satisfy every one of `termQueries`. */
export function selectIndexMatches(
  indexName: SearchIndexName,
  termQueries: readonly string[],
): RawBuilder<unknown> {
  return sql`SELECT rowid FROM ${sql.table(indexName)} (${termQueries.join(' AND ')})`;
}
