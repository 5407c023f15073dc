import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { splitTemplate } from '../core/template';

/** `text` with its {{variables}} highlighted. Nest it in an AppText, whose font it inherits. */
export function VariableSpans({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return splitTemplate(text).map((segment, index) =>
    segment.variableName === null ? (
      segment.text
    ) : (
      <Text key={index} style={styles.variable}>
        {segment.text}
      </Text>
    ),
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  variable: { color: colors.accent, backgroundColor: colors.accentTint },
}));
