import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { VariableSpans } from '../../components/VariableSpans';
import { createStylesHook } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';

/** In a shorter window the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

function PromptCardsIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.rearCard, styles.rotatedLeft]} />
      <View style={[styles.card, styles.rearCard, styles.rotatedRight]} />
      <View style={styles.card}>
        <View style={styles.cardHeader}>
          <AppText variant="rowTitle">Launch email</AppText>
          <Icon name="star" size={18} color="accent" />
        </View>
        <AppText variant="code" color="mutedText">
          <VariableSpans text="Announce {{product}} to {{audience}} in three short paragraphs." />
        </AppText>
      </View>
    </View>
  );
}

export function Introduction(): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.introduction}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <PromptCardsIllustration />
      )}
      <AppText role="heading" variant="wordmark">
        Cuefolio
      </AppText>
      <AppText color="mutedText" style={styles.sentence}>
        Keep, improve and reuse your prompts, and sign in to have them on every
        device.
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ floatingSurface }) => ({
  introduction: {
    flexGrow: 1,
    maxHeight: 600,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  sentence: { maxWidth: 320, textAlign: 'center' },
  illustration: { width: 248, marginBottom: 2 * SPACING.xl },
  card: {
    ...floatingSurface,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.dialog,
  },
  rearCard: { position: 'absolute', inset: 0 },
  rotatedLeft: { transform: [{ rotate: '-8deg' }] },
  rotatedRight: { transform: [{ rotate: '5deg' }] },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
