import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';

export function PromptNotFoundScreen({
  navigation,
}: ScreenProps<'PromptNotFound'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Prompt not found" />
      <EmptyState
        icon="unlink-outline"
        message="This link doesn’t lead to a prompt in your library"
        detail="It may have been deleted forever, or it hasn’t synced to this device yet."
      >
        <Button
          label="Open library"
          onPress={() => navigation.popTo('Library')}
        />
      </EmptyState>
    </Screen>
  );
}
