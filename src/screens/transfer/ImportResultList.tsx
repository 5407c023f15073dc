import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { formatNumber } from '../../core/formatCount';
import { SPACING } from '../../theme/layout';
import {
  formatImportNotes,
  formatImportSummary,
  type ImportResult,
} from '../../transfer/importResult';
import type { RowError } from '../../transfer/read/rawRecords';

interface ImportResultListProps {
  result: ImportResult;
  wasStopped: boolean;
}

const STOPPED_NOTE =
  'Stopped before the end. Choose the same file again to add the rest.';

/** The summary, followed by every error. */
export function ImportResultList(props: ImportResultListProps): ReactElement {
  return (
    <FlashList
      data={props.result.errors}
      keyExtractor={error => String(error.rowNumber)}
      renderItem={({ item }) => <ErrorRow error={item} />}
      ListHeaderComponent={<ImportSummary {...props} />}
      tabIndex={0}
    />
  );
}

function ImportSummary({
  result,
  wasStopped,
}: ImportResultListProps): ReactElement {
  const styles = useStyles();
  const notes = [
    ...(wasStopped ? [STOPPED_NOTE] : []),
    ...formatImportNotes(result),
  ];

  return (
    <View accessible role="alert" style={styles.summary}>
      {wasStopped || result.errors.length > 0 ? (
        <Icon name="alert-circle-outline" size={48} color="mutedText" />
      ) : (
        <Icon name="checkmark-circle-outline" size={48} color="success" />
      )}
      <AppText variant="title" style={styles.centered}>
        {formatImportSummary(result)}
      </AppText>
      {notes.length > 0 && (
        <AppText variant="secondary" color="mutedText" style={styles.centered}>
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}

function ErrorRow({ error }: { error: RowError }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.errorRow}>
      <AppText variant="label" color="danger">
        Row {formatNumber(error.rowNumber)}
      </AppText>
      <AppText variant="secondary">{error.reason}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: {
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  centered: { maxWidth: 420, textAlign: 'center' },
  errorRow: {
    marginHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
