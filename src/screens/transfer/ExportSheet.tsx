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
import { Toggle } from '../../components/Toggle';
import { useFlushEditor } from '../../context/EditorContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useServices } from '../../context/ServicesContext';
import { getUserMessage } from '../../core/UserFacingError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme/layout';
import type { ExportFormat } from '../../transfer/exportPrompts';
import { TransferProgress } from './TransferProgress';

export interface ExportScope {
  label: string;
  /** In the order in which the prompts are written. */
  getPromptIds(): Promise<readonly string[]>;
}

interface ExportSheetProps extends SheetVisibilityProps {
  /** The first one is preselected. */
  scopes: readonly ExportScope[];
}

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

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const { isOpen, onClose, scopes } = props;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height={BASE_HEIGHT + scopes.length * SCOPE_ROW_HEIGHT}
    >
      <ExportForm {...props} />
    </Sheet>
  );
}

function ExportForm({ scopes, onClose }: ExportSheetProps): ReactElement {
  const db = useLibraryDatabase();
  const { files, fileSharer } = useServices();
  const flushEditor = useFlushEditor();
  const [format, setFormat] = useState<ExportFormat>('json');
  const [scopeIndex, setScopeIndex] = useState(0);
  const [includeVersions, setIncludeVersions] = useState(false);
  const [fraction, setFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Closing the sheet cancels the export.
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const exportAction = useAsyncAction(
    async () => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setErrorMessage(null);
      setFraction(0);
      // In the wide layout, the editor beside the list may hold unsaved text.
      await flushEditor();
      const { exportPrompts } = await import('../../transfer/exportPrompts');
      const exportedFile = await exportPrompts(db, files, {
        format,
        promptIds: (await scopes[scopeIndex]?.getPromptIds()) ?? [],
        includeVersions,
        onProgress: setFraction,
        signal,
      });
      if (exportedFile) {
        await fileSharer.shareFile(
          exportedFile.location,
          exportedFile.mimeType,
        );
        onClose();
      }
    },
    error => setErrorMessage(getUserMessage(error)),
  );

  const footer = (
    <>
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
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
            <SectionRow
              label="Include versions"
              trailing={
                <Toggle
                  label="Include versions"
                  value={includeVersions}
                  onChange={setIncludeVersions}
                />
              }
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
