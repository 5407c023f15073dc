import { useState, type ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useStartImport } from '../../context/ImportContext';
import { useSetting } from '../../hooks/usePreference';
import { ExportSheet } from '../transfer/ExportSheet';

export function DataSettingsScreen(): ReactElement {
  const startImport = useStartImport();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [shouldConfirm, setShouldConfirm] = useSetting('confirmDestructive');

  return (
    <ScrollScreen overline="Settings" title="Data">
      <Section
        title="Files"
        footnote="Import also reads exports from Raycast, Open WebUI, Chatbot UI and similar apps. It skips prompts that you already have."
      >
        <SectionRow
          label="Import"
          detail="From a JSON or CSV file"
          icon="download-outline"
          onPress={startImport}
        />
        <SectionRow
          label="Export"
          detail="As JSON, CSV, HTML or text"
          icon="share-outline"
          onPress={() => setIsExportOpen(true)}
        />
      </Section>
      <Section
        title="Confirmations"
        footnote="When this is off, Delete forever and Empty trash also act without asking."
      >
        <ToggleRow
          label="Confirm before deleting"
          value={shouldConfirm}
          onChange={setShouldConfirm}
        />
      </Section>
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
    </ScrollScreen>
  );
}
