import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useDocumentValue } from '../../context/EditorContext';
import { useSyncStatus } from '../../context/SyncContext';
import { formatCount } from '../../core/formatCount';
import { getPromptSyncState } from '../../db/sync/syncSummary';
import { getSaveState } from '../../editor/editorDocument';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { useSettledTextCounts } from '../../hooks/useTextCounts';
import { SPACING } from '../../theme/layout';
import { useSettledBody } from './useSettledBody';

const SAVE_LABELS = {
  editing: { text: 'Editing', icon: null, color: 'mutedText' },
  saved: {
    text: 'Saved',
    icon: 'checkmark-circle-outline',
    color: 'mutedText',
  },
  queued: {
    text: 'Offline — queued',
    icon: 'cloud-offline-outline',
    color: 'mutedText',
  },
  failed: {
    text: 'Not saved — retrying',
    icon: 'warning-outline',
    color: 'danger',
  },
} as const;

export function EditorFooter({ promptId }: { promptId: string }): ReactElement {
  return (
    <View style={styles.footer}>
      <TextCountsLabel key={promptId} promptId={promptId} />
      <SaveStateLabel promptId={promptId} />
    </View>
  );
}

function TextCountsLabel({ promptId }: { promptId: string }): ReactElement {
  const counts = useSettledTextCounts(useSettledBody(promptId));
  return (
    <AppText variant="caption" color="mutedText" style={styles.counts}>
      {counts &&
        `${formatCount(counts.tokenCount, 'token')} · ${formatCount(counts.characterCount, 'character')}`}
    </AppText>
  );
}

function useIsQueuedOffline(promptId: string): boolean {
  const isOffline = useSyncStatus().state === 'offline';
  const { data: syncState } = useLibraryQuery(
    ['prompts', 'sync'],
    ['promptSyncState', promptId, isOffline],
    db => getPromptSyncState(db, promptId),
    { enabled: isOffline },
  );
  return syncState === 'pending';
}

function SaveStateLabel({
  promptId,
}: {
  promptId: string;
}): ReactElement | null {
  const saveState = useDocumentValue(promptId, getSaveState);
  const isQueued = useIsQueuedOffline(promptId);
  if (!saveState) {
    return null;
  }
  const { text, icon, color } =
    SAVE_LABELS[saveState === 'saved' && isQueued ? 'queued' : saveState];
  return (
    <View
      role={saveState === 'failed' ? 'alert' : undefined}
      style={styles.saveState}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 30,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 7,
  },
  counts: { fontVariant: ['tabular-nums'] },
  saveState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
