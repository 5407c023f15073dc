// The requests and responses of POST /sync/push and GET /sync/pull.
import { z } from 'zod';
import {
  categoryFieldsSchema,
  deviceIdSchema,
  idSchema,
  linkFieldsSchema,
  presetFieldsSchema,
  promptFieldsSchema,
  recordIdSchema,
  revisionSchema,
  tagFieldsSchema,
  versionFieldsSchema,
} from './fields';
import { itemEnvelopeSchema } from './queueItems';

export const MAX_PUSH_ITEM_COUNT = 2_000;

/** Some items conflicted. The others are committed, and the body is a PushResponse. */
export const CONFLICT_STATUS = 409;
/** The server has no record of the request's stamp. */
export const UNKNOWN_STAMP_STATUS = 410;

/** The server was restored to a state older than the one that the device last saw. */
export class UnknownStampError extends Error {
  override name = 'UnknownStampError';

  constructor() {
    super('The server has no write transaction with this stamp.');
  }
}

export const REQUEST_TOO_LARGE_MESSAGE =
  'The request was refused with status 413.';

/** The server, or a proxy in front of it, refused a request for its size. */
export class RequestTooLargeError extends Error {
  override name = 'RequestTooLargeError';

  constructor() {
    super(REQUEST_TOO_LARGE_MESSAGE);
  }
}

const recordKeySchema = z.object({
  id: recordIdSchema,
  revision: revisionSchema,
});

/** `fields` is null in a tombstone. */
const syncRecordSchema = z.discriminatedUnion('table', [
  recordKeySchema.extend({
    table: z.literal('categories'),
    fields: categoryFieldsSchema.nullable(),
  }),
  recordKeySchema.extend({
    table: z.literal('tags'),
    fields: tagFieldsSchema.nullable(),
  }),
  recordKeySchema.extend({
    table: z.literal('presets'),
    fields: presetFieldsSchema.nullable(),
  }),
  recordKeySchema.extend({
    table: z.literal('prompts'),
    fields: promptFieldsSchema.nullable(),
  }),
  recordKeySchema.extend({
    table: z.literal('versions'),
    fields: versionFieldsSchema.nullable(),
  }),
  recordKeySchema.extend({
    table: z.literal('links'),
    fields: linkFieldsSchema.nullable(),
  }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const pushRequestSchema = z.object({
  deviceId: deviceIdSchema,
  /** The latest stamp that the device received, or null before the first. */
  stamp: idSchema.nullable(),
  items: z.array(itemEnvelopeSchema).min(1).max(MAX_PUSH_ITEM_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const conflictReasonSchema = z.enum([
  /** The item's text is kept, as a `merge` version or a second preset. */
  'textConflict',
  /** The record holds text that the deleting device had not received. */
  'deletionRefused',
  /** Another device had deleted the prompt, and the item's text brought it back. */
  'deletionUndone',
  /** A later change, a deletion or the category tree's rules overrode the item. */
  'changeRefused',
]);
export type ConflictReason = z.infer<typeof conflictReasonSchema>;

export const pushResponseSchema = z.object({
  stamp: idSchema.nullable(),
  acceptedIds: z.array(idSchema),
  conflicts: z.array(
    z.object({
      itemId: idSchema,
      reason: conflictReasonSchema,
      /** Null when the server never had the record. */
      record: syncRecordSchema.nullable(),
    }),
  ),
  invalidItems: z.array(z.object({ id: idSchema, errorMessage: z.string() })),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.string().regex(/^\d+$/).transform(Number).pipe(revisionSchema),
  stamp: idSchema.nullable().default(null),
});
export type PullRequest = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: revisionSchema,
  hasMore: z.boolean(),
  stamp: idSchema.nullable(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** The socket.io events that the server sends. */
export interface ChangeEvents {
  changed(event: { cursor: number }): void;
}

/** The message of the `connect_error` that refuses an access token. */
export const UNAUTHORIZED_SOCKET_MESSAGE = 'unauthorized';
