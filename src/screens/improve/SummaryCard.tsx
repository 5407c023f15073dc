import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../context/ThemeContext';
import { formatCount } from '../../core/formatCount';
import { getDisplayTitle, getFirstLine } from '../../core/promptSummary';
import type { PromptText } from '../../core/records';
import { findVariableNames } from '../../core/template';
import { useTextCounts } from '../../hooks/useTextCounts';
import { RADIUS, SPACING } from '../../theme/layout';

interface SummaryCardProps {
  title: string;
  counts: string;
  detail: string;
}

/** Says what the Choose step is about to send. */
export function SummaryCard({
  title,
  counts,
  detail,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {counts}
        </AppText>
      </View>
      {detail !== '' && (
        <AppText variant="secondary" color="mutedText" numberOfLines={2}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

export const PromptSummaryCard = memo(
  ({ prompt }: { prompt: PromptText }): ReactElement => {
    const counts = useTextCounts(prompt.body);
    const variableCount = findVariableNames(prompt.body).length;
    return (
      <SummaryCard
        title={getDisplayTitle(prompt.title)}
        counts={compact([
          counts && formatCount(counts.tokenCount, 'token'),
          variableCount > 0 && formatCount(variableCount, 'variable'),
        ]).join(' · ')}
        detail={getFirstLine(prompt.body)}
      />
    );
  },
);

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
