import type { ReactElement } from 'react';
import { requestEmailCode } from '../../api/accountRequests';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextField } from '../../components/TextField';
import { useBackendClient } from '../../context/AccountContext';
import { EMAIL_CODE_LENGTH, emailSchema } from '../../core/authContract';
import { useFormAction } from '../../hooks/useFormAction';
import { parseField } from './parseField';

interface EmailStepProps {
  email: string;
  onChangeEmail(email: string): void;
  onCodeSent(): void;
  onBack(): void;
}

export function EmailStep({
  email,
  onChangeEmail,
  onCodeSent,
  onBack,
}: EmailStepProps): ReactElement {
  const client = useBackendClient();
  const sendCode = useFormAction(async () => {
    await requestEmailCode(client, parseField(emailSchema, email));
    onCodeSent();
  });

  return (
    <ScrollScreen
      title="Sign in with email"
      onBack={onBack}
      footer={
        <Button
          label="Send code"
          isBusy={sendCode.isPending}
          onPress={sendCode.run}
        />
      }
    >
      <AppText color="mutedText">
        We’ll send you a {EMAIL_CODE_LENGTH}-digit code, so you need no
        password. Use the same address on all your devices.
      </AppText>
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={email}
        error={sendCode.errorMessage}
        onChangeText={text => {
          // The next step must name the address that the code went to.
          if (!sendCode.isPending) {
            sendCode.clearError();
            onChangeEmail(text);
          }
        }}
        onSubmitEditing={() => sendCode.run()}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </ScrollScreen>
  );
}
