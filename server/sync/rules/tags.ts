// A tag's id derives from its name, so creating a tag or a link reuses a tombstone's id.
// An offer from a joining device never does.
import { parseLinkId } from '../../../src/core/sync/fields';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import { getRecordKey } from '../storedRecords';
import type { ItemOutcome } from '../SyncStore';
import { claimField } from './lastWriterWins';
import type { RuleContext } from './RuleContext';

export function createTag(
  { records }: RuleContext,
  { recordId, payload }: QueueItem<'createTag' | 'offerTag'>,
): ItemOutcome {
  if (!records.findLive('tags', recordId)) {
    records.write('tags', recordId, { fields: payload.fields });
  }
  return null;
}

export function offerTag(
  context: RuleContext,
  item: QueueItem<'offerTag'>,
): ItemOutcome {
  return context.records.find('tags', item.recordId)
    ? null
    : createTag(context, item);
}

export function deleteTag(
  { records }: RuleContext,
  { recordId }: QueueItem<'deleteTag'>,
): ItemOutcome {
  if (records.findLive('tags', recordId)) {
    records.deleteGroup(getRecordKey('tags', recordId));
    records.delete('tags', recordId);
  }
  return null;
}

export function createLink(
  context: RuleContext,
  item: QueueItem<'createLink' | 'offerLink'>,
): ItemOutcome {
  const { records } = context;
  const fields = parseLinkId(item.recordId);
  if (!records.findLive('prompts', fields.promptId)) {
    // Without a tombstone, the sender would keep its link if the prompt came back.
    records.delete('links', item.recordId);
    return 'changeRefused';
  }
  if (!claimField(context, item, 'isLinked')) {
    return 'changeRefused';
  }
  if (!records.findLive('tags', fields.tagId)) {
    records.write('tags', fields.tagId, { fields: item.payload.tag });
  }
  records.write('links', item.recordId, { fields });
  return null;
}

export function offerLink(
  context: RuleContext,
  item: QueueItem<'offerLink'>,
): ItemOutcome {
  return context.records.find('links', item.recordId)
    ? null
    : createLink(context, item);
}

export function deleteLink(
  context: RuleContext,
  item: QueueItem<'deleteLink'>,
): ItemOutcome {
  if (!claimField(context, item, 'isLinked')) {
    return 'changeRefused';
  }
  context.records.delete('links', item.recordId);
  return null;
}
