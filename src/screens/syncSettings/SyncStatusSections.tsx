import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { ValueRow } from '../../components/ValueRow';
import { useSyncStatus } from '../../context/SyncContext';
import { formatCount, formatNumber } from '../../core/formatCount';
import { formatDateTime } from '../../core/formatTime';
import { UserFacingError } from '../../core/UserFacingError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncIndicator } from '../../hooks/useSyncIndicator';

export function SyncStatusSections(): ReactElement {
  const { state, lastSyncAt, waitingCount, parkedItems, parkedCount, syncNow } =
    useSyncStatus();
  const { icon, text, needsAttention } = useSyncIndicator();
  const syncAction = useAsyncAction(async () => {
    await syncNow();
    if (state === 'offline') {
      throw new UserFacingError(
        'You’re offline. Sync resumes when you reconnect.',
      );
    }
  });
  const isDelayed = state === 'offline' || state === 'retrying';

  return (
    <>
      <Section title="Status">
        <SectionRow
          icon={icon}
          label={text}
          color={needsAttention ? 'danger' : 'text'}
          detail={
            isDelayed
              ? 'Your changes are saved on this device and will sync later.'
              : undefined
          }
        />
        <ValueRow
          label="Last sync"
          value={lastSyncAt === null ? 'Never' : formatDateTime(lastSyncAt)}
        />
        <ValueRow
          label="Waiting"
          value={
            waitingCount === 0 ? 'Nothing' : formatCount(waitingCount, 'change')
          }
        />
        <SectionRow label="Sync now" color="accent" onPress={syncAction.run} />
      </Section>
      {parkedCount > 0 && (
        <Section
          title={`Not synced (${formatNumber(parkedCount)})`}
          footnote="The server didn’t accept these changes. They are kept on this device, and Sync now tries them again."
        >
          {parkedItems.map(({ id, description, reason }) => (
            <SectionRow key={id} label={description} detail={reason} />
          ))}
        </Section>
      )}
    </>
  );
}
