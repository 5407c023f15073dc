import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon, type IconName } from '../../components/Icon';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { getDisplayTitle } from '../../core/promptSummary';
import type { BulkItem } from '../../improve/BulkRun';
import { isReviewable } from '../../improve/bulkStatus';
import type { Colors } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

/** A null icon is a spinner. */
const STATUS_APPEARANCES: Record<
  BulkItem['kind'],
  { icon: IconName | null; color: keyof Colors }
> = {
  unsent: { icon: 'ellipse-outline', color: 'mutedText' },
  unsendable: { icon: 'ban-outline', color: 'mutedText' },
  queued: { icon: 'time-outline', color: 'mutedText' },
  running: { icon: null, color: 'mutedText' },
  stopped: { icon: 'stop-circle-outline', color: 'mutedText' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  unchanged: { icon: 'remove-circle-outline', color: 'mutedText' },
  ready: { icon: 'sparkles-outline', color: 'accent' },
  warning: { icon: 'warning-outline', color: 'danger' },
  accepted: { icon: 'checkmark-circle-outline', color: 'success' },
  discarded: { icon: 'close-circle-outline', color: 'mutedText' },
};

interface BulkItemRowProps {
  item: BulkItem;
  onPress(): void;
}

export function BulkItemRow({ item, onPress }: BulkItemRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = STATUS_APPEARANCES[item.kind];
  const title = getDisplayTitle(item.title);
  const canOpen =
    isReviewable(item) ||
    ['stopped', 'failed', 'unchanged'].includes(item.kind);

  return (
    <HighlightPressable
      aria-label={`${title}, ${item.message}`}
      disabled={!canOpen}
      onPress={onPress}
      style={styles.row}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="secondary" color={color}>
            {item.message}
          </AppText>
        </View>
        {canOpen && <Icon name="chevron-forward" size={18} color="mutedText" />}
      </View>
    </HighlightPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xl,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
    paddingRight: SPACING.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  labels: { flex: 1 },
}));
