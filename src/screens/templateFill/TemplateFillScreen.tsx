import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/SkeletonRows';
import { getPrompt } from '../../db/prompts';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_TITLE, TemplateForm } from './TemplateForm';

export function TemplateFillScreen({
  navigation,
  route,
}: ScreenProps<'TemplateFill'>): ReactElement {
  const { promptId } = route.params;
  const {
    data: prompt,
    status,
    error,
    refetch,
  } = useLibraryQuery(['prompts'], ['template', promptId], db =>
    getPrompt(db, promptId),
  );

  if (prompt) {
    return <TemplateForm key={promptId} prompt={prompt} />;
  }
  return (
    <Screen>
      <ScreenHeader title={SCREEN_TITLE} />
      {status === 'pending' && <SkeletonRows />}
      {status === 'error' && <ErrorState error={error} onRetry={refetch} />}
      {status === 'success' && (
        <EmptyState icon="help-circle-outline" message="Prompt not found">
          <Button
            label="Open library"
            onPress={() => navigation.popTo('Library')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
