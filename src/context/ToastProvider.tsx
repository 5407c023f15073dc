import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStylesHook } from './ThemeContext';
import {
  ToastContext,
  type ToastAction,
  type ToastController,
} from './ToastContext';
import { getUserMessage } from '../core/UserFacingError';
import { useBottomInset } from '../hooks/useBottomInset';
import {
  FLOATING_CONTROL_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../theme/layout';
import { AppText } from '../components/AppText';
import { HighlightPressable } from '../components/HighlightPressable';
import { Icon } from '../components/Icon';

interface Toast {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 8_000;
/** Clears the tallest bottom controls, which are the editor's toolbar and footer. */
const BOTTOM_CLEARANCE = 82;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, action) =>
        setToast({ message, action, isError: false }),
      showError: error =>
        setToast({ message: getUserMessage(error), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastBar({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss(): void;
}): ReactElement {
  const styles = useStyles();
  const { message, isError, action } = toast;
  const bottom = useBottomInset() + BOTTOM_CLEARANCE;

  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <View role={isError ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.summary}>
          <Icon
            name={isError ? 'alert-circle-outline' : 'checkmark-circle-outline'}
            color="onPrimary"
          />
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
