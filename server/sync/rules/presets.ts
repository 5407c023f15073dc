// Presets have no History, so conflicting contents are kept as a second preset.
import { isEqual, union } from 'es-toolkit';
import type { PromptText } from '../../../src/core/records';
import { resolveSave } from '../../../src/core/saveRule';
import type { PresetFields } from '../../../src/core/sync/fields';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import { computeSha256 } from '../../auth/secrets';
import type { ItemOutcome } from '../SyncStore';
import type { WorkingSet } from '../WorkingSet';
import type { RuleContext } from './RuleContext';

function toPromptText({ name, text }: PresetFields): PromptText {
  return { title: name, body: text };
}

/** Returns false if `fields` was already known under this id. */
function addKnownContents(
  records: WorkingSet,
  presetId: string,
  { name, text }: PresetFields,
): boolean {
  const hash = computeSha256(JSON.stringify([name, text]));
  const hashes = records.find('presets', presetId)?.metadata.knownHashes ?? [];
  records.write('presets', presetId, {
    metadata: { knownHashes: union(hashes, [hash]) },
  });
  return !hashes.includes(hash);
}

/** A run of offline edits continues one copy. */
function saveConflictCopy(
  { records, createUuid }: RuleContext,
  { recordId, payload: { fields, base } }: QueueItem<'savePreset'>,
): ItemOutcome {
  const presets = records.listLive('presets');
  if (presets.some(preset => isEqual(preset.fields, fields))) {
    return null;
  }
  const continuedCopy = presets.find(
    preset =>
      preset.metadata.originalId === recordId && isEqual(preset.fields, base),
  );
  records.write('presets', continuedCopy?.id ?? createUuid(), {
    fields,
    metadata: { originalId: recordId },
  });
  return 'textConflict';
}

export function savePreset(
  context: RuleContext,
  item: QueueItem<'savePreset'>,
): ItemOutcome {
  const { records } = context;
  const { fields, base } = item.payload;
  if (!records.find('presets', item.recordId)) {
    records.write('presets', item.recordId, { fields });
  }
  if (base === null) {
    // Every new install offers the starter presets, which must not return once edited or deleted.
    const isNew = addKnownContents(records, item.recordId, fields);
    return isNew ? saveConflictCopy(context, item) : null;
  }

  const preset = records.findLive('presets', item.recordId);
  const resolution =
    preset &&
    resolveSave({
      stored: toPromptText(preset.fields),
      base: toPromptText(base),
      incoming: toPromptText(fields),
    });
  if (!resolution || resolution.isConflict) {
    return saveConflictCopy(context, item);
  }
  const { title: name, body: text } = resolution.text;
  records.update('presets', item.recordId, { name, text });
  return null;
}

export function deletePreset(
  { records }: RuleContext,
  { recordId, payload }: QueueItem<'deletePreset'>,
): ItemOutcome {
  const preset = records.findLive('presets', recordId);
  if (!preset) {
    return null;
  }
  if (!isEqual(preset.fields, payload.base)) {
    return 'deletionRefused';
  }
  addKnownContents(records, recordId, preset.fields);
  records.delete('presets', recordId);
  return null;
}
