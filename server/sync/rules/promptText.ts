// The items that carry a version. Whichever text does not become current stays in History.
import { hasSameOrigin } from '../../../src/core/copyIds';
import type { PromptText } from '../../../src/core/records';
import {
  isSameText,
  resolveSave,
  TEXT_FIELDS,
} from '../../../src/core/saveRule';
import type { PromptFields } from '../../../src/core/sync/fields';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import type { ItemOutcome } from '../SyncStore';
import { resolveCategoryId } from './categories';
import { clampTime, type RuleContext } from './RuleContext';
import {
  findOriginalVersion,
  getHashedText,
  getNextSequence,
  insertVersion,
  listVersions,
  pruneVersions,
  setMergeMark,
} from './versions';

type VersionItem = QueueItem<'savePrompt' | 'offerPrompt' | 'offerVersion'>;

function isInSenderTrash({ payload }: VersionItem): boolean {
  return payload.action === 'offerPrompt'
    ? payload.prompt.deletedAt !== null
    : payload.action === 'offerVersion' && payload.isInTrash;
}

/** Creates the prompt, or brings back a purged one, with the item's version as its text. */
function createPrompt(context: RuleContext, item: VersionItem): void {
  const { records, now, deviceId } = context;
  const { recordId, payload } = item;
  const isInTrash = isInSenderTrash(item);
  const fields: Omit<PromptFields, 'currentVersionId' | 'deletedAt'> =
    payload.action === 'offerPrompt'
      ? payload.prompt
      : {
          categoryId: null,
          isFavorite: false,
          aiImproved: false,
          lastUsedAt: null,
          createdAt: payload.version.createdAt,
          ...records.find('prompts', recordId)?.metadata.purgedFields,
          updatedAt: payload.version.createdAt,
        };
  records.write('prompts', recordId, {
    fields: {
      ...fields,
      currentVersionId: payload.versionId,
      categoryId: resolveCategoryId(records, fields.categoryId),
      createdAt: clampTime(context, fields.createdAt),
      updatedAt: clampTime(context, fields.updatedAt),
      lastUsedAt: fields.lastUsedAt && clampTime(context, fields.lastUsedAt),
      deletedAt: isInTrash ? now : null,
    },
    metadata: {
      purgedFields: undefined,
      trashedBy: isInTrash ? deviceId : undefined,
    },
  });
}

function setCurrentVersion(
  context: RuleContext,
  { recordId, payload }: VersionItem,
  currentVersionId: string,
): void {
  context.records.update('prompts', recordId, {
    currentVersionId,
    updatedAt: clampTime(context, payload.version.createdAt),
  });
}

/**
 * Whether the version is the only one with a title or body that `currentText` lacks. That happens
 * when it builds on a save that the server refused, and whose device may never send it again.
 */
function holdsUnseenText(
  { records }: RuleContext,
  { recordId, payload: { versionId } }: VersionItem,
  currentText: PromptText,
): boolean {
  const text = getHashedText(records, versionId);
  const otherTexts = listVersions(records, recordId)
    .filter(({ id }) => id !== versionId)
    .map(({ id }) => getHashedText(records, id));
  return TEXT_FIELDS.some(field =>
    [currentText, ...otherTexts].every(other => other[field] !== text[field]),
  );
}

async function resolveSavedVersion(
  context: RuleContext,
  item: QueueItem<'savePrompt'>,
  currentVersionId: string,
): Promise<ItemOutcome> {
  const { records } = context;
  const { recordId: promptId, payload } = item;
  const stored = getHashedText(records, currentVersionId);
  const incoming = getHashedText(records, payload.versionId);
  const base = { title: payload.base.title, body: payload.base.bodyHash };
  const { text, isConflict } = resolveSave({ stored, base, incoming });

  if (isConflict) {
    // The mark moves along a run of offline edits, so the run yields one `merge` version.
    for (const { id, metadata } of listVersions(records, promptId)) {
      if (metadata.isMerge && isSameText(getHashedText(records, id), base)) {
        setMergeMark(records, id, false);
      }
    }
    setMergeMark(records, payload.versionId, true);
    return 'textConflict';
  }

  if (isSameText(text, incoming)) {
    setCurrentVersion(context, item, payload.versionId);
    return null;
  }
  if (holdsUnseenText(context, item, text)) {
    setMergeMark(records, payload.versionId, true);
  }
  if (!isSameText(text, stored)) {
    // One device changed the title and another the body, so no version holds the result yet.
    const combinedId = context.createUuid();
    insertVersion(context, combinedId, {
      ...payload.version,
      promptId,
      source: 'edit',
      sequence: getNextSequence(records, promptId),
      title: text.title,
      body:
        text.body === incoming.body
          ? payload.version.body
          : await context.getVersionBody(currentVersionId),
    });
    setCurrentVersion(context, item, combinedId);
  }
  return null;
}

/** An offer has no base, so it wins only if its device also holds the server's current version. */
function resolveOfferedVersion(
  context: RuleContext,
  item: QueueItem<'offerPrompt'>,
  currentVersionId: string,
): ItemOutcome {
  const { records } = context;
  const { versionId, heldVersionIds } = item.payload;
  const stored = getHashedText(records, currentVersionId);
  if (isSameText(stored, getHashedText(records, versionId))) {
    return null;
  }
  if (heldVersionIds.some(id => hasSameOrigin(id, currentVersionId))) {
    setCurrentVersion(context, item, versionId);
    setMergeMark(records, currentVersionId, true);
  } else {
    setMergeMark(records, versionId, true);
  }
  return 'textConflict';
}

async function resolveVersion(
  context: RuleContext,
  item: VersionItem,
  currentVersionId: string,
): Promise<ItemOutcome> {
  const { payload } = item;
  switch (payload.action) {
    case 'savePrompt':
      return resolveSavedVersion(
        context,
        { ...item, payload },
        currentVersionId,
      );
    case 'offerPrompt':
      return resolveOfferedVersion(
        context,
        { ...item, payload },
        currentVersionId,
      );
    case 'offerVersion':
      return null;
  }
}

export async function addVersion(
  context: RuleContext,
  item: VersionItem,
): Promise<ItemOutcome> {
  const { records } = context;
  const { recordId: promptId, payload } = item;
  const existingVersion = records.find('versions', payload.versionId);
  if (existingVersion) {
    if (!existingVersion.fields) {
      // A pruned or purged version stays deleted, and the sender must learn that.
      records.touch('versions', payload.versionId);
    } else if (payload.version.source === 'merge') {
      setMergeMark(records, payload.versionId, true);
    }
    return null;
  }
  const original = findOriginalVersion(
    records,
    promptId,
    payload.versionId,
    payload.version,
  );
  if (original) {
    records.discardCopy('versions', payload.versionId, original.id);
    return null;
  }

  insertVersion(context, payload.versionId, {
    ...payload.version,
    promptId,
    sequence:
      payload.action === 'savePrompt'
        ? getNextSequence(records, promptId)
        : payload.version.sequence,
  });

  const prompt = records.find('prompts', promptId);
  if (!prompt?.fields) {
    createPrompt(context, item);
    return prompt && payload.action === 'savePrompt' ? 'deletionUndone' : null;
  }
  const { currentVersionId, deletedAt } = prompt.fields;
  const outcome = await resolveVersion(context, item, currentVersionId);
  pruneVersions(context, promptId);
  if (deletedAt !== null && !isInSenderTrash(item)) {
    records.update('prompts', promptId, { deletedAt: null });
    if (prompt.metadata.trashedBy !== context.deviceId) {
      return 'deletionUndone';
    }
  }
  return outcome;
}
