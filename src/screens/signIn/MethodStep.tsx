import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { requestPlatformSession } from '../../api/accountRequests';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { HeaderRow } from '../../components/ScreenHeader';
import { useBackendClient } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { Session } from '../../core/authContract';
import type { IdentityProvider } from '../../core/records';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormAction } from '../../hooks/useFormAction';
import { SPACING } from '../../theme/layout';
import { Introduction } from './Introduction';
import { SIGN_IN_METHODS } from './signInMethods';

interface MethodStepProps {
  hasBackButton: boolean;
  onSelectEmail(): void;
  onSession(session: Session): Promise<void>;
  onClose(): void;
}

export function MethodStep({
  hasBackButton,
  onSelectEmail,
  onSession,
  onClose,
}: MethodStepProps): ReactElement {
  const { config, platformSignIn } = useServices();
  const client = useBackendClient();
  const bottomInset = useBottomInset();
  const [lastProvider, setLastProvider] = useState<IdentityProvider>();

  const signIn = useFormAction(async (provider: IdentityProvider) => {
    setLastProvider(provider);
    const session = await requestPlatformSession(
      client,
      platformSignIn,
      provider,
    );
    if (session) {
      await onSession(session);
    }
  });

  return (
    <Screen>
      {hasBackButton && (
        <HeaderRow>
          <RoundButton label="Back" icon="chevron-back" onPress={onClose} />
        </HeaderRow>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        <Introduction />
        <View style={styles.actions}>
          {signIn.errorMessage ? (
            <Banner tone="danger" message={signIn.errorMessage} />
          ) : null}
          {config.signInMethods.map((method, index) => (
            <Button
              key={method}
              label={`Continue with ${SIGN_IN_METHODS[method].name}`}
              icon={SIGN_IN_METHODS[method].icon}
              variant={index === 0 ? 'primary' : 'floating'}
              isDisabled={signIn.isPending}
              isBusy={signIn.isPending && method === lastProvider}
              onPress={
                method === 'email' ? onSelectEmail : () => signIn.run(method)
              }
            />
          ))}
          <Button label="Use without sync" variant="quiet" onPress={onClose} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
  actions: { gap: SPACING.md },
});
