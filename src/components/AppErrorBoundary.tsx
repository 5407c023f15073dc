import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

function RenderErrorScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        error={error}
        detail="Your prompts are still on this device."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

export function AppErrorBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      {children}
    </ErrorBoundary>
  );
}
