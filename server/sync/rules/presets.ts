// Presets have no History, so conflicting contents are kept as a second preset.
import { isEqual } from 'es-toolkit';
import { hasSameOrigin } from '../../../src/core/copyIds';
import type { PromptText } from '../../../src/core/records';
import { resolveSave } from '../../../src/core/saveRule';
import type { PresetFields } from '../../../src/core/sync/fields';
import type { QueueItem } from '../../../src/core/sync/queueItems';
import { computeSha256 } from '../../auth/secrets';
import type { ItemOutcome } from '../SyncStore';
import type { RuleContext } from './RuleContext';

function toPromptText({ name, text }: PresetFields): PromptText {
  return { title: name, body: text };
}

function computeContentsHash({ name, text }: PresetFields): string {
  return computeSha256(JSON.stringify([name, text]));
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

function createPreset(
  { records }: RuleContext,
  { recordId, payload: { fields } }: QueueItem<'savePreset'>,
): void {
  const original = records
    .listLive('presets')
    .find(
      preset =>
        isEqual(preset.fields, fields) && hasSameOrigin(preset.id, recordId),
    );
  if (original) {
    records.discardCopy('presets', recordId, original.id);
  } else {
    records.write('presets', recordId, { fields });
  }
}

export function savePreset(
  context: RuleContext,
  item: QueueItem<'savePreset'>,
): ItemOutcome {
  const { records } = context;
  const { fields, base } = item.payload;
  const preset = records.find('presets', item.recordId);
  if (!preset) {
    createPreset(context, item);
    return null;
  }
  if (
    isEqual(fields, base) ||
    preset.metadata.deletedContentsHash === computeContentsHash(fields)
  ) {
    return null;
  }
  if (preset.fields && base) {
    const { text, isConflict } = resolveSave({
      stored: toPromptText(preset.fields),
      base: toPromptText(base),
      incoming: toPromptText(fields),
    });
    if (!isConflict) {
      records.update('presets', preset.id, {
        name: text.title,
        text: text.body,
      });
      return null;
    }
  }
  return saveConflictCopy(context, item);
}

export function deletePreset(
  { records }: RuleContext,
  { recordId, payload: { base } }: QueueItem<'deletePreset'>,
): ItemOutcome {
  const preset = records.find('presets', recordId);
  if (preset && !isEqual(preset.fields, base)) {
    return preset.fields ? 'deletionRefused' : null;
  }
  // A starter preset needs its tombstone even if it never reached the server: every install has it.
  records.write('presets', recordId, {
    fields: null,
    metadata: { deletedContentsHash: computeContentsHash(base) },
  });
  return null;
}
