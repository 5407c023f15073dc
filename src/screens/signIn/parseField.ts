import type { ZodType } from 'zod';
import { UserFacingError } from '../../core/UserFacingError';

/** Throws the schema's own message, which is written for the user. */
export function parseField(schema: ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0]?.message);
  }
  return result.data;
}
