import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { RADIUS, SPACING } from '../theme/layout';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText
          role="heading"
          variant="label"
          color="mutedText"
          style={styles.inset}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <View style={styles.separator} />}
              {row}
            </Fragment>
          ))}
      </View>
      {footnote ? (
        <AppText variant="caption" color="mutedText" style={styles.inset}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  separator: {
    height: 1,
    marginLeft: SPACING.lg,
    backgroundColor: colors.border,
  },
}));
