import { useState } from 'react';
import type { ZodType } from 'zod';
import { getUserMessage, UserFacingError } from '../../core/UserFacingError';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';

interface FormAction<Args extends unknown[]> extends AsyncAction<Args> {
  errorMessage: string | null;
  clearError(): void;
}

/** Like useAsyncAction, but keeps a failure for display beside the field. */
export function useFormAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): FormAction<Args> {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const asyncAction = useAsyncAction(
    (...args: Args) => {
      setErrorMessage(null);
      return action(...args);
    },
    error => setErrorMessage(getUserMessage(error)),
  );
  return {
    ...asyncAction,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}

/** Throws the schema's own message, which is written for the user. */
export function parseField(schema: ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0]?.message);
  }
  return result.data;
}
