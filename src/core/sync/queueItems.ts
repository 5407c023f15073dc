// What a device can ask the server to do. Each queue item records one user action on one record.
import { z } from 'zod';
import { deriveTagId } from '../tags';
import {
  categoryFieldsSchema,
  idSchema,
  linkIdSchema,
  parseLinkId,
  presetFieldsSchema,
  promptMetadataSchema,
  recordIdSchema,
  revisionSchema,
  SYNC_TABLES,
  tagFieldsSchema,
  timestampSchema,
  versionFieldsSchema,
} from './fields';

/** An item whose payload is not validated yet. An invalid payload fails its item, not the request. */
export const itemEnvelopeSchema = z.object({
  id: idSchema,
  table: z.enum(SYNC_TABLES),
  recordId: recordIdSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z.unknown(),
  /** The device had applied every change up to this revision when the user acted. */
  revision: revisionSchema,
  /** When the user acted, by the device's clock. */
  updatedAt: timestampSchema,
});
export type ItemEnvelope = z.infer<typeof itemEnvelopeSchema>;

const saveBaseSchema = z.object({
  title: z.string(),
  bodyHash: z.hash('sha256'),
});
/** The text that a save started from. */
export type SaveBase = z.infer<typeof saveBaseSchema>;

/** The prompt's versions that the device held when the user acted. */
const heldVersionIds = z.array(idSchema);

const versionShape = {
  versionId: idSchema,
  version: versionFieldsSchema.omit({ promptId: true }),
};

const payloadSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('offerPrompt'),
    prompt: promptMetadataSchema,
    ...versionShape,
    heldVersionIds,
  }),
  z.object({
    action: z.literal('savePrompt'),
    ...versionShape,
    base: saveBaseSchema,
  }),
  z.object({
    action: z.literal('offerVersion'),
    ...versionShape,
    isInTrash: z.boolean(),
  }),
  z.object({
    action: z.literal('updatePrompt'),
    fields: promptMetadataSchema
      .pick({
        categoryId: true,
        isFavorite: true,
        aiImproved: true,
        lastUsedAt: true,
      })
      .partial(),
  }),
  z.object({ action: z.literal('trashPrompt'), heldVersionIds }),
  z.object({ action: z.literal('restorePrompt') }),
  z.object({ action: z.literal('purgePrompt'), heldVersionIds }),

  z.object({
    action: z.literal('createCategory'),
    fields: categoryFieldsSchema,
  }),
  z.object({
    action: z.literal('updateCategory'),
    fields: categoryFieldsSchema.partial(),
  }),
  z.object({ action: z.literal('deleteCategory') }),

  z.object({ action: z.literal('createTag'), fields: tagFieldsSchema }),
  z.object({ action: z.literal('offerTag'), fields: tagFieldsSchema }),
  z.object({
    action: z.literal('updateTag'),
    fields: tagFieldsSchema.partial(),
  }),
  z.object({
    action: z.literal('deleteTag'),
    /** The tag that takes over its prompts after a rename or a merge. */
    targetTagId: idSchema.nullish(),
  }),

  z.object({ action: z.literal('createLink'), tag: tagFieldsSchema }),
  z.object({ action: z.literal('offerLink'), tag: tagFieldsSchema }),
  z.object({ action: z.literal('deleteLink') }),

  z.object({
    action: z.literal('savePreset'),
    fields: presetFieldsSchema,
    base: presetFieldsSchema.nullable(),
  }),
  z.object({ action: z.literal('deletePreset'), base: presetFieldsSchema }),
]);
export type ItemPayload = z.infer<typeof payloadSchema>;
export type ItemAction = ItemPayload['action'];

export type QueueItem<Action extends ItemAction = ItemAction> = ItemEnvelope & {
  payload: Extract<ItemPayload, { action: Action }>;
};

export const ACTION_TARGETS: Record<
  ItemAction,
  Pick<ItemEnvelope, 'table' | 'op'>
> = {
  offerPrompt: { table: 'prompts', op: 'upsert' },
  savePrompt: { table: 'prompts', op: 'upsert' },
  offerVersion: { table: 'prompts', op: 'upsert' },
  updatePrompt: { table: 'prompts', op: 'upsert' },
  trashPrompt: { table: 'prompts', op: 'upsert' },
  restorePrompt: { table: 'prompts', op: 'upsert' },
  purgePrompt: { table: 'prompts', op: 'delete' },
  createCategory: { table: 'categories', op: 'upsert' },
  updateCategory: { table: 'categories', op: 'upsert' },
  deleteCategory: { table: 'categories', op: 'delete' },
  createTag: { table: 'tags', op: 'upsert' },
  offerTag: { table: 'tags', op: 'upsert' },
  updateTag: { table: 'tags', op: 'upsert' },
  deleteTag: { table: 'tags', op: 'delete' },
  createLink: { table: 'links', op: 'upsert' },
  offerLink: { table: 'links', op: 'upsert' },
  deleteLink: { table: 'links', op: 'delete' },
  savePreset: { table: 'presets', op: 'upsert' },
  deletePreset: { table: 'presets', op: 'delete' },
};

function hasMatchingTagId({ table, recordId, payload }: QueueItem): boolean {
  if ('tag' in payload) {
    return deriveTagId(payload.tag.name) === parseLinkId(recordId).tagId;
  }
  if (table === 'tags' && 'fields' in payload && 'name' in payload.fields) {
    return deriveTagId(payload.fields.name ?? '') === recordId;
  }
  return true;
}

export const queueItemSchema = itemEnvelopeSchema
  .extend({ payload: payloadSchema })
  .refine(({ table, op, payload }) => {
    const target = ACTION_TARGETS[payload.action];
    return table === target.table && op === target.op;
  }, 'table and op do not match payload.action')
  .refine(
    ({ table, recordId }) =>
      (table === 'links' ? linkIdSchema : idSchema).safeParse(recordId).success,
    'recordId does not match table',
  )
  .refine(hasMatchingTagId, 'the tag id is not derived from the tag name');

export type InvalidItem = ItemEnvelope & { errorMessage: string };

/** Partitions `items` by `schema`, keeping their order. */
export function validateItems<Item>(
  schema: z.ZodType<Item>,
  items: readonly ItemEnvelope[],
): { validItems: Item[]; invalidItems: InvalidItem[] } {
  const validItems: Item[] = [];
  const invalidItems: InvalidItem[] = [];
  for (const item of items) {
    const result = schema.safeParse(item);
    if (result.success) {
      validItems.push(result.data);
    } else {
      const issues = result.error.issues.slice(0, 1);
      invalidItems.push({ ...item, errorMessage: z.prettifyError({ issues }) });
    }
  }
  return { validItems, invalidItems };
}
