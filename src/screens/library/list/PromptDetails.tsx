import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TagBadge } from '../../../components/TagBadge';
import type { Tag } from '../../../core/records';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { SPACING } from '../../../theme/layout';

interface PromptDetailsProps {
  categoryName?: string;
  tags: Tag[];
  trailing: ReactNode;
}

const MAX_VISIBLE_TAGS = 3;
// Widths in characters: measuring each row's text would cost a second layout while scrolling.
const LINE_WIDTH = 38;
const NARROW_LINE_WIDTH = 26;
const BADGE_PADDING_WIDTH = 3;

/** The first tag is always displayed; later ones only if they fit without truncation. */
function countVisibleTags(tags: Tag[], availableWidth: number): number {
  let usedWidth = 0;
  const fittingTags = tags.slice(0, MAX_VISIBLE_TAGS).filter((tag, index) => {
    usedWidth += tag.name.length + BADGE_PADDING_WIDTH;
    return index === 0 || usedWidth <= availableWidth;
  });
  return fittingTags.length;
}

/** A row's last line: its category, its first tags and the number of the others. */
export function PromptDetails({
  categoryName,
  tags,
  trailing,
}: PromptDetailsProps): ReactElement {
  const lineWidth = useWindowLayout().isNarrow ? NARROW_LINE_WIDTH : LINE_WIDTH;
  const categoryWidth = categoryName
    ? categoryName.length + BADGE_PADDING_WIDTH
    : 0;
  const visibleCount = countVisibleTags(tags, lineWidth - categoryWidth);

  return (
    <View style={styles.line}>
      {categoryName !== undefined && (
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
        <TagBadge key={index} tag={tag} />
      ))}
      {tags.length > visibleCount && (
        <AppText variant="caption" color="mutedText" style={styles.remainder}>
          +{tags.length - visibleCount}
        </AppText>
      )}
      {trailing}
    </View>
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
  category: { flexShrink: 1, marginRight: SPACING.xs },
  remainder: { flexShrink: 0 },
});
