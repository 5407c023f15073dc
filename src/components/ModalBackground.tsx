// Tracks the open sheets and dialogs, and hides the screens behind them from screen readers.
import { without } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenModals = create<{ closeCallbacks: (() => void)[] }>(() => ({
  closeCallbacks: [],
}));

export function useModalRegistration(
  isOpen: boolean,
  onClose: () => void,
): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const closeModal = (): void => handleClose();
    useOpenModals.setState(({ closeCallbacks }) => ({
      closeCallbacks: [...closeCallbacks, closeModal],
    }));
    return () =>
      useOpenModals.setState(({ closeCallbacks }) => ({
        closeCallbacks: without(closeCallbacks, closeModal),
      }));
  }, [isOpen]);
}

export function closeOpenModals(): void {
  useOpenModals.getState().closeCallbacks.forEach(closeModal => closeModal());
}

export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const hasOpenModal = useOpenModals(state => state.closeCallbacks.length > 0);
  return (
    <View
      style={styles.fill}
      collapsable={false}
      accessibilityElementsHidden={hasOpenModal}
      importantForAccessibility={hasOpenModal ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
