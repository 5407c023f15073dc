import { useNavigation } from '@react-navigation/native';
import { revokeSession } from '../../api/accountRequests';
import { useBackendClient } from '../../context/AccountContext';
import { useDialogs } from '../../context/DialogContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import type { Account, Session } from '../../core/authContract';
import { getJoinedAccountId } from '../../db/sync/syncState';

/** Returns the function that makes a new session current, which starts sync. */
export function useSessionActivation(
  onFinished: () => void,
): (session: Session) => Promise<void> {
  const navigation = useNavigation();
  const client = useBackendClient();
  const db = useLibraryDatabase();
  const { requestConfirmation } = useDialogs();
  const { showToast } = useToast();

  async function confirmUpload(account: Account): Promise<boolean> {
    const joinedAccountId = await getJoinedAccountId(db);
    if (joinedAccountId === null || joinedAccountId === account.id) {
      return true;
    }
    return requestConfirmation({
      title: 'Copy your library to this account?',
      message: `The prompts on this device were synced with a different account. Continuing uploads them to ${account.email ?? 'this one'}.`,
      confirmLabel: 'Copy library',
    });
  }

  return async session => {
    // A user who left the screen while the server was slow has declined to sync.
    if (navigation.isFocused() && (await confirmUpload(session.account))) {
      await client.sessionStore.saveSession(session);
      showToast('Signed in. Sync is on.');
    } else {
      revokeSession(client, session);
    }
    onFinished();
  };
}
