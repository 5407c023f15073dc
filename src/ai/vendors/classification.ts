// Maps vendors' errors and stop reasons to ImproveError codes.
import { z } from 'zod';
import type { ImproveErrorCode } from '../ImproveError';
import { HTTP_OK, type ReplyFormat, type ReplyOutcome } from '../ReplyFormat';

const ERROR_CODES_BY_STATUS = new Map<number, ImproveErrorCode>([
  [401, 'keyRejected'],
  [402, 'noCredit'],
  [403, 'forbidden'],
  [404, 'unknownModel'],
  [413, 'contextExceeded'],
  [429, 'busy'],
  [503, 'busy'],
  [529, 'busy'],
]);

type ErrorPatterns = readonly (readonly [RegExp, ImproveErrorCode])[];

const numericErrorSchema = z.object({ error: z.object({ code: z.number() }) });

/**
 * Returns a classifier that applies the first of `patterns` that matches the serialized
 * body, and otherwise the usual meaning of the HTTP status.
 */
export function createErrorClassifier(
  patterns: ErrorPatterns,
): ReplyFormat['classifyError'] {
  return (status, body) => {
    const bodyJson = JSON.stringify(body ?? null);
    // Inside a stream, the body may carry the status that the response would have had.
    const effectiveStatus =
      status === HTTP_OK
        ? (numericErrorSchema.safeParse(body).data?.error.code ?? status)
        : status;
    return (
      patterns.find(([pattern]) => pattern.test(bodyJson))?.[1] ??
      ERROR_CODES_BY_STATUS.get(effectiveStatus) ??
      'providerFailure'
    );
  };
}

/** A stop reason that is missing from `outcomes` is a failure. */
export function classifyStopReason(
  outcomes: ReadonlyMap<string, ReplyOutcome>,
  stopReason: string | null | undefined,
): ReplyOutcome | undefined {
  return stopReason
    ? (outcomes.get(stopReason) ?? 'providerFailure')
    : undefined;
}
