import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';

const GUARD_DURATION_MS = 300;

/**
 * Absorbs taps just after mounting. For a button that replaces another in the same position:
 * such a tap was aimed at the previous one.
 */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.buttons}>
      {children}
      {isActive && (
        <View
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
          collapsable={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
