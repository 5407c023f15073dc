import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from './AppText';
import { SectionRow } from './SectionRow';

interface ValueRowProps {
  label: string;
  /** Undefined while loading. */
  value: string | undefined;
}

/** A read-only section row. With large text, the value goes under the label. */
export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return useWindowLayout().hasLargeText ? (
    <SectionRow label={label} detail={value} />
  ) : (
    <SectionRow
      label={label}
      trailing={
        <AppText color="mutedText" style={styles.value}>
          {value}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '65%', textAlign: 'right' },
});
