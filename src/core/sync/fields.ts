// The field schemas that queue items and pulled records are built from.
import { z } from 'zod';
import {
  MAX_BODY_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_PRESET_NAME_LENGTH,
  MAX_PRESET_TEXT_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { TAG_COLORS, VERSION_SOURCES } from '../records';

const MAX_DEVICE_TEXT_LENGTH = 256;

/** In the order in which a pull applies them. */
export const SYNC_TABLES = [
  'categories',
  'tags',
  'presets',
  'prompts',
  'versions',
  'links',
] as const;
export type SyncTable = (typeof SYNC_TABLES)[number];

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** A record's id, or a link's `<promptId>:<tagId>`. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}(:[\w-]{1,64})?$/);
export const linkIdSchema = recordIdSchema.includes(':');
export const revisionSchema = z.int().nonnegative();
export const timestampSchema = z.int();
export const deviceIdSchema = z.string().max(MAX_DEVICE_TEXT_LENGTH);

export const categoryFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_CATEGORY_NAME_LENGTH),
  parentId: idSchema.nullable(),
  sortOrder: z.int(),
});
export type CategoryFields = z.infer<typeof categoryFieldsSchema>;

export const tagFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_TAG_NAME_LENGTH),
  color: z.enum(TAG_COLORS),
});
export type TagFields = z.infer<typeof tagFieldsSchema>;

export const presetFieldsSchema = z.object({
  name: z.string().min(1).max(MAX_PRESET_NAME_LENGTH),
  text: z.string().max(MAX_PRESET_TEXT_LENGTH),
});
export type PresetFields = z.infer<typeof presetFieldsSchema>;

export const promptMetadataSchema = z.object({
  categoryId: idSchema.nullable(),
  isFavorite: z.boolean(),
  aiImproved: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  lastUsedAt: timestampSchema.nullable(),
});
export const PROMPT_METADATA_FIELDS = Object.keys(promptMetadataSchema.shape);

/** A prompt's text travels only in its versions. */
export const promptFieldsSchema = promptMetadataSchema.extend({
  currentVersionId: idSchema,
});
export type PromptFields = z.infer<typeof promptFieldsSchema>;

export const versionFieldsSchema = z.object({
  promptId: idSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  body: z.string().max(MAX_BODY_LENGTH),
  source: z.enum(VERSION_SOURCES),
  /** The version's position in its prompt's history. */
  sequence: z.int().nonnegative(),
  deviceId: deviceIdSchema,
  deviceName: z.string().max(MAX_DEVICE_TEXT_LENGTH),
  createdAt: timestampSchema,
});
export type VersionFields = z.infer<typeof versionFieldsSchema>;

export const linkFieldsSchema = z.object({
  promptId: idSchema,
  tagId: idSchema,
});
export type LinkFields = z.infer<typeof linkFieldsSchema>;

export function parseLinkId(linkId: string): LinkFields {
  const [promptId = '', tagId = ''] = linkId.split(':');
  return { promptId, tagId };
}
