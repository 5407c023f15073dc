import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { TagColor } from '../core/records';
import { RADIUS } from '../theme/layout';

export function TagDot({ color }: { color: TagColor }): ReactElement {
  const { tagColors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: tagColors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
