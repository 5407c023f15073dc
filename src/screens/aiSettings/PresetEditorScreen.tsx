import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { getPreset } from '../../db/presets';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import type { ScreenProps } from '../../navigation/routes';
import { PresetForm } from './PresetForm';

export function PresetEditorScreen({
  route,
  navigation,
}: ScreenProps<'PresetEditor'>): ReactElement {
  const { presetId } = route.params;
  // No topics: a change that arrives through sync must not replace what the user is typing.
  const preset = useLibraryQuery([], ['preset', presetId], async db =>
    presetId ? getPreset(db, presetId) : null,
  );

  if (!preset.isSuccess) {
    return (
      <ScrollScreen overline="AI" title="Preset">
        {preset.isError ? (
          <ErrorState error={preset.error} onRetry={preset.refetch} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollScreen>
    );
  }
  return (
    <PresetForm
      key={presetId}
      preset={preset.data}
      onDuplicated={copyId => navigation.setParams({ presetId: copyId })}
    />
  );
}
