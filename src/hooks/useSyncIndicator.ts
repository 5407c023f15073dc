import type { IconName } from '../components/Icon';
import { useAccount } from '../context/AccountContext';
import { useSyncStatus } from '../context/SyncContext';
import { formatCount } from '../core/formatCount';

interface SyncIndicator {
  icon: IconName;
  text: string;
  /** True when sync cannot complete until the user acts. */
  needsAttention?: boolean;
}

const INDICATORS_BY_STATE = {
  off: { icon: 'cloud-offline-outline', text: 'Sync is off' },
  syncing: { icon: 'sync-outline', text: 'Syncing…' },
  synced: { icon: 'cloud-done-outline', text: 'Up to date' },
  offline: { icon: 'cloud-offline-outline', text: 'Offline' },
  retrying: { icon: 'time-outline', text: 'Can’t sync, will retry' },
} satisfies Record<string, SyncIndicator>;

/** The sync state as one icon and phrase. */
export function useSyncIndicator(): SyncIndicator {
  const { isExpired } = useAccount();
  const { state, parkedCount } = useSyncStatus();
  const warning = { icon: 'warning-outline', needsAttention: true } as const;

  if (isExpired) {
    return { ...warning, text: 'Sign in again to sync' };
  }
  if (state === 'synced' && parkedCount > 0) {
    return {
      ...warning,
      text: `${formatCount(parkedCount, 'change')} not synced`,
    };
  }
  return INDICATORS_BY_STATE[state];
}
