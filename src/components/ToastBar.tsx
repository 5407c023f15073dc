import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import type { ToastAction } from '../context/ToastContext';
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

  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.toast, action && styles.withAction]}
    >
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
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // Only the action takes touches, so the toast never blocks a control beneath it.
  toast: {
    maxWidth: '100%',
    alignSelf: 'center',
    minHeight: FLOATING_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: FLOATING_CONTROL_SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.overlay,
    pointerEvents: 'box-none',
  },
  withAction: { width: 420 },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 18,
    paddingRight: SPACING.lg,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, minWidth: 0, fontWeight: '500' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
}));
