import type { ReactElement } from 'react';
import { deleteAccount, signOut } from '../../api/accountRequests';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { useBackendClient } from '../../context/AccountContext';
import { useDialogs } from '../../context/DialogContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useSyncStatus } from '../../context/SyncContext';
import { useToast } from '../../context/ToastContext';
import type { Account } from '../../core/authContract';
import { formatCount } from '../../core/formatCount';
import { leaveAccount } from '../../db/sync/syncState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SIGN_IN_METHODS } from '../signIn/signInMethods';

export function AccountSections({
  account,
}: {
  account: Account;
}): ReactElement {
  const client = useBackendClient();
  const db = useLibraryDatabase();
  const { waitingCount } = useSyncStatus();
  const { requestConfirmation } = useDialogs();
  const { showToast } = useToast();
  const method = SIGN_IN_METHODS[account.method];

  const signOutAction = useAsyncAction(async () => {
    const waitingNotice =
      waitingCount > 0
        ? ` ${formatCount(waitingCount, 'change')} will sync when you sign in again.`
        : '';
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: `Your prompts stay on this device.${waitingNotice}`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await signOut(client);
    }
  });

  const deleteAction = useAsyncAction(async () => {
    await deleteAccount(client, account.id);
    await leaveAccount(db);
    showToast('Account deleted. Your prompts are still on this device.');
  });

  async function confirmDeletion(): Promise<void> {
    // Asks even when confirmations are off, because there is no Undo.
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'This removes your account and everything in it from the server, and can’t be undone. Prompts already on your devices stay there.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAction.run();
    }
  }

  return (
    <>
      <Section
        title="Account"
        footnote="Sign in the same way on your other devices to share this library."
      >
        <SectionRow
          icon={method.icon}
          label={account.email ?? 'Your account'}
          detail={`Signed in with ${method.name}`}
        />
        <SectionRow
          label="Sign out"
          color="accent"
          onPress={signOutAction.run}
        />
      </Section>
      <Section footnote="Removes your account and its library from the server.">
        <SectionRow
          label={
            deleteAction.isPending ? 'Deleting account…' : 'Delete account'
          }
          color="danger"
          onPress={deleteAction.isPending ? undefined : confirmDeletion}
        />
      </Section>
    </>
  );
}
