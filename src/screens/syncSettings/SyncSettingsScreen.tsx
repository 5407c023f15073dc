import type { ReactElement } from 'react';
import { SIGNED_OUT_MESSAGE } from '../../api/accountAuthorizer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { useAccount } from '../../context/AccountContext';
import type { ScreenProps } from '../../navigation/routes';
import { AccountSections } from './AccountSections';
import { SyncStatusSections } from './SyncStatusSections';

export function SyncSettingsScreen({
  navigation,
}: ScreenProps<'SyncSettings'>): ReactElement {
  const { account, isExpired } = useAccount();

  return (
    <ScrollScreen overline="Settings" title="Sync">
      {account ? (
        <>
          <SyncStatusSections />
          <AccountSections account={account} />
        </>
      ) : (
        <>
          {isExpired && <Banner tone="danger" message={SIGNED_OUT_MESSAGE} />}
          <Section footnote="Prompts, versions, categories, tags and presets sync. Settings and AI keys stay on this device.">
            <SectionRow
              icon="cloud-offline-outline"
              label="Sync is off"
              detail="Sign in to have the same library on all your devices."
            />
          </Section>
          <Button
            label="Turn on sync"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      )}
    </ScrollScreen>
  );
}
