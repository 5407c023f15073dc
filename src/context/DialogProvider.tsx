import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import {
  DialogContext,
  type ConfirmationRequest,
  type DialogController,
  type NameRequest,
} from './DialogContext';
import { usePreferenceStore } from './PreferencesContext';
import { getSettingPreference } from '../device/preferenceStore';
import { AppText } from '../components/AppText';
import { DialogFrame } from '../components/DialogFrame';
import { NameDialog } from '../components/NameDialog';

interface PendingConfirmation extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const preferences = usePreferenceStore();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(
    null,
  );
  const [nameRequest, setNameRequest] = useState<NameRequest | null>(null);

  const controller = useMemo<DialogController>(() => {
    let latestConfirmation: PendingConfirmation | undefined;

    function requestConfirmation(
      request: ConfirmationRequest,
    ): Promise<boolean> {
      // A replaced dialog counts as canceled; resolving an answered one has no effect.
      latestConfirmation?.resolve(false);
      KeyboardController.dismiss();
      return new Promise(resolve => {
        latestConfirmation = { ...request, resolve };
        setConfirmation(latestConfirmation);
      });
    }

    return {
      requestConfirmation,
      async confirmDestructiveAction(request) {
        const shouldAsk = preferences.getValue(
          getSettingPreference('confirmDestructive'),
        );
        return (
          !shouldAsk || requestConfirmation({ ...request, isDestructive: true })
        );
      },
      requestName: setNameRequest,
    };
  }, [preferences]);

  function resolveConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <DialogContext value={controller}>
      {children}
      {nameRequest && (
        <NameDialog
          request={nameRequest}
          onClose={() => setNameRequest(null)}
        />
      )}
      {confirmation && (
        <DialogFrame
          title={confirmation.title}
          confirmLabel={confirmation.confirmLabel}
          isDestructive={confirmation.isDestructive}
          onConfirm={() => resolveConfirmation(true)}
          onCancel={() => resolveConfirmation(false)}
        >
          <AppText color="mutedText">{confirmation.message}</AppText>
        </DialogFrame>
      )}
    </DialogContext>
  );
}
