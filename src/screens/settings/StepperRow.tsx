import { clamp, round } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme/layout';

interface StepperRowProps {
  label: string;
  value: number;
  /** The value as displayed, with its unit. */
  valueText: string;
  range: { min: number; max: number };
  step?: number;
  onChange(value: number): void;
}

/** With less room for the label, the stepper wraps under it. */
const MIN_LABEL_WIDTH = 96;
const REPEAT_INTERVAL_MS = 80;
const DECIMAL_PRECISION = 2;

/** A section row that steps a number within its range. Holding a button repeats it. */
export function StepperRow({
  label,
  value,
  valueText,
  range,
  step = 1,
  onChange,
}: StepperRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function changeValue(delta: number): void {
    const nextValue = round(value + delta, DECIMAL_PRECISION);
    onChange(clamp(nextValue, range.min, range.max));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText
        style={[styles.label, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
      >
        {label}
      </AppText>
      <View style={styles.stepper}>
        <StepButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= range.min}
          onStep={() => changeValue(-step)}
        />
        <AppText aria-live="polite" variant="label" style={styles.value}>
          {valueText}
        </AppText>
        <StepButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= range.max}
          onStep={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

interface StepButtonProps {
  icon: 'add' | 'remove';
  label: string;
  isDisabled: boolean;
  onStep(): void;
}

function StepButton({
  icon,
  label,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that becomes disabled while held may never receive onPressOut.
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      color="text"
      isDisabled={isDisabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedSurface,
  },
  value: { minWidth: 44, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
