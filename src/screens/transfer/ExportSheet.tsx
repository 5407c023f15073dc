import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { ToggleRow } from '../../components/ToggleRow';
import { useFlushEditor } from '../../context/EditorContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_LIBRARY_QUERY } from '../../core/libraryQuery';
import type { LibraryDatabase } from '../../db/LibraryDatabase';
import { listPromptIds } from '../../db/promptList';
import { useFormAction } from '../../hooks/useFormAction';
import { SPACING } from '../../theme/layout';
import type { ExportFormat } from '../../transfer/exportPrompts';
import { TransferProgress } from './TransferProgress';

export interface ExportScope {
  label: string;
  /** In the order in which the prompts are written. */
  getPromptIds(db: LibraryDatabase): Promise<readonly string[]>;
}

interface ExportSheetProps extends SheetVisibilityProps {
  /** Listed before "All prompts". The first scope is preselected. */
  narrowerScopes?: readonly ExportScope[];
}

const LIBRARY_SCOPE: ExportScope = {
  label: 'All prompts',
  getPromptIds: db => listPromptIds(db, DEFAULT_LIBRARY_QUERY),
};

const FORMAT_OPTIONS = [
  { value: 'json', label: 'JSON' },
  { value: 'csv', label: 'CSV' },
  { value: 'html', label: 'HTML' },
  { value: 'text', label: 'Text' },
] as const;

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  json: 'Keeps every detail, and can be imported again.',
  csv: 'Opens in a spreadsheet, and can be imported again.',
  html: 'One page to read, print or share.',
  text: 'Plain text, with --- between the prompts.',
};

const BASE_HEIGHT = 392;
const SCOPE_ROW_HEIGHT = 53;
const TEXT_HEIGHT = 200;

export function ExportSheet({
  isOpen,
  onClose,
  narrowerScopes = [],
}: ExportSheetProps): ReactElement {
  const scopes = [...narrowerScopes, LIBRARY_SCOPE];
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height={BASE_HEIGHT + scopes.length * SCOPE_ROW_HEIGHT}
      textHeight={TEXT_HEIGHT}
    >
      <ExportForm scopes={scopes} onClose={onClose} />
    </Sheet>
  );
}

interface ExportFormProps {
  scopes: readonly ExportScope[];
  onClose(): void;
}

function ExportForm({ scopes, onClose }: ExportFormProps): ReactElement {
  const db = useLibraryDatabase();
  const { files, fileSharer } = useServices();
  const flushEditor = useFlushEditor();
  const [format, setFormat] = useState<ExportFormat>('json');
  const [scopeIndex, setScopeIndex] = useState(0);
  const [includeVersions, setIncludeVersions] = useState(false);
  const [fraction, setFraction] = useState(0);

  // Closing the sheet cancels the export.
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const exportAction = useFormAction(async () => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setFraction(0);
    // In the wide layout, the editor beside the list may hold unsaved text.
    await flushEditor();
    const { exportPrompts } = await import('../../transfer/exportPrompts');
    const exportedFile = await exportPrompts(db, files, {
      format,
      promptIds: (await scopes[scopeIndex]?.getPromptIds(db)) ?? [],
      includeVersions,
      onProgress: setFraction,
      signal,
    });
    if (exportedFile) {
      await fileSharer.shareFile(exportedFile.location, exportedFile.mimeType);
      onClose();
    }
  });

  const footer = (
    <>
      {exportAction.errorMessage !== null && (
        <Banner tone="danger" message={exportAction.errorMessage} />
      )}
      {exportAction.isPending && (
        <TransferProgress label="Exporting" fraction={fraction} />
      )}
      <Button
        label="Export"
        icon="share-outline"
        isBusy={exportAction.isPending}
        onPress={exportAction.run}
      />
    </>
  );

  return (
    <SheetContent title="Export" footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.format}>
          <SegmentedControl
            label="Format"
            options={FORMAT_OPTIONS}
            value={format}
            onChange={setFormat}
          />
          <AppText
            variant="secondary"
            color="mutedText"
            style={styles.description}
          >
            {FORMAT_DESCRIPTIONS[format]}
          </AppText>
        </View>
        <Section title="Prompts">
          {scopes.map(({ label }, index) => (
            <SectionRow
              key={index}
              label={label}
              isSelected={index === scopeIndex}
              onPress={() => setScopeIndex(index)}
            />
          ))}
        </Section>
        {format === 'json' && (
          <Section>
            <ToggleRow
              label="Include versions"
              value={includeVersions}
              onChange={setIncludeVersions}
            />
          </Section>
        )}
      </ScrollView>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  format: { gap: SPACING.sm },
  description: { paddingHorizontal: SPACING.lg },
});
