import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="albums-outline"
        message="No prompts yet — create your first"
      />
    </Screen>
  );
}
