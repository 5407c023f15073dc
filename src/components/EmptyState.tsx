import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  detail?: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  message,
  detail,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} size={48} color="mutedText" />
      <AppText style={[styles.text, styles.message]}>{message}</AppText>
      {detail ? (
        <AppText variant="secondary" color="mutedText" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  message: { fontWeight: '500' },
  actions: {
    minWidth: 128,
    maxWidth: '100%',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});
