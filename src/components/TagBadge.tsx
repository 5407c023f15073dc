import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Tag } from '../core/records';
import { getTint } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';

interface TagBadgeProps {
  tag: Tag;
  style?: StyleProp<TextStyle>;
}

export function TagBadge({ tag, style }: TagBadgeProps): ReactElement {
  const { tagColors, scheme } = useTheme();
  const color = tagColors[tag.color];
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      style={[
        styles.badge,
        { color, backgroundColor: getTint(color, scheme) },
        style,
      ]}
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
