import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastBar, type Toast } from '../components/ToastBar';
import { FloatingToastOutlet } from '../components/ToastOutlet';
import { getUserMessage } from '../core/UserFacingError';
import { useBottomInset } from '../hooks/useBottomInset';
import {
  ToastContext,
  ToastElementContext,
  type ToastController,
} from './ToastContext';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 8_000;
const PROGRESS_DELAY_MS = 400;
/** Clears the tallest bottom controls, which are the editor's toolbar and footer. */
const BOTTOM_CLEARANCE = 82;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const bottom = useBottomInset() + BOTTOM_CLEARANCE;
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, action) =>
        setToast({ kind: 'success', message, action }),
      showError: error =>
        setToast({ kind: 'error', message: getUserMessage(error) }),
      showProgress(operation) {
        const progressToast: Toast = { kind: 'progress', message: 'Working…' };
        const timer = setTimeout(
          () => setToast(progressToast),
          PROGRESS_DELAY_MS,
        );
        return operation.finally(() => {
          clearTimeout(timer);
          setToast(current => (current === progressToast ? null : current));
        });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind === 'progress') {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.kind === 'error'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      <ToastElementContext
        value={
          toast && <ToastBar toast={toast} onDismiss={() => setToast(null)} />
        }
      >
        {children}
        <FloatingToastOutlet layer="app" bottom={bottom} />
      </ToastElementContext>
    </ToastContext>
  );
}
