import { useState, type ReactElement } from 'react';
import type { NameRequest } from '../context/DialogContext';
import { useFormAction } from '../hooks/useFormAction';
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
  const submission = useFormAction(async () => {
    await request.onSubmit(name);
    onClose();
  });

  return (
    <DialogFrame
      title={request.title}
      confirmLabel={request.submitLabel}
      onConfirm={submission.run}
      onCancel={onClose}
    >
      <TextField
        label="Name"
        value={name}
        error={submission.errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submission.run()}
        onChangeText={text => {
          setName(text);
          submission.clearError();
        }}
      />
    </DialogFrame>
  );
}
