import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PROVIDER_NAMES } from '../../ai/providerMetadata';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { VendorKind } from '../../core/records';
import { useFormAction } from '../../hooks/useFormAction';
import { saveProviderKey } from '../../improve/providerKeys';
import { SPACING } from '../../theme/layout';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface ProviderKeyFormProps {
  kind: VendorKind;
  hasKey: boolean;
  onSaved(): Promise<void>;
}

export function ProviderKeyForm({
  kind,
  hasKey,
  onSaved,
}: ProviderKeyFormProps): ReactElement {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { showToast } = useToast();
  const [input, setInput] = useState('');

  useDiscardConfirmation(input.trim() !== '', {
    title: 'Discard this key?',
    message: 'The key that you entered hasn’t been saved.',
  });

  function confirmReplacement(failureMessage: string): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace your key?',
      message: `The new key couldn’t be checked. ${failureMessage}.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  const save = useFormAction(async () => {
    const outcome = await saveProviderKey(
      services,
      kind,
      input,
      confirmReplacement,
    );
    if (outcome === 'cancelled') {
      return;
    }
    setInput('');
    Keyboard.dismiss();
    await onSaved();
    showToast(
      outcome === 'verified'
        ? 'Key saved'
        : 'Key saved, but it couldn’t be checked',
    );
  });

  return (
    <View style={styles.form}>
      <TextField
        label="API key"
        placeholder={hasKey ? 'Paste a new key' : 'Paste your key'}
        hint={`Your key stays in this device’s keychain and is sent only to ${PROVIDER_NAMES[kind]}.`}
        error={save.errorMessage}
        value={input}
        onChangeText={text => {
          setInput(text);
          save.clearError();
        }}
        readOnly={save.isPending}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        // Keeps password managers from offering to copy the key to their own storage.
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="done"
        onSubmitEditing={save.run}
      />
      <Button label="Save key" isBusy={save.isPending} onPress={save.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
