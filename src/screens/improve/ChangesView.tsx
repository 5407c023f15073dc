import { FlashList } from '@shopify/flash-list';
import { without } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VariableCheck } from '../../ai/variableCheck';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { HighlightPressable } from '../../components/HighlightPressable';
import { formatCount, formatNumber } from '../../core/formatCount';
import type { ImproveAttempt } from '../../db/improveAttempts';
import { createChangeRows } from '../../improve/changeRows';
import { splitIntoPassages, type Passage } from '../../text/passages';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { ChangeCard } from './ChangeCard';

interface ChangesViewProps {
  attempt: ImproveAttempt;
  variableCheck: VariableCheck;
  onDropChanges(passages: Passage[], droppedIds: string[]): void;
}

/** Word-level differences, with a Keep switch on each changed passage. */
export function ChangesView({
  attempt,
  variableCheck,
  onDropChanges,
}: ChangesViewProps): ReactElement {
  const { originalBody, suggestion, droppedChangeIds } = attempt;
  const { passages, changes, rows } = useMemo(() => {
    const allPassages = splitIntoPassages(originalBody, suggestion);
    const changed = allPassages.filter(passage => passage.isChanged);
    return {
      passages: allPassages,
      changes: changed,
      rows: createChangeRows(changed),
    };
  }, [originalBody, suggestion]);

  if (changes.length === 0) {
    return <EmptyState icon="git-compare-outline" message="No changes" />;
  }

  const keptCount = changes.filter(
    ({ id }) => !droppedChangeIds.includes(id),
  ).length;
  const isAllKept = droppedChangeIds.length === 0;
  return (
    <FlashList
      nestedScrollEnabled
      data={rows}
      ListHeaderComponent={
        changes.length > 1 ? (
          <View style={styles.header}>
            <AppText variant="secondary" color="mutedText" style={styles.count}>
              {formatNumber(keptCount)} of{' '}
              {formatCount(changes.length, 'change')} kept
            </AppText>
            <HighlightPressable
              style={styles.toggleAll}
              onPress={() =>
                onDropChanges(
                  passages,
                  isAllKept ? changes.map(({ id }) => id) : [],
                )
              }
            >
              <AppText variant="label" color="accent">
                {isAllKept ? 'Keep none' : 'Keep all'}
              </AppText>
            </HighlightPressable>
          </View>
        ) : (
          <View style={styles.spacer} />
        )
      }
      renderItem={({ item: row }) => (
        <ChangeCard
          row={row}
          variableCheck={variableCheck}
          isKept={!droppedChangeIds.includes(row.passage.id)}
          onKeptChange={isKept =>
            onDropChanges(
              passages,
              isKept
                ? without(droppedChangeIds, row.passage.id)
                : [...droppedChangeIds, row.passage.id],
            )
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  spacer: { height: SPACING.md },
  count: { flex: 1, paddingLeft: SPACING.xs },
  toggleAll: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
