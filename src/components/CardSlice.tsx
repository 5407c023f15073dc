import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { RADIUS } from '../theme/layout';

interface CardSliceProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card's outline, for a card that spans rows of a virtualized list. */
export function CardSlice({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.sides,
        isFirst && styles.top,
        isLast && styles.bottom,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
