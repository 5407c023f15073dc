import { sql } from 'kysely';
import { MAX_PRESET_NAME_LENGTH } from '../core/limits';
import {
  normalizeName,
  normalizeText,
  throwIfInvalid,
} from '../core/normalizeText';
import { getPresetNameError, getPresetTextError } from '../core/presets';
import { createCopyTitleGenerator } from '../core/promptSummary';
import type { InstructionPreset } from '../core/records';
import { UserFacingError } from '../core/UserFacingError';
import type {
  LibraryDatabase,
  LibraryKysely,
  WriteTransaction,
} from './LibraryDatabase';
import { enqueuePresetDeletion, enqueuePresetSave } from './sync/enqueue';
import type { UndoableResult } from './undo';

type PresetInput = Omit<InstructionPreset, 'id'>;

function parsePresetInput({ name, text }: PresetInput): PresetInput {
  const fields = { name: normalizeName(name), text: normalizeText(text) };
  throwIfInvalid(
    getPresetNameError(fields.name) ?? getPresetTextError(fields.text),
  );
  return fields;
}

function isSamePreset(left: PresetInput, right: PresetInput): boolean {
  return left.name === right.name && left.text === right.text;
}

function readPresetFields(
  kysely: LibraryKysely,
  presetId: string,
): Promise<PresetInput | undefined> {
  return kysely
    .selectFrom('presets')
    .select(['name', 'text'])
    .where('id', '=', presetId)
    .executeTakeFirst();
}

/** In order of creation, so the starters come first. */
export function listPresets(db: LibraryDatabase): Promise<InstructionPreset[]> {
  return db.read
    .selectFrom('presets')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
}

export async function getPreset(
  db: LibraryDatabase,
  presetId: string,
): Promise<InstructionPreset | null> {
  const fields = await readPresetFields(db.read, presetId);
  return fields ? { id: presetId, ...fields } : null;
}

export async function insertPreset(
  tx: WriteTransaction,
  input: PresetInput,
  presetId: string = tx.crypto.createUuid(),
): Promise<InstructionPreset> {
  const preset = { id: presetId, ...parsePresetInput(input) };
  await tx.query.insertInto('presets').values(preset).execute();
  await enqueuePresetSave(tx, presetId, null);
  return preset;
}

export function createPreset(
  db: LibraryDatabase,
  input: PresetInput,
): Promise<InstructionPreset> {
  return db.write(['presets'], tx => insertPreset(tx, input));
}

/**
 * `base` holds the fields that the form opened with. If another device has since changed
 * or deleted the preset, the edit is kept as a new one, because presets have no History.
 */
export function updatePreset(
  db: LibraryDatabase,
  presetId: string,
  input: PresetInput,
  base?: PresetInput,
): Promise<void> {
  return db.write(['presets'], async tx => {
    const fields = parsePresetInput(input);
    const stored = await readPresetFields(tx.query, presetId);
    if ([stored, base].some(other => other && isSamePreset(fields, other))) {
      return;
    }
    if (!stored || (base && !isSamePreset(stored, base))) {
      await insertPreset(tx, fields);
      return;
    }
    await tx.query
      .updateTable('presets')
      .set(fields)
      .where('id', '=', presetId)
      .execute();
    await enqueuePresetSave(tx, presetId, stored);
  });
}

export async function duplicatePreset(
  db: LibraryDatabase,
  presetId: string,
): Promise<InstructionPreset> {
  const presets = await listPresets(db);
  const original = presets.find(preset => preset.id === presetId);
  if (!original) {
    throw new UserFacingError('That preset no longer exists.');
  }
  const generateCopyName = createCopyTitleGenerator(
    presets.map(preset => preset.name),
    MAX_PRESET_NAME_LENGTH,
  );
  return createPreset(db, {
    name: generateCopyName(original.name),
    text: original.text,
  });
}

/** Undo creates the preset under a new id, because sync's tombstones are permanent. */
export async function deletePreset(
  db: LibraryDatabase,
  presetId: string,
): Promise<UndoableResult> {
  const deletedFields = await db.write(['presets'], async tx => {
    const fields = await readPresetFields(tx.query, presetId);
    if (fields) {
      await tx.query.deleteFrom('presets').where('id', '=', presetId).execute();
      await enqueuePresetDeletion(tx, presetId, fields);
    }
    return fields;
  });
  return {
    changedCount: deletedFields ? 1 : 0,
    async undo() {
      if (deletedFields) {
        await createPreset(db, deletedFields);
      }
    },
  };
}
