import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import type { ScreenProps } from '../../navigation/routes';

const SECTIONS = [
  {
    route: 'EditorSettings',
    label: 'Editor',
    detail: 'Font, spacing and auto-save',
    icon: 'create-outline',
  },
  {
    route: 'AppearanceSettings',
    label: 'Appearance',
    detail: 'Light or dark, accent color',
    icon: 'color-palette-outline',
  },
  {
    route: 'LayoutSettings',
    label: 'Layout',
    detail: 'List density',
    icon: 'list-outline',
  },
  {
    route: 'AiSettings',
    label: 'AI',
    detail: 'Providers, keys and presets',
    icon: 'sparkles-outline',
  },
  {
    route: 'SyncSettings',
    label: 'Sync',
    detail: 'Account and other devices',
    icon: 'sync-outline',
  },
  {
    route: 'BackupSettings',
    label: 'Backup',
    detail: 'Schedule and restore',
    icon: 'archive-outline',
  },
  {
    route: 'DataSettings',
    label: 'Data',
    detail: 'Import, export, confirmations',
    icon: 'swap-vertical-outline',
  },
] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <ScrollScreen title="Settings">
      <Section footnote="Your prompts are stored on this device. Cuefolio sends no analytics.">
        {SECTIONS.map(({ route, ...rowProps }) => (
          <SectionRow
            key={route}
            {...rowProps}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
