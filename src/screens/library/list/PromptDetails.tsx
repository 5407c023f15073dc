import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TagBadge } from '../../../components/TagBadge';
import type { Tag } from '../../../core/records';
import { SPACING } from '../../../theme/layout';
import { countVisibleTags } from './countVisibleTags';

interface PromptDetailsProps {
  categoryName?: string;
  tags: Tag[];
  timeText: string;
  /** In points, at the default text size. */
  width: number;
  shouldWrap: boolean;
}

/** A row's last line: its category, its first tags, the number of the others and its time. */
export function PromptDetails({
  categoryName,
  tags,
  timeText,
  width,
  shouldWrap,
}: PromptDetailsProps): ReactElement {
  const hasCategory = categoryName !== undefined;
  const visibleCount = countVisibleTags({
    width,
    categoryName,
    tagNames: tags.map(tag => tag.name),
    timeText,
  });

  return (
    <View style={[styles.line, shouldWrap && styles.wrapping]}>
      {hasCategory && (
        <>
          <Icon name="folder-outline" size={13} color="mutedText" />
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            style={styles.category}
          >
            {categoryName}
          </AppText>
        </>
      )}
      {tags.slice(0, visibleCount).map((tag, index) => (
        // Keyed by position, so that a recycled row reuses its badges.
        <TagBadge
          key={index}
          tag={tag}
          style={hasCategory && styles.badgeBesideCategory}
        />
      ))}
      {tags.length > visibleCount && (
        <AppText variant="caption" color="mutedText" style={styles.remainder}>
          +{tags.length - visibleCount}
        </AppText>
      )}
      <UpdatedTime text={timeText} />
    </View>
  );
}

export function UpdatedTime({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="mutedText" style={styles.time}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 22,
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  category: { flexShrink: 1, maxWidth: '85%', marginRight: SPACING.xs },
  // Otherwise a long category name would shrink the badge to one letter.
  badgeBesideCategory: { flexShrink: 0, maxWidth: '40%' },
  remainder: { flexShrink: 0 },
  time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: SPACING.xs },
});
