import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/layout';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScrollScreenProps extends ScreenHeaderProps {
  /** The main button; it stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: header, scrolling content of reading width and an optional footer. */
export function ScrollScreen({
  footer,
  children,
  ...headerProps
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.sm - bottomInset}
        style={styles.fill}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            !footer && { paddingBottom: bottomInset },
          ]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View
            style={[
              styles.column,
              styles.footer,
              { paddingBottom: bottomInset },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { gap: SPACING.xl, paddingVertical: SPACING.sm },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
