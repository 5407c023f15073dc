import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { HighlightPressable } from './HighlightPressable';
import { Icon, type IconName } from './Icon';

interface SectionRowProps {
  label: string;
  /** A second line under the label. */
  detail?: string;
  icon?: IconName;
  /** `accent` and `danger` mark an action, which has no chevron. */
  color?: 'text' | 'accent' | 'danger';
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  onPress?(): void;
}

export function SectionRow({
  label,
  detail,
  icon,
  color = 'text',
  trailing,
  isSelected,
  onPress,
}: SectionRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const hasChevron =
    onPress && color === 'text' && !isOption && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.labels}>
        <AppText color={color} style={styles.label}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="mutedText">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark" color="accent" />}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="mutedText" />
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <HighlightPressable
      role={isOption ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  label: { textAlign: 'left' },
});
