import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TapGuard } from '../../components/TapGuard';
import { SPACING } from '../../theme/layout';

interface ButtonRowProps {
  secondary: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

/** Two buttons of equal width. */
export function ButtonRow({
  secondary,
  primary,
}: ButtonRowProps): ReactElement {
  return (
    <TapGuard>
      <View style={styles.row}>
        <Button {...secondary} variant="muted" style={styles.button} />
        <Button {...primary} style={styles.button} />
      </View>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
