import { groupBy } from 'es-toolkit';
import { createCopyId } from '../../core/copyIds';
import type { InstructionPreset } from '../../core/records';
import { buildNewVersion } from '../../db/insertPrompts';
import type { WriteTransaction } from '../../db/LibraryDatabase';
import { insertPreset } from '../../db/presets';
import { updatePromptField } from '../../db/promptFields';
import { updateTagLinks } from '../../db/tagLinks';
import {
  findPromptsBy,
  hasImportVersion,
  hasPreset,
} from '../../db/transfer/importQueries';
import { addHistoryVersions } from '../../db/versions';
import { countSkippedPrompt } from '../importResult';
import {
  addPrompts,
  applyOutline,
  type ImportRun,
  type IncomingPage,
  type IncomingPrompt,
} from './addPrompts';
import type { CategoryResolver } from './categoryResolver';

async function restorePresets(
  tx: WriteTransaction,
  presets: readonly InstructionPreset[],
): Promise<void> {
  const missingPresets: InstructionPreset[] = [];
  for (const preset of presets) {
    if (!(await hasPreset(tx, preset))) {
      missingPresets.push(preset);
    }
  }
  for (const { id, ...fields } of missingPresets) {
    await insertPreset(tx, fields, createCopyId(id, tx.crypto.createUuid()));
  }
}

async function keepTextAsVersion(
  tx: WriteTransaction,
  prompt: IncomingPrompt,
): Promise<void> {
  if (!(await hasImportVersion(tx, prompt.id, prompt))) {
    await addHistoryVersions(tx, prompt.id, [
      buildNewVersion(tx, prompt, 'import'),
    ]);
  }
}

/** Moves only prompts that are Uncategorized now, as they are after their category's deletion. */
async function relinkCategories(
  tx: WriteTransaction,
  prompts: readonly IncomingPrompt[],
  resolveCategory: CategoryResolver,
): Promise<void> {
  for (const group of Object.values(
    groupBy(prompts, prompt => prompt.categoryId ?? ''),
  )) {
    await updatePromptField(tx, {
      promptIds: group.map(prompt => prompt.id),
      field: 'categoryId',
      value: group[0] ? await resolveCategory(group[0]) : null,
      expectedValue: null,
    });
  }
}

async function relinkTags(
  tx: WriteTransaction,
  prompts: readonly IncomingPrompt[],
  { getTag }: ImportRun,
): Promise<void> {
  const links = prompts.flatMap(({ id, tags }) =>
    tags.map(name => ({ promptId: id, tagId: getTag(name).id })),
  );
  for (const [tagId, group] of Object.entries(
    groupBy(links, link => link.tagId),
  )) {
    await updateTagLinks(tx, {
      tagId,
      promptIds: group.map(link => link.promptId),
      isLinked: true,
    });
  }
}

/** Matches by id only and adds what is missing. It deletes nothing and replaces no text. */
export async function restorePage(
  tx: WriteTransaction,
  { prompts, outline }: IncomingPage,
  run: ImportRun,
): Promise<void> {
  if (!run.hasAppliedOutline) {
    await restorePresets(tx, outline.presets);
  }
  const resolveCategory = await applyOutline(tx, outline, run);

  const matches = await findPromptsBy(
    tx,
    'id',
    prompts.map(prompt => prompt.id),
  );
  const knownPrompts = new Map(matches.map(match => [match.id, match]));
  const missingPrompts: IncomingPrompt[] = [];
  const presentPrompts: IncomingPrompt[] = [];
  const differingPrompts: IncomingPrompt[] = [];
  for (const prompt of prompts) {
    const match = knownPrompts.get(prompt.id);
    if (!match) {
      missingPrompts.push(prompt);
      knownPrompts.set(prompt.id, prompt);
      continue;
    }
    presentPrompts.push(prompt);
    countSkippedPrompt(run.result, match);
    if (
      match.contentHash !== prompt.contentHash ||
      match.title !== prompt.title
    ) {
      differingPrompts.push(prompt);
    }
  }

  await addPrompts(tx, missingPrompts, resolveCategory, run);
  await relinkCategories(tx, presentPrompts, resolveCategory);
  await relinkTags(tx, presentPrompts, run);
  for (const prompt of differingPrompts) {
    await keepTextAsVersion(tx, prompt);
  }
  run.result.differingTextCount += differingPrompts.length;
}
