import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';

interface CategoryOptionRowProps {
  name: string;
  leading: ReactNode;
  parentPath?: string;
  trailingText: string;
  /** Disables the row, and is displayed under the name. */
  disabledReason: string | null;
  onSelect(): void;
}

export function CategoryOptionRow({
  name,
  leading,
  parentPath,
  trailingText,
  disabledReason,
  onSelect,
}: CategoryOptionRowProps): ReactElement {
  const detail = disabledReason ?? parentPath;
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{leading}</View>
      <HighlightPressable
        aria-label={name}
        accessibilityHint={detail}
        disabled={disabledReason !== null}
        onPress={onSelect}
        style={styles.option}
      >
        <View style={styles.labels}>
          <AppText
            color={disabledReason ? 'mutedText' : 'text'}
            numberOfLines={2}
          >
            {name}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="mutedText">
              {detail}
            </AppText>
          ) : null}
        </View>
        <AppText variant="secondary" color="mutedText">
          {trailingText}
        </AppText>
      </HighlightPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  leading: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
});
