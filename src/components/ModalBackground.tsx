// Hides the screens from TalkBack while a modal is open; `aria-modal` does this only on iOS.
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenModalCount = create<number>(() => 0);

export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    useOpenModalCount.setState(count => count + 1);
    return () => useOpenModalCount.setState(count => count - 1);
  }, [isOpen]);
}

export function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const hasOpenModal = useOpenModalCount(count => count > 0);
  return (
    <View
      style={styles.fill}
      collapsable={false}
      importantForAccessibility={hasOpenModal ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
