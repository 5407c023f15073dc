import { createRequiredContext } from './createRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface NameRequest {
  title: string;
  initialValue?: string;
  submitLabel: string;
  /** A rejection is displayed at the field and keeps the dialog open. */
  onSubmit(name: string): Promise<unknown>;
}

export interface DialogController {
  /** Resolves to false when the user cancels. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Like requestConfirmation, but resolves to true without asking when confirmations are off. */
  confirmDestructiveAction(
    request: Omit<ConfirmationRequest, 'isDestructive'>,
  ): Promise<boolean>;
  requestName(request: NameRequest): void;
}

export const [DialogContext, useDialogs] =
  createRequiredContext<DialogController>('DialogContext');
