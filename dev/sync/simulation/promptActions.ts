// What a user does to prompts, through the app's repositories. Each action reports to the oracle.
import { createCopyId } from '../../../src/core/copyIds';
import type { PromptText } from '../../../src/core/records';
import {
  duplicatePrompts,
  movePrompts,
  setPromptsFavorite,
} from '../../../src/db/bulkActions';
import { buildNewPrompt, insertPrompts } from '../../../src/db/insertPrompts';
import { recordPromptUse } from '../../../src/db/quickAccess';
import {
  acceptSuggestion,
  restoreVersion,
  savePrompt,
} from '../../../src/db/savePrompt';
import {
  deletePromptsForever,
  restorePrompts,
  trashPrompts,
} from '../../../src/db/trash';
import type { SimulatedDevice } from './SimulatedDevice';
import type { SimulationState } from './SimulationState';
import { getTextKeys } from './TextOracle';
import { defineRecordAction, type UserAction } from './UserAction';

const EMPTY_TEXT: PromptText = { title: '', body: '' };
/** A small library makes devices act on the same prompts. */
const MAX_PROMPT_COUNT = 4;

function getCurrentText(device: SimulatedDevice, promptId: string): PromptText {
  const { prompts, versions } = device.getSnapshot();
  const { title, body } =
    versions[prompts[promptId]?.currentVersionId ?? ''] ?? EMPTY_TEXT;
  return { title, body };
}

function recordDeletion(
  { oracle }: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): void {
  const versions = Object.values(device.getSnapshot().versions);
  oracle.recordDeletion(
    versions
      .filter(version => version.promptId === promptId)
      .flatMap(getTextKeys),
  );
}

export async function saveDraft(
  { oracle }: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  const { draft } = device;
  if (draft) {
    device.draft = undefined;
    oracle.recordSave(draft.promptId, draft.base, draft.text);
    await savePrompt(device.db, draft);
  }
}

async function typeDraft(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  await saveDraft(state, device);
  const base = getCurrentText(device, promptId);
  const title = state.createUniqueText('title');
  const body = state.createUniqueText('body');
  const edit = state.random.pickItem([
    { title },
    { body },
    { body },
    { title, body },
  ]);
  device.draft = { promptId, base, text: { ...base, ...edit } };
}

async function editPrompt(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  await typeDraft(state, device, promptId);
  await saveDraft(state, device);
}

async function createPrompt(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  if (Object.keys(device.getSnapshot().prompts).length < MAX_PROMPT_COUNT) {
    await editPrompt(state, device, state.random.nextUuid());
  }
}

/** Imports another device's export of a prompt that this device lacks, or has purged. */
async function importPrompt(
  { random, devices }: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  const exporter = random.pickItem(devices) ?? device;
  const promptId = random.pickItem(Object.keys(exporter.getSnapshot().prompts));
  if (promptId && !device.getSnapshot().prompts[promptId] && !device.draft) {
    const copiedVersions = Object.entries(exporter.getSnapshot().versions)
      .filter(([, version]) => version.promptId === promptId)
      .map(([id, version]) => ({
        ...version,
        id: createCopyId(id, random.nextUuid()),
      }));
    const includesVersions = random.nextBoolean();
    await device.db.write(['prompts'], tx => {
      const prompt = buildNewPrompt(tx, {
        promptId,
        text: getCurrentText(exporter, promptId),
        source: 'import',
        initialFields: {},
      });
      const versions = includesVersions ? copiedVersions : prompt.versions;
      return insertPrompts(tx, [{ ...prompt, versions }]);
    });
  }
}

async function restoreOldVersion(
  state: SimulationState,
  device: SimulatedDevice,
  versionId: string,
): Promise<void> {
  await saveDraft(state, device);
  const version = device.getSnapshot().versions[versionId];
  if (version) {
    const { promptId } = version;
    state.oracle.recordSave(
      promptId,
      getCurrentText(device, promptId),
      version,
    );
    await restoreVersion(device.db, versionId);
  }
}

async function acceptImprovement(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  await saveDraft(state, device);
  const base = getCurrentText(device, promptId);
  const text = { ...base, body: state.createUniqueText('suggestion') };
  state.oracle.recordSave(promptId, base, text);
  const result = await acceptSuggestion(device.db, {
    promptId,
    body: text.body,
    expectedBody: base.body,
  });
  device.undoStack.push(async () => {
    if (getCurrentText(device, promptId).body === text.body) {
      state.oracle.recordSave(promptId, text, base);
    }
    await result?.undo();
  });
}

async function duplicatePrompt(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  const { prompts } = device.getSnapshot();
  const { undo } = await duplicatePrompts(device.db, [promptId]);
  const copyIds = Object.keys(device.getSnapshot().prompts).filter(
    id => !prompts[id],
  );
  device.undoStack.push(() => {
    copyIds.forEach(id => recordDeletion(state, device, id));
    return undo();
  });
}

async function trashPrompt(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  recordDeletion(state, device, promptId);
  device.undoStack.push((await trashPrompts(device.db, [promptId])).undo);
}

async function restorePrompt(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  const { changedCount, undo } = await restorePrompts(device.db, [promptId]);
  if (changedCount > 0) {
    device.undoStack.push(() => {
      recordDeletion(state, device, promptId);
      return undo();
    });
  }
}

async function purgePrompt(
  state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  if (device.getSnapshot().prompts[promptId]?.deletedAt) {
    recordDeletion(state, device, promptId);
    await deletePromptsForever(device.db, [promptId]);
  }
}

async function setFavorite(
  { random }: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  device.undoStack.push(
    (await setPromptsFavorite(device.db, [promptId], random.nextBoolean()))
      .undo,
  );
}

async function movePrompt(
  { random }: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  const categoryId =
    random.pickItem([...Object.keys(device.getSnapshot().categories), null]) ??
    null;
  device.undoStack.push(
    (await movePrompts(device.db, [promptId], categoryId)).undo,
  );
}

function copyPrompt(
  _state: SimulationState,
  device: SimulatedDevice,
  promptId: string,
): Promise<void> {
  return recordPromptUse(device.db, promptId);
}

async function undoLastAction(
  state: SimulationState,
  device: SimulatedDevice,
): Promise<void> {
  await saveDraft(state, device);
  await device.undoStack.pop()?.();
}

export const PROMPT_ACTIONS: UserAction[] = [
  { name: 'createPrompt', weight: 12, perform: createPrompt },
  { name: 'saveDraft', weight: 5, focus: 'text', perform: saveDraft },
  { name: 'importPrompt', weight: 3, focus: 'deletion', perform: importPrompt },
  { name: 'undoLastAction', weight: 6, perform: undoLastAction },
  defineRecordAction('prompts', editPrompt, 25, 'text'),
  defineRecordAction('prompts', typeDraft, 6, 'text'),
  defineRecordAction('versions', restoreOldVersion, 2, 'text'),
  defineRecordAction('prompts', acceptImprovement, 2, 'text'),
  defineRecordAction('prompts', duplicatePrompt, 1),
  defineRecordAction('prompts', trashPrompt, 3, 'deletion'),
  defineRecordAction('prompts', restorePrompt, 2, 'deletion'),
  defineRecordAction('prompts', purgePrompt, 6, 'deletion'),
  defineRecordAction('prompts', setFavorite, 3),
  defineRecordAction('prompts', movePrompt, 3, 'categories'),
  defineRecordAction('prompts', copyPrompt, 2),
];
