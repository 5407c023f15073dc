import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  requestEmailCode,
  requestEmailSession,
} from '../../api/accountRequests';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextField } from '../../components/TextField';
import { useBackendClient } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import {
  EMAIL_CODE_LIFETIME_MINUTES,
  emailCodeSchema,
  type Session,
} from '../../core/authContract';
import { useFormAction } from '../../hooks/useFormAction';
import { BUNDLED_FONTS } from '../../theme/typography';
import { parseField } from './parseField';

interface CodeStepProps {
  email: string;
  onSession(session: Session): Promise<void>;
  onBack(): void;
}

export function CodeStep({
  email,
  onSession,
  onBack,
}: CodeStepProps): ReactElement {
  const client = useBackendClient();
  const { showToast } = useToast();
  const [code, setCode] = useState('');

  const signIn = useFormAction(async () => {
    const validCode = parseField(emailCodeSchema, code);
    await onSession(await requestEmailSession(client, email, validCode));
  });
  const resendCode = useFormAction(async () => {
    signIn.clearError();
    await requestEmailCode(client, email);
    setCode('');
    showToast('We sent a new code.');
  });

  return (
    <ScrollScreen
      title="Check your email"
      onBack={onBack}
      footer={
        <Button
          label="Sign in"
          isBusy={signIn.isPending}
          onPress={signIn.run}
        />
      }
    >
      <AppText color="mutedText">
        We sent a code to <AppText variant="rowTitle">{email}</AppText>. It
        works for {EMAIL_CODE_LIFETIME_MINUTES} minutes.
      </AppText>
      <TextField
        label="Code"
        value={code}
        error={signIn.errorMessage ?? resendCode.errorMessage}
        onChangeText={text => {
          signIn.clearError();
          resendCode.clearError();
          // A pasted code may include spaces, or the rest of the subject line.
          setCode(text.replace(/\D/g, ''));
        }}
        onSubmitEditing={() => signIn.run()}
        inputMode="numeric"
        submitBehavior="submit"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label="Send a new code"
        variant="floating"
        size="small"
        isBusy={resendCode.isPending}
        onPress={resendCode.run}
        style={styles.resend}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: BUNDLED_FONTS.mono, fontSize: 24, letterSpacing: 6 },
  resend: { alignSelf: 'flex-start' },
});
