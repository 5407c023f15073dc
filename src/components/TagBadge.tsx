import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tag } from '../core/records';
import { getTint } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';

export function TagBadge({ tag }: { tag: Tag }): ReactElement {
  const { tagColors, scheme } = useTheme();
  const color = tagColors[tag.color];
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      style={[styles.badge, { color, backgroundColor: getTint(color, scheme) }]}
    >
      {tag.name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    fontWeight: '500',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 11,
    overflow: 'hidden',
  },
});
