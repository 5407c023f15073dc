// What a user does to categories, tags and presets, through the app's repositories.
import { TAG_COLORS } from '../../../src/core/records';
import { buildTag } from '../../../src/core/tags';
import * as categories from '../../../src/db/categories';
import { deleteCategory } from '../../../src/db/deleteCategory';
import * as presets from '../../../src/db/presets';
import { changePromptTags } from '../../../src/db/promptTags';
import * as tags from '../../../src/db/tags';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulationState } from './SimulationState';
import { defineRecordAction, type UserAction } from './UserAction';

const TAG_NAMES = ['café', 'CAFÉ', 'work', 'Work', '写作'];

function pickTagName({ random }: SimulationState): string {
  return random.pickItem(TAG_NAMES) ?? '';
}

function pickParentId(
  { random }: SimulationState,
  device: SimulatedDevice,
): string | null {
  const parentId = random.pickItem(
    Object.keys(device.getSnapshot().categories),
  );
  return parentId && random.nextBoolean(0.7) ? parentId : null;
}

async function addCategory(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  await categories.createCategory(device.db, {
    name: state.createUniqueText('category'),
    parentId: pickParentId(state, device),
  });
}

function renameCategory(
  state: SimulationState,
  { db }: SimulatedDevice,
  id: string,
): Promise<void> {
  return categories.renameCategory(db, id, state.createUniqueText('category'));
}

function moveCategory(
  state: SimulationState,
  device: SimulatedDevice,
  id: string,
): Promise<void> {
  return categories.moveCategory(device.db, id, pickParentId(state, device));
}

function reorderCategory(
  _state: SimulationState,
  { db }: SimulatedDevice,
  id: string,
): Promise<void> {
  return categories.reorderCategory(db, id, 'up');
}

async function removeCategory(
  _state: SimulationState,
  device: SimulatedDevice,
  id: string,
): Promise<void> {
  device.undoStack.push((await deleteCategory(device.db, id)).undo);
}

async function changeTags(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  const { random } = state;
  const promptIds = Object.keys(device.getSnapshot().prompts).filter(() =>
    random.nextBoolean(),
  );
  const tag = buildTag(pickTagName(state));
  const changes = random.nextBoolean(0.7)
    ? { add: [tag] }
    : { removeIds: [tag.id] };
  device.undoStack.push(
    (await changePromptTags(device.db, promptIds, changes)).undo,
  );
}

async function renameTag(
  state: SimulationState,
  { db }: SimulatedDevice,
  id: string,
): Promise<void> {
  await tags.renameTag(db, id, pickTagName(state));
}

function recolorTag(
  { random }: SimulationState,
  { db }: SimulatedDevice,
  id: string,
): Promise<void> {
  return tags.setTagColor(db, id, random.pickItem(TAG_COLORS) ?? 'blue');
}

/** Merges the tag into another if there is one, and otherwise deletes it. */
async function removeTag(
  { random }: SimulationState,
  device: SimulatedDevice,
  id: string,
): Promise<void> {
  const targetId =
    random.pickItem(Object.keys(device.getSnapshot().tags)) ?? id;
  const { undo } = await (targetId === id
    ? tags.deleteTag(device.db, id)
    : tags.mergeTags(device.db, id, targetId));
  device.undoStack.push(undo);
}

function typePresetText(state: SimulationState): string {
  const text = state.createUniqueText('instruction');
  state.oracle.recordPresetText(text);
  return text;
}

/** A preset has no History, so editing it discards its text as deleting it does. */
function discardPresetText(
  { oracle }: SimulationState,
  device: SimulatedDevice,
  id: string,
): void {
  oracle.recordDeletion([device.getSnapshot().presets[id]?.text ?? '']);
}

async function addPreset(
  state: SimulationState,
  { db }: SimulatedDevice,
): Promise<void> {
  await presets.createPreset(db, {
    name: 'Preset',
    text: typePresetText(state),
  });
}

function editPreset(
  state: SimulationState,
  device: SimulatedDevice,
  id: string,
): Promise<void> {
  discardPresetText(state, device, id);
  return presets.updatePreset(device.db, id, {
    name: 'Preset',
    text: typePresetText(state),
  });
}

async function removePreset(
  state: SimulationState,
  device: SimulatedDevice,
  id: string,
): Promise<void> {
  discardPresetText(state, device, id);
  device.undoStack.push((await presets.deletePreset(device.db, id)).undo);
}

export const ORGANIZATION_ACTIONS: UserAction[] = [
  { name: 'addCategory', weight: 4, focus: 'categories', perform: addCategory },
  defineRecordAction('categories', renameCategory, 1, 'categories'),
  defineRecordAction('categories', moveCategory, 6, 'categories'),
  defineRecordAction('categories', reorderCategory, 1, 'categories'),
  defineRecordAction('categories', removeCategory, 1, 'categories'),
  { name: 'changeTags', weight: 5, focus: 'tags', perform: changeTags },
  defineRecordAction('tags', renameTag, 1, 'tags'),
  defineRecordAction('tags', recolorTag, 1, 'tags'),
  defineRecordAction('tags', removeTag, 1, 'tags'),
  { name: 'addPreset', weight: 0.5, focus: 'presets', perform: addPreset },
  defineRecordAction('presets', editPreset, 3, 'presets'),
  defineRecordAction('presets', removePreset, 1, 'presets'),
];
