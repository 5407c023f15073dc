// A tag's id derives from its name, so creating a tag or a link reuses a tombstone's id.
// An offer from a joining device does so only for the links of a purged prompt that has returned.
import { parseLinkId, type LinkFields } from '../../../src/core/sync/fields';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import { getRecordKey } from '../storedRecords';
import type { ItemOutcome } from '../SyncStore';
import type { WorkingSet } from '../WorkingSet';
import { claimField } from './lastWriterWins';
import type { RuleContext } from './RuleContext';

function writeLink(records: WorkingSet, fields: LinkFields): void {
  records.write('links', `${fields.promptId}:${fields.tagId}`, {
    fields,
    metadata: { isPurged: undefined },
  });
}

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

/** The sender has relinked the prompts that it knew of. Another device may have tagged more since. */
function copyUnseenLinks(
  records: WorkingSet,
  { recordId, revision }: QueueItem<'deleteTag'>,
  targetTagId: string,
): void {
  for (const link of records.listLive(
    'links',
    getRecordKey('tags', recordId),
  )) {
    if (link.revision > revision) {
      writeLink(records, { ...link.fields, tagId: targetTagId });
    }
  }
}

export function deleteTag(
  { records }: RuleContext,
  item: QueueItem<'deleteTag'>,
): ItemOutcome {
  const { recordId, payload } = item;
  if (records.findLive('tags', recordId)) {
    const target = records.findLive('tags', payload.targetTagId ?? null);
    if (target) {
      copyUnseenLinks(records, item, target.id);
    }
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
  const prompt = records.find('prompts', fields.promptId);
  if (!prompt) {
    // The sender has parked the prompt. It keeps the link, and offers it again with the prompt.
    return 'changeRefused';
  }
  if (!prompt.fields) {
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
  writeLink(records, fields);
  return null;
}

export function offerLink(
  context: RuleContext,
  item: QueueItem<'offerLink'>,
): ItemOutcome {
  const { records } = context;
  const link = records.find('links', item.recordId);
  const { promptId } = parseLinkId(item.recordId);
  const hasPromptReturned =
    link?.metadata.isPurged && records.findLive('prompts', promptId);
  return !link || hasPromptReturned ? createLink(context, item) : null;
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
