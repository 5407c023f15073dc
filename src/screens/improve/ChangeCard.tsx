import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { VariableCheck } from '../../ai/variableCheck';
import { AppText } from '../../components/AppText';
import { CardSlice } from '../../components/CardSlice';
import { Toggle } from '../../components/Toggle';
import { VariableSpans } from '../../components/VariableSpans';
import { createStylesHook } from '../../context/ThemeContext';
import type { ChangeRow } from '../../improve/changeRows';
import {
  formatBlankChange,
  formatChangePosition,
  formatChangeWarning,
} from '../../improve/reviewMessages';
import { formatSpokenSegment } from '../../text/diffSegment';
import { SPACING } from '../../theme/layout';

interface ChangeCardProps {
  row: ChangeRow;
  variableCheck: VariableCheck;
  isKept: boolean;
  onKeptChange(isKept: boolean): void;
}

/** A changed passage. The rows of a long passage join into one card. */
export function ChangeCard({
  row: { passage, segments, isFirst, isLast },
  variableCheck,
  isKept,
  onKeptChange,
}: ChangeCardProps): ReactElement {
  const styles = useStyles();
  const warning = isFirst && formatChangeWarning(passage, variableCheck);
  const blankChange = formatBlankChange(passage);
  const segmentStyles = isKept
    ? { unchanged: null, removed: styles.removed, added: styles.added }
    : { unchanged: null, removed: null, added: styles.dropped };

  return (
    <CardSlice
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.card, isLast && styles.bottom]}
    >
      {isFirst && (
        <View style={styles.header}>
          <AppText
            variant="captionStrong"
            color="mutedText"
            style={styles.caption}
          >
            {formatChangePosition(passage)}
            {!isKept && ' · original stays'}
            {warning && <Text style={styles.warning}> · {warning}</Text>}
          </AppText>
          <AppText aria-hidden variant="label">
            Keep
          </AppText>
          {/* The key stops a recycled row's switch from animating to its new value. */}
          <Toggle
            key={passage.id}
            label="Keep"
            value={isKept}
            onChange={onKeptChange}
          />
        </View>
      )}
      {blankChange ? (
        <AppText variant="secondary" color="mutedText">
          {blankChange}
        </AppText>
      ) : (
        <View
          accessible
          role="group"
          aria-label={segments.map(formatSpokenSegment).join(', ')}
        >
          <AppText variant="secondary" style={styles.text}>
            {segments.map(({ kind, text }, index) => (
              <Text key={index}>
                {segments[index - 1]?.kind === 'removed' &&
                  kind === 'added' &&
                  ' '}
                {segmentStyles[kind] ? (
                  <Text style={segmentStyles[kind]}>{text}</Text>
                ) : (
                  <VariableSpans text={text} />
                )}
              </Text>
            ))}
          </AppText>
        </View>
      )}
    </CardSlice>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingHorizontal: SPACING.md },
  bottom: { marginBottom: SPACING.sm, paddingBottom: SPACING.md },
  header: {
    paddingTop: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  caption: { flex: 1, minWidth: 0 },
  warning: { color: colors.danger },
  text: { lineHeight: 23 },
  removed: {
    color: colors.danger,
    backgroundColor: colors.dangerSurface,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.success,
    backgroundColor: colors.successSurface,
    textDecorationLine: 'underline',
  },
  dropped: { color: colors.mutedText, textDecorationLine: 'line-through' },
}));
