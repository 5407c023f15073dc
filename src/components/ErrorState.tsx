import type { ReactElement } from 'react';
import { getUserMessage } from '../core/UserFacingError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  detail?: string;
  onRetry(): void;
}

export function ErrorState({
  error,
  detail,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={getUserMessage(error)}
      detail={detail}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
