// A prompt's History.
import { sql } from 'kysely';
import type { PromptVersion } from '../core/records';
import { selectPrunedVersionIds } from '../core/saveRule';
import type { NewVersion } from './insertPrompts';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { upsertVersionRows } from './promptRows';
import { selectJsonValues } from './sqlHelpers';
import { enqueueHistoryVersions } from './sync/enqueue';
import { hasJoinedAccount } from './sync/syncState';

type VersionMetadata = Omit<PromptVersion, 'body'> & { sequence: number };

export interface VersionListItem extends VersionMetadata {
  /** The version that holds the prompt's current text. */
  isCurrent: boolean;
}

const METADATA_COLUMNS = [
  'id',
  'promptId',
  'source',
  'deviceId',
  'deviceName',
  'createdAt',
  'title',
] as const;

function readVersionMetadata(
  kysely: LibraryKysely,
  promptId: string,
): Promise<VersionMetadata[]> {
  return kysely
    .selectFrom('promptVersions')
    .select([...METADATA_COLUMNS, 'sequence'])
    .where('promptId', '=', promptId)
    .orderBy('sequence', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Newest first, without bodies. Versions that the server has yet to prune are already hidden. */
export async function listVersions(
  db: LibraryDatabase,
  promptId: string,
): Promise<VersionListItem[]> {
  const prompt = await db.read
    .selectFrom('prompts')
    .select('currentVersionId')
    .where('id', '=', promptId)
    .executeTakeFirst();
  if (!prompt) {
    return [];
  }
  const versions = await readVersionMetadata(db.read, promptId);
  const prunedIds = new Set(
    selectPrunedVersionIds(versions, prompt.currentVersionId),
  );
  return versions
    .filter(version => !prunedIds.has(version.id))
    .map(version => ({
      ...version,
      isCurrent: version.id === prompt.currentVersionId,
    }));
}

export async function readVersion(
  kysely: LibraryKysely,
  versionId: string,
): Promise<PromptVersion | null> {
  const version = await kysely
    .selectFrom('promptVersions')
    .select([...METADATA_COLUMNS, 'body'])
    .where('id', '=', versionId)
    .executeTakeFirst();
  return version ?? null;
}

export function getVersion(
  db: LibraryDatabase,
  versionId: string,
): Promise<PromptVersion | null> {
  return readVersion(db.read, versionId);
}

/** Clears the prompt's merge badge. Notifies only `prompts`, so History can call it after each load. */
export async function markMergeVersionsSeen(
  db: LibraryDatabase,
  promptId: string,
): Promise<void> {
  await db.write(['prompts'], tx =>
    tx.query
      .updateTable('promptVersions')
      .set({ isMergeSeen: 1 })
      .where('promptId', '=', promptId)
      .where('source', '=', 'merge')
      .where('isMergeSeen', '=', 0)
      .execute(),
  );
}

export async function appendVersion(
  tx: WriteTransaction,
  promptId: string,
  version: NewVersion,
): Promise<void> {
  const { sequence } = await tx.query
    .selectFrom('promptVersions')
    .select(sql<number>`coalesce(max(sequence), 0) + 1`.as('sequence'))
    .where('promptId', '=', promptId)
    .executeTakeFirstOrThrow();
  await upsertVersionRows(tx, [{ ...version, promptId, sequence }]);
}

/** Adds versions, oldest first, to an existing prompt's History without changing its text. */
export async function addHistoryVersions(
  tx: WriteTransaction,
  promptId: string,
  versions: readonly NewVersion[],
): Promise<void> {
  for (const version of versions) {
    await appendVersion(tx, promptId, version);
  }
  await enqueueHistoryVersions(
    tx,
    versions.map(version => version.id),
  );
}

/** Once the library has joined an account only the server prunes, so that devices never disagree. */
export async function pruneVersions(
  tx: WriteTransaction,
  prompt: { id: string; currentVersionId: string },
): Promise<void> {
  if (await hasJoinedAccount(tx)) {
    return;
  }
  const versions = await readVersionMetadata(tx.query, prompt.id);
  const prunedIds = selectPrunedVersionIds(versions, prompt.currentVersionId);
  await tx.query
    .deleteFrom('promptVersions')
    .where('id', 'in', selectJsonValues(prunedIds))
    .execute();
}
