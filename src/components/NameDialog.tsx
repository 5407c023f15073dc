import { useState, type ReactElement } from 'react';
import type { NameRequest } from '../context/DialogContext';
import { getUserMessage } from '../core/UserFacingError';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { DialogFrame } from './DialogFrame';
import { TextField } from './TextField';

interface NameDialogProps {
  request: NameRequest;
  onClose(): void;
}

export function NameDialog({
  request,
  onClose,
}: NameDialogProps): ReactElement {
  const [name, setName] = useState(request.initialValue ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useAsyncAction(
    async () => {
      await request.onSubmit(name);
      onClose();
    },
    error => setErrorMessage(getUserMessage(error)),
  );

  return (
    <DialogFrame
      title={request.title}
      confirmLabel={request.submitLabel}
      onConfirm={submission.run}
      onCancel={onClose}
    >
      <TextField
        label={request.fieldLabel}
        value={name}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submission.run()}
        onChangeText={text => {
          setName(text);
          setErrorMessage(null);
        }}
      />
    </DialogFrame>
  );
}
