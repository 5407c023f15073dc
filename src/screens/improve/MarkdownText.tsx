import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../components/AppText';
import { VariableSpans } from '../../components/VariableSpans';
import { createStylesHook } from '../../context/ThemeContext';
import { splitMarkdown } from '../../text/markdownSpans';
import { TEXT_VARIANTS } from '../../theme/typography';

/** A prompt's source text, with markdown and variables highlighted. */
export const MarkdownText = memo(({ text }: { text: string }): ReactElement => {
  const styles = useStyles();
  return (
    <AppText variant="secondary" style={styles.text}>
      {splitMarkdown(text).map((span, index) =>
        span.kind === 'plain' ? (
          <VariableSpans key={index} text={span.text} />
        ) : (
          <Text key={index} style={styles[span.kind]}>
            <VariableSpans text={span.text} />
          </Text>
        ),
      )}
      {/* An empty last line has no height. */}
      {text.endsWith('\n') && ' '}
    </AppText>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  text: { minHeight: TEXT_VARIANTS.secondary.lineHeight / 2 },
  marker: { color: colors.mutedText },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  code: { backgroundColor: colors.pressed },
}));
