import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Sheet } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useFlushEditor } from '../../context/EditorContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import { formatDateTime } from '../../core/formatTime';
import type { PromptText } from '../../core/records';
import { isSameText } from '../../core/saveRule';
import { UserFacingError } from '../../core/UserFacingError';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import { getPrompt } from '../../db/prompts';
import { restoreVersion } from '../../db/savePrompt';
import { getVersion, type VersionListItem } from '../../db/versions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatVersionOrigin } from './formatVersionOrigin';
import { VersionDiff } from './VersionDiff';

interface VersionSheetProps {
  /** Null closes the sheet. */
  version: VersionListItem | null;
  onClose(): void;
}

async function loadComparedTexts(
  db: LibraryDatabase,
  { id, promptId }: VersionListItem,
): Promise<{ version: PromptText; current: PromptText }> {
  const version = await getVersion(db, id);
  const current = await getPrompt(db, promptId);
  if (!version || !current) {
    throw new UserFacingError('That version no longer exists.');
  }
  return { version, current };
}

/** A version's diff against the current text, with Restore. */
export function VersionSheet({
  version,
  onClose,
}: VersionSheetProps): ReactElement {
  const isFocused = useIsFocused();
  const { isNarrow } = useWindowLayout();
  return (
    <Sheet
      isOpen={version !== null && isFocused}
      onClose={onClose}
      height={isNarrow ? 'tall' : 'medium'}
    >
      {version && <VersionContent version={version} onClose={onClose} />}
    </Sheet>
  );
}

function VersionContent({
  version,
  onClose,
}: {
  version: VersionListItem;
  onClose(): void;
}): ReactElement {
  const db = useLibraryDatabase();
  const flushEditor = useFlushEditor();
  const { showToast } = useToast();
  const query = useLibraryQuery(
    ['versions'],
    ['comparedTexts', version.id],
    () => loadComparedTexts(db, version),
  );
  const texts = query.isSuccess ? query.data : null;
  const restore = useAsyncAction(async () => {
    await flushEditor();
    await restoreVersion(db, version.id);
    showToast('Restored as a new version');
    onClose();
  });

  return (
    <SheetContent
      title={formatDateTime(version.createdAt)}
      subtitle={formatVersionOrigin(version)}
      footer={
        <Button
          label="Restore"
          icon="refresh-outline"
          isDisabled={!texts || isSameText(texts.version, texts.current)}
          isBusy={restore.isPending}
          onPress={restore.run}
        />
      }
    >
      {query.isPending && <SkeletonRows />}
      {query.isError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {texts && <VersionDiff {...texts} />}
    </SheetContent>
  );
}
