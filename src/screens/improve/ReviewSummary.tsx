import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VariableCheck } from '../../ai/variableCheck';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { formatNumber } from '../../core/formatCount';
import type { ImproveAttempt } from '../../db/improveAttempts';
import { useTextCounts } from '../../hooks/useTextCounts';
import {
  formatKeptVariables,
  formatVariableWarning,
  getAcceptError,
} from '../../improve/reviewMessages';
import type { TextCounts } from '../../text/countText';
import { SPACING } from '../../theme/layout';

interface ReviewSummaryProps {
  attempt: ImproveAttempt;
  variableCheck: VariableCheck;
  onFix(): void;
}

function formatTokenCount(counts: TextCounts | null): string {
  return counts ? formatNumber(counts.tokenCount) : '…';
}

/** The token counts and the variable check of the text that Accept would save. */
export function ReviewSummary({
  attempt,
  variableCheck,
  onFix,
}: ReviewSummaryProps): ReactElement {
  const countsBefore = useTextCounts(attempt.originalBody);
  const countsAfter = useTextCounts(attempt.reviewedText);
  const acceptError = getAcceptError(attempt);
  const keptMessage = !acceptError && formatKeptVariables(variableCheck);
  const warning = !acceptError && formatVariableWarning(variableCheck);

  return (
    <>
      <View style={styles.row}>
        <AppText variant="secondary" color="mutedText">
          {formatTokenCount(countsBefore)} →{' '}
          <AppText variant="label">{formatTokenCount(countsAfter)}</AppText>{' '}
          tokens
        </AppText>
        {acceptError && (
          <AppText variant="secondary" color="mutedText">
            {acceptError}
          </AppText>
        )}
        {keptMessage && (
          <View style={styles.kept}>
            <Icon name="checkmark-circle-outline" size={16} color="success" />
            <AppText variant="label" color="success">
              {keptMessage}
            </AppText>
          </View>
        )}
      </View>
      {warning && (
        <Banner
          tone="danger"
          message={warning}
          action={{ label: 'Fix', onPress: onFix }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  kept: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
