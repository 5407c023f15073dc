import { createContext, type ReactElement } from 'react';
import { createRequiredContext } from './createRequiredContext';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastController {
  /** Replaces the visible toast. One with an action stays for 8 seconds. */
  showToast(message: string, action?: ToastAction): void;
  /** Displays getUserMessage(error). */
  showError(error: unknown): void;
  /** Displays a spinner while a slow operation is pending, and passes on its outcome. */
  showProgress<Result>(operation: Promise<Result>): Promise<Result>;
}

export const [ToastContext, useToast] =
  createRequiredContext<ToastController>('ToastContext');

/** The visible toast, for the outlet that displays it. */
export const ToastElementContext = createContext<ReactElement | null>(null);
