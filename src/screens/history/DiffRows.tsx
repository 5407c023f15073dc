import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { formatCount } from '../../core/formatCount';
import { formatSpokenSegment, type DiffSegment } from '../../text/diffSegment';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

const LINE_APPEARANCES = {
  unchanged: { sign: ' ', color: 'text' },
  removed: { sign: '−', color: 'danger' },
  added: { sign: '+', color: 'success' },
} as const;

export function DiffLineRow(line: DiffSegment): ReactElement {
  const styles = useStyles();
  const { sign, color } = LINE_APPEARANCES[line.kind];
  return (
    <View
      accessible
      role="group"
      aria-label={formatSpokenSegment(line)}
      style={[styles.row, styles[line.kind]]}
    >
      <AppText variant="code" color={color}>
        {sign}
      </AppText>
      <AppText variant="code" color={color} style={styles.text}>
        {line.text}
      </AppText>
    </View>
  );
}

export function FoldRow({
  lineCount,
  onPress,
}: {
  lineCount: number;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <HighlightPressable onPress={onPress} style={[styles.row, styles.fold]}>
      <Icon name="chevron-expand-outline" size={16} color="mutedText" />
      <AppText variant="secondary" color="mutedText" style={styles.text}>
        Show {formatCount(lineCount, 'unchanged line')}
      </AppText>
    </HighlightPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  text: { flex: 1, minWidth: 0 },
  unchanged: {},
  removed: { backgroundColor: colors.dangerSurface },
  added: { backgroundColor: colors.successSurface },
  fold: {
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    backgroundColor: colors.mutedSurface,
  },
}));
