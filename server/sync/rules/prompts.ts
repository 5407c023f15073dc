// The prompt items that carry no text.
import type { QueueItem } from '../../../src/core/sync/queueItems';
import { getRecordKey, type LiveRecord } from '../storedRecords';
import type { ItemOutcome } from '../SyncStore';
import type { WorkingSet } from '../WorkingSet';
import { resolveCategoryId } from './categories';
import { updateFields } from './lastWriterWins';
import { clampTime, type RuleContext } from './RuleContext';
import { listVersions } from './versions';

export function updatePrompt(
  context: RuleContext,
  item: QueueItem<'updatePrompt'>,
): ItemOutcome {
  const { records } = context;
  const { lastUsedAt, ...fields } = item.payload.fields;
  if (lastUsedAt) {
    const prompt = records.findLive('prompts', item.recordId);
    records.update('prompts', item.recordId, {
      lastUsedAt: Math.max(
        clampTime(context, lastUsedAt),
        prompt?.fields.lastUsedAt ?? 0,
      ),
    });
  }
  if (fields.categoryId) {
    fields.categoryId = resolveCategoryId(records, fields.categoryId);
  }
  return updateFields(context, item, fields);
}

function hasEveryVersion(
  records: WorkingSet,
  { recordId, payload }: QueueItem<'trashPrompt' | 'purgePrompt'>,
): boolean {
  const heldIds = new Set(payload.heldVersionIds);
  return listVersions(records, recordId).every(({ id }) => heldIds.has(id));
}

export function trashPrompt(
  { records, now, deviceId }: RuleContext,
  item: QueueItem<'trashPrompt'>,
): ItemOutcome {
  const prompt = records.findLive('prompts', item.recordId);
  if (!prompt || prompt.fields.deletedAt !== null) {
    return null;
  }
  if (!hasEveryVersion(records, item)) {
    return 'deletionRefused';
  }
  // The retention period starts at the server's time, so a wrong clock cannot shorten it.
  records.write('prompts', prompt.id, {
    fields: { ...prompt.fields, deletedAt: now },
    metadata: { trashedBy: deviceId },
  });
  return null;
}

export function restorePrompt(
  { records }: RuleContext,
  { recordId }: QueueItem<'restorePrompt'>,
): ItemOutcome {
  if (!records.findLive('prompts', recordId)) {
    return 'changeRefused';
  }
  records.update('prompts', recordId, { deletedAt: null });
  return null;
}

export function deletePromptRecords(
  records: WorkingSet,
  prompt: LiveRecord<'prompts'>,
): void {
  const groupKey = getRecordKey('prompts', prompt.id);
  for (const { id } of records.listLive('links', groupKey)) {
    records.write('links', id, { fields: null, metadata: { isPurged: true } });
  }
  records.deleteGroup(groupKey);
  records.write('prompts', prompt.id, {
    fields: null,
    metadata: { purgedFields: prompt.fields },
  });
}

export function purgePrompt(
  { records }: RuleContext,
  item: QueueItem<'purgePrompt'>,
): ItemOutcome {
  const prompt = records.findLive('prompts', item.recordId);
  if (!prompt) {
    return null;
  }
  if (prompt.fields.deletedAt === null || !hasEveryVersion(records, item)) {
    // The sender has already deleted its copy of the versions and links.
    records.touchGroup(getRecordKey('prompts', prompt.id));
    return 'deletionRefused';
  }
  deletePromptRecords(records, prompt);
  return null;
}
