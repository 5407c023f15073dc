import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** While `isEnabled`, the back button calls `onBack`. The most recently enabled caller wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return backButton.subscribe(() => {
      handleBack();
      return true;
    });
  }, [backButton, isEnabled]);
}
