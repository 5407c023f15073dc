import { once } from 'es-toolkit';
import { hasSameOrigin } from '../../../src/core/copyIds';
import type { PromptText } from '../../../src/core/records';
import { selectPrunedVersionIds } from '../../../src/core/saveRule';
import type { VersionFields } from '../../../src/core/sync/fields';
import { computeSha256 } from '../../auth/secrets';
import { getRecordKey, type LiveRecord } from '../storedRecords';
import type { WorkingSet } from '../WorkingSet';
import { clampTime, type RuleContext } from './RuleContext';

export function listVersions(
  records: WorkingSet,
  promptId: string,
): LiveRecord<'versions'>[] {
  return records.listLive('versions', getRecordKey('prompts', promptId));
}

export function getNextSequence(records: WorkingSet, promptId: string): number {
  return listVersions(records, promptId).reduce(
    (next, { fields }) => Math.max(next, fields.sequence + 1),
    1,
  );
}

/** The version's title, with its body's hash in place of the body. */
export function getHashedText(
  records: WorkingSet,
  versionId: string,
): PromptText {
  const version = records.findLive('versions', versionId);
  if (!version?.metadata.bodyHash) {
    throw new Error(`Version ${versionId} is not in the working set.`);
  }
  return { title: version.fields.title, body: version.metadata.bodyHash };
}

/** Returns the prompt's live version of which `versionId` is an unaltered copy. */
export function findOriginalVersion(
  records: WorkingSet,
  promptId: string,
  versionId: string,
  { title, body }: PromptText,
): LiveRecord<'versions'> | undefined {
  const getBodyHash = once(() => computeSha256(body));
  return listVersions(records, promptId).find(
    ({ id, fields, metadata }) =>
      fields.title === title &&
      metadata.bodyHash === getBodyHash() &&
      hasSameOrigin(id, versionId),
  );
}

export function insertVersion(
  context: RuleContext,
  versionId: string,
  { body, ...fields }: VersionFields,
): void {
  const isMerge = fields.source === 'merge';
  context.records.write('versions', versionId, {
    fields: {
      ...fields,
      source: isMerge ? 'edit' : fields.source,
      createdAt: clampTime(context, fields.createdAt),
    },
    metadata: { bodyHash: computeSha256(body), isMerge },
    body,
  });
}

export function setMergeMark(
  records: WorkingSet,
  versionId: string,
  isMerge: boolean,
): void {
  records.write('versions', versionId, { metadata: { isMerge } });
}

export function pruneVersions(context: RuleContext, promptId: string): void {
  const { records, maxVersionCount } = context;
  const prompt = records.findLive('prompts', promptId);
  const versions = listVersions(records, promptId);
  if (!prompt || versions.length <= maxVersionCount) {
    return;
  }
  const prunedIds = selectPrunedVersionIds(
    versions.map(({ id, fields, metadata }) => ({
      ...fields,
      id,
      source: metadata.isMerge ? 'merge' : fields.source,
    })),
    prompt.fields.currentVersionId,
    maxVersionCount,
  );
  prunedIds.forEach(id => records.delete('versions', id));
}
