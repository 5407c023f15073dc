// Queue items without a device, for server tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { computeSha256 } from '../../server/auth/secrets';
import type { PromptText } from '../../src/core/records';
import {
  ACTION_TARGETS,
  type ItemPayload,
  type QueueItem,
} from '../../src/core/sync/queueItems';

export function buildItem(recordId: string, payload: ItemPayload): QueueItem {
  return {
    ...ACTION_TARGETS[payload.action],
    id: randomUUID(),
    recordId,
    payload,
    revision: 0,
    updatedAt: 0,
  };
}

/** Without `promptId`, the item creates a new prompt. */
export function buildSaveItem({
  promptId = randomUUID(),
  base = { title: '', body: '' },
  text: { title, body },
}: {
  promptId?: string;
  base?: PromptText;
  text: PromptText;
}): QueueItem {
  return buildItem(promptId, {
    action: 'savePrompt',
    versionId: randomUUID(),
    version: {
      title,
      body,
      source: 'edit',
      sequence: 1,
      deviceId: 'node-device',
      deviceName: 'Node',
      createdAt: Date.now(),
    },
    base: { title: base.title, bodyHash: computeSha256(base.body) },
  });
}
