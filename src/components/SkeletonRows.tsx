import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/layout';

const TITLE_WIDTHS = ['52%', '38%', '60%', '44%', '56%'] as const;

/** Row-shaped placeholders for a list that is loading. */
export function SkeletonRows(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.container}
    >
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={[styles.line, styles.title, { width }]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
  row: { gap: SPACING.md, padding: SPACING.xl },
  line: {
    height: 10,
    width: '88%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.skeleton,
  },
  title: { height: 14 },
}));
