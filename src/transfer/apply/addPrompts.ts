// The step that import and restore share: adding prompts that the library lacks.
import { memoize } from 'es-toolkit';
import { createCopyId } from '../../core/copyIds';
import { TAG_COLORS, type Tag } from '../../core/records';
import { isSameText } from '../../core/saveRule';
import { buildTag } from '../../core/tags';
import {
  buildNewVersion,
  insertPrompts,
  type NewPrompt,
  type NewVersion,
} from '../../db/insertPrompts';
import type { WriteTransaction } from '../../db/LibraryDatabase';
import { insertMissingTags } from '../../db/tagLinks';
import { getTrashCutoff } from '../../db/trash';
import { createImportResult, type ImportResult } from '../importResult';
import type { LibraryOutline } from '../portableRecords';
import type { ParsedPrompt } from '../read/parseRecord';
import {
  createCategoryResolver,
  type CategoryResolver,
} from './categoryResolver';

export interface IncomingPrompt extends ParsedPrompt {
  id: string;
  contentHash: string;
}

/** The state that one import or restore carries from page to page. */
export interface ImportRun {
  result: ImportResult;
  /** Builds each name's tag once, cycling through the colors. An existing tag keeps its own. */
  getTag(name: string): Tag;
  hasAppliedOutline: boolean;
}

export interface IncomingPage {
  prompts: IncomingPrompt[];
  outline: LibraryOutline;
}

export function createImportRun(): ImportRun {
  let tagCount = 0;
  return {
    result: createImportResult(),
    getTag: memoize((name: string) =>
      buildTag(name, TAG_COLORS[tagCount++ % TAG_COLORS.length]),
    ),
    hasAppliedOutline: false,
  };
}

/** Creates the outline's missing tags and categories, including those that no prompt uses. */
export async function applyOutline(
  tx: WriteTransaction,
  outline: LibraryOutline,
  run: ImportRun,
): Promise<CategoryResolver> {
  if (!run.hasAppliedOutline) {
    await insertMissingTags(
      tx,
      outline.tags.map(({ name, color }) => buildTag(name, color)),
    );
    run.hasAppliedOutline = true;
  }
  // Categories are matched for every page, since the user or a sync may change them in between.
  return createCategoryResolver(tx, outline.categories);
}

function buildVersions(
  tx: WriteTransaction,
  prompt: IncomingPrompt,
): NewVersion[] {
  const versions = prompt.versions.map(version => {
    const randomId = tx.crypto.createUuid();
    const id = version.id ? createCopyId(version.id, randomId) : randomId;
    return { ...tx.identity, ...version, id };
  });
  return versions.some(version => isSameText(version, prompt))
    ? versions
    : [...versions, buildNewVersion(tx, prompt, 'import')];
}

export async function addPrompts(
  tx: WriteTransaction,
  prompts: readonly IncomingPrompt[],
  resolveCategory: CategoryResolver,
  { result, getTag }: ImportRun,
): Promise<void> {
  const tagNames = new Set(prompts.flatMap(prompt => prompt.tags));
  await insertMissingTags(tx, Array.from(tagNames, getTag));

  const newPrompts: NewPrompt[] = [];
  for (const prompt of prompts) {
    // With its original deletion date, such a prompt would be purged on arrival.
    const isExpired =
      prompt.deletedAt !== null && prompt.deletedAt <= getTrashCutoff(tx.now);
    newPrompts.push({
      ...prompt,
      deletedAt: isExpired ? tx.now : prompt.deletedAt,
      categoryId: await resolveCategory(prompt),
      tagIds: prompt.tags.map(name => getTag(name).id),
      versions: buildVersions(tx, prompt),
    });
    result.addedCount += 1;
    result.addedToTrashCount += Number(prompt.deletedAt !== null);
    result.shortenedNameCount += Number(
      prompt.adjustments.includes('shortenedName'),
    );
    result.shortenedPathCount += Number(
      prompt.adjustments.includes('shortenedPath'),
    );
  }
  await insertPrompts(tx, newPrompts);
}
