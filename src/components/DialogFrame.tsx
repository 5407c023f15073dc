import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { RADIUS, SHADOWS, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { useModalRegistration } from './ModalBackground';
import { InlineToastOutlet } from './ToastOutlet';

interface DialogFrameProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** A centered card over a scrim, with Cancel and one confirming button. */
export function DialogFrame({
  title,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(true, onCancel);
  useModalRegistration(true, onCancel);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      {/* Takes over the floating toast, which would otherwise cover the buttons. */}
      <InlineToastOutlet layer="app" style={styles.hidden} />
      <ScrollView
        keyboardShouldPersistTaps="always"
        bounces={false}
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.centered}
      >
        <View style={styles.card}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="muted"
              size="small"
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="small"
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  hidden: { display: 'none' },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.overlay,
  },
  buttons: {
    flexDirection: 'row',
    // Stacked buttons have Cancel at the bottom.
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  button: { flexGrow: 1, minWidth: 110 },
}));
