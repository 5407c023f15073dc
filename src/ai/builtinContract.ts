// The wire format of the backend's /ai routes.
import { z } from 'zod';
import {
  MAX_IMPROVE_BODY_LENGTH,
  MAX_INSTRUCTION_LENGTH,
  MAX_PRESET_TEXT_LENGTH,
} from '../core/limits';

/** Joins a preset's text and a one-off instruction in the `preset` field. */
export const PRESET_SEPARATOR = '\n\n';

const MAX_SYSTEM_INSTRUCTION_LENGTH = 8_000;
const MAX_PRESET_FIELD_LENGTH =
  MAX_PRESET_TEXT_LENGTH + PRESET_SEPARATOR.length + MAX_INSTRUCTION_LENGTH;

export const improveRequestSchema = z.object({
  instruction: z.string().min(1).max(MAX_SYSTEM_INSTRUCTION_LENGTH),
  preset: z.string().max(MAX_PRESET_FIELD_LENGTH).default(''),
  body: z
    .string()
    .max(MAX_IMPROVE_BODY_LENGTH)
    .regex(/\S/, 'Expected a non-blank string'),
});

export const builtinInfoSchema = z.object({
  /** Who the server forwards the text to; null for a model that the operator hosts. */
  vendorName: z.string().nullable(),
  model: z.string(),
});
export type BuiltinInfo = z.infer<typeof builtinInfoSchema>;

/** The `data` of one event: a part of the reply, its end, or an ImproveError code. */
export const builtinEventSchema = z.object({
  delta: z.string().optional(),
  done: z.literal(true).optional(),
  code: z.string().optional(),
});
export type BuiltinEvent = z.infer<typeof builtinEventSchema>;
