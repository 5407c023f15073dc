import { z, type ZodType } from 'zod';
import { HttpError } from './HttpError';

/** Validates a request's body or query; invalid input becomes a 400 response. */
export function parseRequest<Value>(
  schema: ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, 'invalid_request', z.prettifyError(result.error));
  }
  return result.data;
}
