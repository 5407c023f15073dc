import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';

interface VariableFieldProps {
  name: string;
  value: string;
  isBlank: boolean;
  /** A fresh form is all blank, so its warnings start muted. */
  isWarningEmphasized: boolean;
  onChange(value: string): void;
}

export function VariableField({
  name,
  value,
  isBlank,
  isWarningEmphasized,
  onChange,
}: VariableFieldProps): ReactElement {
  const warningColor = isWarningEmphasized ? 'danger' : 'mutedText';
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={name}
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {isBlank && (
        <View style={styles.warning}>
          <Icon name="warning-outline" size={14} color={warningColor} />
          <AppText
            variant="caption"
            color={warningColor}
            style={styles.warningText}
          >
            {`Blank, so {{${name}}} stays in the copied text.`}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { maxHeight: 160 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  warningText: { flex: 1, minWidth: 0 },
});
