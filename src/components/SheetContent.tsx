import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { HeaderText } from './HeaderText';
import { RoundButton } from './RoundButton';
import { SheetContext } from './SheetContext';
import { InlineToastOutlet } from './ToastOutlet';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Displayed beside Close. */
  action?: ReactNode;
  /** Stays below the body, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the remaining height, without padding. */
  children: ReactNode;
}

/** The frame that every sheet shares: title at the left, actions at the right. */
export function SheetContent({
  title,
  subtitle,
  action,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const sheet = useContext(SheetContext);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={sheet?.isModal}
      onAccessibilityEscape={sheet?.onClose}
      style={styles.fill}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          <HeaderText role="heading" variant="title" numberOfLines={2}>
            {title}
          </HeaderText>
          {subtitle !== undefined && (
            <HeaderText variant="secondary" color="mutedText" numberOfLines={2}>
              {subtitle}
            </HeaderText>
          )}
        </View>
        {action}
        {sheet && (
          <RoundButton
            label="Close"
            icon="close"
            variant="muted"
            size={MIN_TOUCH_SIZE}
            onPress={sheet.onClose}
          />
        )}
      </View>
      <View style={styles.fill}>{children}</View>
      {sheet?.hasInlineToast && (
        <InlineToastOutlet layer="sheet" style={styles.toast} />
      )}
      {footer ? (
        // Scrolls only when large text makes it taller than the sheet.
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="always"
          style={styles.footerScroller}
          contentContainerStyle={styles.footer}
        >
          {footer}
        </ScrollView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  toast: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footerScroller: { flexGrow: 0 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
