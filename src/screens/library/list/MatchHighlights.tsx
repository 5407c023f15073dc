import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { createStylesHook } from '../../../context/ThemeContext';
import type { HighlightedText } from '../../../core/searchHighlights';

/** The children of a Text, with the search matches highlighted. */
export function MatchHighlights({
  text,
  highlights,
}: HighlightedText): ReactElement {
  const styles = useStyles();
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(highlights[index - 1]?.end, start)}
          <Text testID="search-match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end)}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: {
    color: colors.accent,
    backgroundColor: colors.accentTint,
    fontWeight: '600',
    borderRadius: 4,
  },
}));
