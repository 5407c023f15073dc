import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import type { ImproveError } from '../../ai/ImproveError';
import { PROVIDER_NAMES } from '../../ai/providerMetadata';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { VendorKind } from '../../core/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreference } from '../../hooks/usePreference';
import {
  useProviderConfigs,
  useReloadProviderConfigs,
} from '../../hooks/useProviderConfigs';
import { getModelPreference } from '../../improve/providerConfig';
import {
  deleteProviderKey,
  listVendorModels,
} from '../../improve/providerKeys';
import type { ScreenProps } from '../../navigation/routes';
import { KeyStatusRow } from './KeyStatusRow';
import { ModelSheet } from './ModelSheet';
import { ProviderKeyForm } from './ProviderKeyForm';

/** Where each vendor issues keys. */
const CONSOLE_HOSTS: Record<VendorKind, string> = {
  deepseek: 'platform.deepseek.com',
  openai: 'platform.openai.com',
  anthropic: 'platform.claude.com',
  google: 'aistudio.google.com',
};

export function ProviderSettingsScreen({
  route,
}: ScreenProps<'ProviderSettings'>): ReactElement {
  const { kind } = route.params;
  const name = PROVIDER_NAMES[kind];
  const services = useServices();
  const queryClient = useQueryClient();
  const { confirmDestructiveAction } = useDialogs();
  const { showToast, showError } = useToast();
  const config = useProviderConfigs()?.find(item => item.kind === kind);
  const reloadConfigs = useReloadProviderConfigs();
  const [model, setModel] = usePreference(getModelPreference(kind));
  const [isModelSheetOpen, setIsModelSheetOpen] = useState(false);

  const hasKey = config?.hasKey === true;
  const queryKey = ['vendorModels', kind];
  const models = useQuery<string[], ImproveError>({
    queryKey,
    queryFn: () => listVendorModels(services, kind),
    enabled: hasKey,
  });

  async function handleKeyChange(): Promise<void> {
    queryClient.resetQueries({ queryKey });
    await reloadConfigs();
  }

  const removeKey = useAsyncAction(async () => {
    const isConfirmed = await confirmDestructiveAction({
      title: `Remove your ${name} key?`,
      message: `You’ll need to enter a key again to use ${name}.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await deleteProviderKey(services.keychain, kind);
      await handleKeyChange();
      showToast('Key removed');
    }
  });

  function selectModel(modelId: string): void {
    setModel(modelId);
    setIsModelSheetOpen(false);
    reloadConfigs();
  }

  return (
    <ScrollScreen overline="AI" title={name}>
      {config?.isKeyUnreadable && (
        <Banner
          tone="danger"
          message="Your saved key couldn’t be read. Please enter it again."
        />
      )}
      {config?.keySuffix !== undefined && (
        <Section>
          <KeyStatusRow
            providerName={name}
            keySuffix={config.keySuffix}
            models={models}
          />
        </Section>
      )}
      <ProviderKeyForm kind={kind} hasKey={hasKey} onSaved={handleKeyChange} />
      <Section
        footnote={
          models.data?.includes(model) === false
            ? `${name} doesn’t list ${model}. If Improve fails, choose another model.`
            : undefined
        }
      >
        <SectionRow
          label="Model"
          detail={model}
          onPress={() => setIsModelSheetOpen(true)}
        />
      </Section>
      <Section>
        {hasKey ? (
          <SectionRow
            label="Remove key"
            color="danger"
            onPress={removeKey.run}
          />
        ) : (
          <SectionRow
            label="Get a key"
            detail={CONSOLE_HOSTS[kind]}
            trailing={<Icon name="open-outline" size={18} color="mutedText" />}
            onPress={() =>
              Linking.openURL(`https://${CONSOLE_HOSTS[kind]}`).catch(showError)
            }
          />
        )}
      </Section>
      <ModelSheet
        isOpen={isModelSheetOpen}
        onClose={() => setIsModelSheetOpen(false)}
        kind={kind}
        models={hasKey ? models : null}
        selectedModel={model}
        onSelect={selectModel}
      />
    </ScrollScreen>
  );
}
