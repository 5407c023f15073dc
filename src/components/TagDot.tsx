import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { TagColor } from '../core/records';

export function TagDot({
  color,
  size = 10,
}: {
  color: TagColor;
  size?: number;
}): ReactElement {
  const { tagColors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tagColors[color],
      }}
    />
  );
}
