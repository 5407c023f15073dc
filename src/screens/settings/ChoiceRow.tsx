import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme/layout';

interface ChoiceRowProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  /** Each value, capitalized, is its own label. */
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

/** A section row that selects one value of a setting. */
export function ChoiceRow<Value extends string>({
  values,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <SegmentedControl
        {...controlProps}
        options={values.map(value => ({ value, label: capitalize(value) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.sm } });
