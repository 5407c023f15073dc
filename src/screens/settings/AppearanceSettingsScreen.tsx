import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { useTheme } from '../../context/ThemeContext';
import { ACCENTS, APPEARANCES } from '../../core/settings';
import { useSetting } from '../../hooks/usePreference';
import { ACCENT_COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { ChoiceRow } from './ChoiceRow';

export function AppearanceSettingsScreen(): ReactElement {
  const { scheme } = useTheme();
  const [appearance, setAppearance] = useSetting('appearance');
  const [selectedAccent, setSelectedAccent] = useSetting('accent');

  return (
    <ScrollScreen overline="Settings" title="Appearance">
      <Section
        title="Mode"
        footnote="System follows your device’s light or dark setting."
      >
        <ChoiceRow
          label="Mode"
          values={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <Section
        title="Accent color"
        footnote="Used for variables, search matches and selections."
      >
        <View role="radiogroup" aria-label="Accent color" style={styles.grid}>
          {ACCENTS.map(accent => (
            <HighlightPressable
              key={accent}
              role="radio"
              aria-label={capitalize(accent)}
              aria-checked={accent === selectedAccent}
              onPress={() => setSelectedAccent(accent)}
              style={styles.option}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: ACCENT_COLORS[accent][scheme] },
                ]}
              >
                {accent === selectedAccent && (
                  <Icon name="checkmark" size={24} color="surface" />
                )}
              </View>
              <AppText variant="secondary">{capitalize(accent)}</AppText>
            </HighlightPressable>
          ))}
        </View>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
