// The text of a list row: title and marks, preview, then category, tags and time.
import { millisecondsInDay } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatCount } from '../../../core/formatCount';
import { formatDate, formatRelativeTime } from '../../../core/formatTime';
import { TRASH_RETENTION_DAYS } from '../../../core/limits';
import { getDisplayTitle } from '../../../core/promptSummary';
import type { PromptListItem } from '../../../db/promptList';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/layout';
import { useListLayout } from '../useListLayout';
import { MatchHighlights } from './MatchHighlights';
import { PromptDetails, UpdatedTime } from './PromptDetails';

export interface PromptSummaryProps {
  prompt: PromptListItem;
  /** Set where the view mixes several categories. */
  categoryName?: string;
  isCompact: boolean;
  hasButtons: boolean;
  /** How much of the list's width the row uses for padding and its checkbox. */
  reservedWidth: number;
  now: number;
}

const MERGE_LABEL = 'Edited on two devices';

/** What a screen reader says after the title. */
export function describePrompt(prompt: PromptListItem): string {
  return [
    prompt.hasUnseenMerge && MERGE_LABEL,
    prompt.isTemplate && 'Template',
    prompt.aiImproved && 'AI Improved',
    prompt.preview.text,
    ...prompt.tags.map(tag => tag.name),
  ]
    .filter(Boolean)
    .join(', ');
}

function describeDeletion(deletedAt: number, now: number): string {
  const daysInTrash = Math.max(
    0,
    Math.floor((now - deletedAt) / millisecondsInDay),
  );
  return `Deleted ${formatDate(deletedAt, now)} · ${formatCount(TRASH_RETENTION_DAYS - daysInTrash, 'day')} left`;
}

export const PromptSummary = memo(
  ({
    prompt,
    categoryName,
    isCompact,
    hasButtons,
    reservedWidth,
    now,
  }: PromptSummaryProps): ReactElement => {
    const buttonClearance = hasButtons && styles.buttonClearance;
    const isDetailed = !isCompact && prompt.deletedAt === null;
    const { effectiveWidth, hasLargeText } = useListLayout();
    const hasDetailsLine =
      categoryName !== undefined || prompt.tags.length > 0 || hasLargeText;
    const lineCount = hasLargeText ? 2 : 1;
    const timeText = formatRelativeTime(prompt.updatedAt);

    return (
      <View style={styles.summary}>
        <View style={[styles.line, buttonClearance]}>
          <AppText
            variant="rowTitle"
            numberOfLines={lineCount}
            style={styles.shrinkable}
          >
            <MatchHighlights
              text={getDisplayTitle(prompt.title)}
              highlights={prompt.titleHighlights}
            />
          </AppText>
          {prompt.isTemplate && (
            <AppText
              role="img"
              aria-label="Template"
              variant="label"
              maxFontSizeMultiplier={1}
              color="mutedText"
              style={styles.fixed}
            >
              {'{ }'}
            </AppText>
          )}
          {prompt.aiImproved && (
            <View role="img" aria-label="AI Improved">
              <Icon name="sparkles-outline" size={15} color="mutedText" />
            </View>
          )}
          {prompt.hasUnseenMerge && (
            <View role="img" aria-label={MERGE_LABEL}>
              <Icon name="git-merge-outline" size={16} color="accent" />
            </View>
          )}
        </View>
        <View style={[styles.line, isCompact && buttonClearance]}>
          <AppText
            variant="secondary"
            color="mutedText"
            numberOfLines={lineCount}
            style={styles.shrinkable}
          >
            {prompt.preview.text ? (
              <MatchHighlights {...prompt.preview} />
            ) : (
              'No text'
            )}
          </AppText>
          {isDetailed && !hasDetailsLine && <UpdatedTime text={timeText} />}
        </View>
        {prompt.deletedAt !== null && (
          <AppText variant="caption" color="mutedText" style={styles.deletion}>
            {describeDeletion(prompt.deletedAt, now)}
          </AppText>
        )}
        {isDetailed && hasDetailsLine && (
          <PromptDetails
            categoryName={categoryName}
            tags={prompt.tags}
            timeText={timeText}
            width={effectiveWidth - reservedWidth}
            shouldWrap={hasLargeText}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttonClearance: { marginRight: 2 * MIN_TOUCH_SIZE - SPACING.md },
  deletion: { marginTop: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
