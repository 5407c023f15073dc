import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { usePresets } from '../../hooks/usePresets';
import { useProviderConfigs } from '../../hooks/useProviderConfigs';
import type { ProviderConfig } from '../../improve/providerConfig';
import type { ScreenProps } from '../../navigation/routes';

function describeProvider(config: ProviderConfig): string {
  if (config.kind === 'builtin') {
    return 'Ready, no key needed';
  }
  if (config.hasKey) {
    return `${config.model} · Key ending ${config.keySuffix}`;
  }
  return config.isKeyUnreadable ? 'Enter your key again' : 'No key';
}

export function AiSettingsScreen({
  navigation,
}: ScreenProps<'AiSettings'>): ReactElement {
  const configs = useProviderConfigs();
  const presets = usePresets();

  return (
    <ScrollScreen overline="Settings" title="AI">
      {!configs && <SkeletonRows />}
      {configs && (
        <Section
          title="Providers"
          footnote="Keys stay in this device’s keychain."
        >
          {configs.map(config => {
            const { kind } = config;
            return (
              <SectionRow
                key={kind}
                label={config.name}
                detail={describeProvider(config)}
                onPress={
                  kind === 'builtin'
                    ? undefined
                    : () => navigation.navigate('ProviderSettings', { kind })
                }
              />
            );
          })}
        </Section>
      )}
      {configs && presets.isPending && <SkeletonRows />}
      {presets.isError && (
        <ErrorState error={presets.error} onRetry={presets.refetch} />
      )}
      {configs && presets.isSuccess && (
        <Section
          title="Presets"
          footnote="A preset tells Improve what to change."
        >
          {presets.data.map(preset => (
            <SectionRow
              key={preset.id}
              label={preset.name}
              onPress={() =>
                navigation.navigate('PresetEditor', { presetId: preset.id })
              }
            />
          ))}
          <SectionRow
            label="New preset"
            icon="add"
            color="accent"
            onPress={() => navigation.navigate('PresetEditor', {})}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}
