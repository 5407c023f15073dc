import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { usePreference } from '../../hooks/usePreference';
import type { ScreenProps } from '../../navigation/routes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { FIRST_LAUNCH_COMPLETED_PREFERENCE } from './firstLaunch';
import { MethodStep } from './MethodStep';
import { useSessionActivation } from './useSessionActivation';

/** The initial route of the first launch; later, Settings → Sync pushes it. */
export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const [, setIsFirstLaunchCompleted] = usePreference(
    FIRST_LAUNCH_COMPLETED_PREFERENCE,
  );
  const [step, setStep] = useState<'method' | 'email' | 'code'>('method');
  const [email, setEmail] = useState('');
  const isFocused = useIsFocused();
  const isInitialRoute = navigation.getState().routes[0]?.name === 'SignIn';
  const activateSession = useSessionActivation(closeScreen);
  useBackButton(isFocused && step !== 'method', showPreviousStep);

  function showPreviousStep(): void {
    setStep(step === 'code' ? 'email' : 'method');
  }

  function showCodeStep(): void {
    // The user may have gone back while the code was being sent.
    setStep(currentStep => (currentStep === 'email' ? 'code' : currentStep));
  }

  function closeScreen(): void {
    // After the first tap of a double tap, this screen has lost focus.
    if (!navigation.isFocused()) {
      return;
    }
    setIsFirstLaunchCompleted(true);
    if (isInitialRoute) {
      navigation.replace('Library');
    } else {
      navigation.goBack();
    }
  }

  switch (step) {
    case 'method':
      return (
        <MethodStep
          hasBackButton={!isInitialRoute}
          onSelectEmail={() => setStep('email')}
          onSession={activateSession}
          onClose={closeScreen}
        />
      );
    case 'email':
      return (
        <EmailStep
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={showCodeStep}
          onBack={showPreviousStep}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={email.trim()}
          onSession={activateSession}
          onBack={showPreviousStep}
        />
      );
  }
}
