import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Checkbox, type CheckedState } from '../../components/Checkbox';
import { HighlightPressable } from '../../components/HighlightPressable';
import { TagDot } from '../../components/TagDot';
import { createStylesHook } from '../../context/ThemeContext';
import type { Tag } from '../../core/records';
import { foldText } from '../../core/searchText';
import { deriveTagId } from '../../core/tags';
import { SPACING } from '../../theme/layout';

interface TagChecklistProps<ListedTag extends Tag> {
  tags: readonly ListedTag[];
  /** Only the tags whose name contains this are listed. */
  filter: string;
  emptyMessage: string;
  getCheckedState(tag: ListedTag): CheckedState;
  getDetail(tag: ListedTag): string;
  onToggle(tag: ListedTag): void;
}

export function TagChecklist<ListedTag extends Tag>({
  tags,
  filter,
  emptyMessage,
  getCheckedState,
  getDetail,
  onToggle,
}: TagChecklistProps<ListedTag>): ReactElement {
  const styles = useStyles();
  const foldedFilter = foldText(filter.trim());
  const exactMatchId = deriveTagId(filter);

  return (
    <FlashList
      data={tags.filter(
        tag =>
          tag.id === exactMatchId || foldText(tag.name).includes(foldedFilter),
      )}
      keyExtractor={tag => tag.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <AppText color="mutedText" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      }
      renderItem={({ item: tag }) => (
        <HighlightPressable
          role="checkbox"
          aria-label={tag.name}
          aria-checked={getCheckedState(tag)}
          onPress={() => onToggle(tag)}
          style={styles.row}
        >
          <Checkbox checked={getCheckedState(tag)} />
          <View style={styles.labels}>
            <TagDot color={tag.color} />
            <AppText numberOfLines={2} style={styles.name}>
              {tag.name}
            </AppText>
            <AppText
              variant="secondary"
              color="mutedText"
              style={styles.detail}
            >
              {getDetail(tag)}
            </AppText>
          </View>
        </HighlightPressable>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingLeft: 26,
    paddingRight: SPACING.lg,
  },
  labels: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1, minWidth: 0, textAlign: 'left' },
  detail: { maxWidth: '45%', textAlign: 'right' },
  emptyMessage: { padding: SPACING.xl, textAlign: 'center' },
}));
