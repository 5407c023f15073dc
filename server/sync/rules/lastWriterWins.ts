import type { ItemEnvelope } from '../../../src/core/sync/queueItems';
import type { ItemOutcome } from '../SyncStore';
import { clampTime, type RuleContext } from './RuleContext';

/**
 * Records `item` as the field's last writer and returns true, unless another device wrote
 * the field later, at a revision that the sender had not seen.
 */
export function claimField(
  context: RuleContext,
  item: ItemEnvelope,
  field: string,
): boolean {
  const { records, deviceId } = context;
  const updatedAt = clampTime(context, item.updatedAt);
  const fieldWrites = records.find(item.table, item.recordId)?.metadata
    .fieldWrites;
  const lastWrite = fieldWrites?.[field];
  if (
    lastWrite &&
    lastWrite.deviceId !== deviceId &&
    lastWrite.revision > item.revision &&
    lastWrite.updatedAt > updatedAt
  ) {
    return false;
  }
  const write = { deviceId, updatedAt, revision: records.revision + 1 };
  records.write(item.table, item.recordId, {
    metadata: { fieldWrites: { ...fieldWrites, [field]: write } },
  });
  return true;
}

/** Sets each of `fields` on the item's record, where the item is the last writer. */
export function updateFields(
  context: RuleContext,
  item: ItemEnvelope,
  fields: object,
): ItemOutcome {
  const { table, recordId } = item;
  if (!context.records.findLive(table, recordId)) {
    return 'changeRefused';
  }
  let outcome: ItemOutcome = null;
  for (const [field, value] of Object.entries(fields)) {
    if (claimField(context, item, field)) {
      context.records.update(table, recordId, { [field]: value });
    } else {
      outcome = 'changeRefused';
    }
  }
  return outcome;
}
