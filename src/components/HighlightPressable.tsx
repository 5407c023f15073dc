import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStylesHook } from '../context/ThemeContext';

interface HighlightPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every row: darkens while pressed. Cheaper than SpringPressable, so lists use it. */
export function HighlightPressable({
  style,
  ...pressableProps
}: HighlightPressableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
}));
