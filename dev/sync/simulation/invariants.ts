import { isDeepStrictEqual } from 'node:util';
import { mapValues, union, uniq } from 'es-toolkit';
import { MAX_CATEGORY_DEPTH } from '../../../src/core/limits';
import { SYNC_TABLES } from '../../../src/core/sync/fields';
import type { RestorableConnection } from './RestorableConnection';
import type { LibrarySnapshot } from './snapshots';

type InvariantName =
  | 'convergence'
  | 'no loss'
  | 'no silent overwrite'
  | 'current is versioned'
  | 'valid structure'
  | 'no false conflict'
  | 'no resurrection';

export class InvariantError extends Error {
  override name = 'InvariantError';

  constructor(
    readonly invariant: InvariantName,
    detail: string,
  ) {
    super(`${invariant}: ${detail}`);
  }
}

export function assertInvariant(
  invariant: InvariantName,
  condition: unknown,
  detail: string,
): void {
  if (!condition) {
    throw new InvariantError(invariant, detail);
  }
}

/** False for a cycle, a missing ancestor or too many levels. */
function reachesRoot(
  { categories }: LibrarySnapshot,
  categoryId: string,
): boolean {
  let ancestorId: string | null | undefined = categoryId;
  for (let depth = 0; ancestorId && depth < MAX_CATEGORY_DEPTH; depth++) {
    ancestorId = categories[ancestorId]?.parentId;
  }
  return ancestorId === null;
}

export function checkStructure(snapshot: LibrarySnapshot, owner: string): void {
  const { categories, tags, prompts, versions, links } = snapshot;
  function assertValid(condition: unknown, detail: string): void {
    assertInvariant('valid structure', condition, `${owner}: ${detail}`);
  }

  for (const id of Object.keys(categories)) {
    assertValid(
      reachesRoot(snapshot, id),
      `category ${id} has invalid ancestors`,
    );
  }
  for (const [id, { categoryId, currentVersionId }] of Object.entries(
    prompts,
  )) {
    assertValid(
      categoryId === null || categories[categoryId],
      `prompt ${id} has no category`,
    );
    assertInvariant(
      'current is versioned',
      versions[currentVersionId]?.promptId === id,
      `${owner}: prompt ${id} has no current version`,
    );
  }
  for (const [id, { promptId }] of Object.entries(versions)) {
    assertValid(prompts[promptId], `version ${id} has no prompt`);
  }
  for (const [id, { promptId, tagId }] of Object.entries(links)) {
    assertValid(prompts[promptId] && tags[tagId], `link ${id} is dangling`);
  }
  const tagNames = Object.values(tags).map(({ name }) => name.toLowerCase());
  assertValid(
    uniq(tagNames).length === tagNames.length,
    'a tag name is duplicated',
  );
}

/** A device stores the current text twice: in the prompt's rows and in its version. */
export function checkCurrentText(
  connection: RestorableConnection,
  owner: string,
): void {
  const [prompt] = connection.selectRows(`
    SELECT prompts.id FROM prompts
    LEFT JOIN promptBodies ON promptRowId = prompts.rowId
    LEFT JOIN promptVersions AS version ON version.id = currentVersionId
    WHERE version.title IS NOT prompts.title OR version.body IS NOT promptBodies.body`);
  assertInvariant(
    'current is versioned',
    !prompt,
    `${owner}: the text of prompt ${prompt?.id} differs from its version`,
  );
}

export function checkEqualSnapshots(
  invariant: InvariantName,
  { actual, expected }: Record<'actual' | 'expected', LibrarySnapshot>,
  owner: string,
): void {
  for (const table of SYNC_TABLES) {
    for (const id of union(
      Object.keys(actual[table]),
      Object.keys(expected[table]),
    )) {
      const records = {
        actual: actual[table][id],
        expected: expected[table][id],
      };
      if (!isDeepStrictEqual(records.actual, records.expected)) {
        throw new InvariantError(
          invariant,
          `${owner}: ${table} ${id}: ${JSON.stringify(records)}`,
        );
      }
    }
  }
}

/** Omits what the server may change without a conflict: pruned versions and timestamps. */
export function omitServerAdjustments(
  snapshot: LibrarySnapshot,
): LibrarySnapshot {
  return {
    ...snapshot,
    versions: {},
    prompts: mapValues(snapshot.prompts, prompt => ({
      ...prompt,
      createdAt: 0,
      updatedAt: 0,
      deletedAt: prompt.deletedAt && 0,
      lastUsedAt: prompt.lastUsedAt && 0,
    })),
  };
}
