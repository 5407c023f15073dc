import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { createStylesHook } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/layout';
import { Screen } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenToastOutlet } from './ScreenToastOutlet';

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
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerStyle = [
    styles.column,
    styles.footer,
    { paddingBottom: bottomInset },
  ];

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          !footer && { paddingBottom: bottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset - SPACING.sm }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer ? (
          <View style={footerStyle}>
            <ScreenToastOutlet />
            {footer}
          </View>
        ) : (
          <ScreenToastOutlet style={footerStyle} />
        )}
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { gap: SPACING.xl, paddingVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    backgroundColor: colors.canvas,
  },
}));
