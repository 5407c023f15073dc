import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import type { ToastAction } from '../context/ToastContext';
import { useBottomInset } from '../hooks/useBottomInset';
import {
  FLOATING_CONTROL_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../theme/layout';
import { AppText } from './AppText';
import { HighlightPressable } from './HighlightPressable';
import { Icon } from './Icon';

export interface Toast {
  kind: 'success' | 'error' | 'progress';
  message: string;
  action?: ToastAction;
}

const ICONS = {
  success: 'checkmark-circle-outline',
  error: 'alert-circle-outline',
} as const;
/** Clears the tallest bottom controls, which are the editor's toolbar and footer. */
const BOTTOM_CLEARANCE = 82;

export function ToastBar({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss(): void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, message, action } = toast;
  const bottom = useBottomInset() + BOTTOM_CLEARANCE;

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <View role={kind === 'error' ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.summary}>
          {kind === 'progress' ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name={ICONS[kind]} color="onPrimary" />
          )}
          <AppText variant="secondary" color="onPrimary" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <HighlightPressable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="label" color="accentOnPrimary">
              {action.label}
            </AppText>
          </HighlightPressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Only the action takes touches, so the toast never blocks a control beneath it.
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: FLOATING_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: FLOATING_CONTROL_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.overlay,
    pointerEvents: 'box-none',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 18,
    paddingRight: SPACING.sm,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  message: { flex: 1, fontWeight: '500' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
}));
