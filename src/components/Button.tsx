import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import {
  FLOATING_CONTROL_SIZE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  floating: 'text',
  muted: 'text',
  quiet: 'mutedText',
  danger: 'danger',
} as const satisfies Record<string, keyof Colors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText variant="rowTitle" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors, floatingSurface }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  large: { minHeight: FLOATING_CONTROL_SIZE, paddingHorizontal: SPACING.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary },
  floating: floatingSurface,
  muted: { backgroundColor: colors.mutedSurface },
  quiet: {},
  danger: { backgroundColor: colors.dangerSurface },
}));
