import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon } from '../../components/Icon';
import { getDisplayTitle } from '../../core/promptSummary';
import type { QuickAccessPrompt } from '../../db/quickAccess';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

interface QuickAccessRowProps {
  prompt: QuickAccessPrompt;
  onCopy(promptId: string): void;
}

export function QuickAccessRow({
  prompt,
  onCopy,
}: QuickAccessRowProps): ReactElement {
  const title = getDisplayTitle(prompt.title);
  return (
    <HighlightPressable
      aria-label={`Copy ${title}`}
      accessibilityHint={prompt.firstLine}
      style={styles.row}
      onPress={() => onCopy(prompt.id)}
    >
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
          {title}
        </AppText>
        {prompt.firstLine !== '' && (
          <AppText
            variant="secondary"
            color="mutedText"
            numberOfLines={1}
            style={styles.text}
          >
            {prompt.firstLine}
          </AppText>
        )}
      </View>
      <View style={styles.icon}>
        <Icon name="copy-outline" color="mutedText" />
      </View>
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
  text: { textAlign: 'left' },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
