import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightPressable } from '../../../components/HighlightPressable';
import { RoundMenuButton } from '../../../components/RoundButton';
import { createStylesHook } from '../../../context/ThemeContext';
import { formatCount, formatNumber } from '../../../core/formatCount';
import type { MenuItem } from '../../../device/views';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/layout';

interface DrawerRowProps {
  name: string;
  promptCount: number;
  isCurrent: boolean;
  /** Part of the row's button. */
  icon?: ReactNode;
  /** A control of its own, before the row's button. */
  leading?: ReactNode;
  menuItems?: MenuItem[];
  onPress(): void;
}

export function DrawerRow({
  name,
  promptCount,
  isCurrent,
  icon,
  leading,
  menuItems,
  onPress,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      {leading}
      <HighlightPressable
        aria-label={name}
        accessibilityHint={formatCount(promptCount, 'prompt')}
        accessibilityState={{ selected: isCurrent }}
        onPress={onPress}
        style={[
          styles.button,
          !menuItems && !hasLargeText && styles.countInset,
        ]}
      >
        {icon ? <View style={styles.icon}>{icon}</View> : null}
        <View style={[styles.labels, !hasLargeText && styles.inlineLabels]}>
          <AppText
            variant={isCurrent ? 'rowTitle' : 'body'}
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="secondary" color="mutedText">
            {formatNumber(promptCount)}
          </AppText>
        </View>
      </HighlightPressable>
      {menuItems && (
        <RoundMenuButton
          label={`${name} menu`}
          items={menuItems}
          variant="plain"
          size={MIN_TOUCH_SIZE}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  current: { backgroundColor: colors.drawerSelection },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  countInset: { paddingRight: 14 },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  labels: { flex: 1, paddingVertical: SPACING.xs },
  inlineLabels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1, textAlign: 'left' },
}));
