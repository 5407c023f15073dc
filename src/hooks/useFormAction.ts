import { useState } from 'react';
import { getUserMessage } from '../core/UserFacingError';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface FormAction<Args extends unknown[]> extends AsyncAction<Args> {
  errorMessage: string | null;
  clearError(): void;
}

/** Like useAsyncAction, but keeps a failure for display in the form. */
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
