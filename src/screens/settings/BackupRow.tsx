import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SectionRow } from '../../components/SectionRow';
import { useDialogs } from '../../context/DialogContext';
import { useImportController } from '../../context/ImportContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../core/formatCount';
import { formatDateTime } from '../../core/formatTime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/layout';
import type { Backup } from '../../transfer/backup/backupFiles';
import { JSON_MIME_TYPE } from '../../transfer/fileLayouts';
import { formatFileSize } from '../../transfer/formatFileSize';

export function BackupRow({ backup }: { backup: Backup }): ReactElement {
  const { file, createdAt, promptCount } = backup;
  const { fileSharer } = useServices();
  const { requestConfirmation } = useDialogs();
  const { startRestore } = useImportController();
  const { isNarrow } = useWindowLayout();
  const label = formatDateTime(createdAt);

  const shareAction = useAsyncAction(() =>
    fileSharer.shareFile(
      { directory: 'backups', name: file.name },
      JSON_MIME_TYPE,
    ),
  );
  const restoreAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Restore this backup?',
      message:
        'Missing prompts, categories, tags and presets come back. Prompts that you have edited since keep their current text.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      startRestore(file);
    }
  });

  return (
    <View role="group" aria-label={`Backup from ${label}`}>
      <SectionRow
        label={label}
        detail={`${formatCount(promptCount, 'prompt')} · ${formatFileSize(file.byteCount)}`}
        trailing={
          <View style={styles.actions}>
            <IconButton
              label="Share"
              icon="share-outline"
              color="text"
              onPress={shareAction.run}
            />
            {isNarrow ? (
              <IconButton
                label="Restore"
                icon="arrow-undo-outline"
                color="text"
                onPress={restoreAction.run}
              />
            ) : (
              <Button
                label="Restore"
                variant="muted"
                size="small"
                onPress={restoreAction.run}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
