import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../theme/layout';

interface TransferProgressProps {
  /** Such as "Importing". */
  label: string;
  fraction: number;
}

export function TransferProgress({
  label,
  fraction,
}: TransferProgressProps): ReactElement {
  return (
    <View style={styles.container}>
      {/* The bar announces both values. */}
      <View aria-hidden style={styles.labels}>
        <AppText variant="label">{label}…</AppText>
        <AppText variant="secondary" color="mutedText">
          {Math.round(fraction * 100)}%
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
