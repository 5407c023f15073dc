import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../theme/layout';
import { LARGE_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { HighlightPressable } from './HighlightPressable';

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** The labels share one row, so their growth is limited before a word would break. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <HighlightPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </HighlightPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedSurface,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.floating,
  },
  label: { textAlign: 'center' },
}));
