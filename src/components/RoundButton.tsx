import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createStylesHook } from '../context/ThemeContext';
import type { MenuItem } from '../device/views';
import { HEADER_BUTTON_SIZE, RADIUS } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface RoundIconProps {
  icon: IconName;
  /** `floating` on the canvas, `muted` in a sheet, `plain` inside a row. */
  variant?: 'floating' | 'muted' | 'primary' | 'danger' | 'plain';
  size?: number;
}

const ICON_COLORS = {
  floating: 'text',
  muted: 'text',
  primary: 'onPrimary',
  danger: 'danger',
  plain: 'mutedText',
} as const;
const ICON_SIZE_RATIO = 0.44;

function RoundIcon({
  icon,
  variant = 'floating',
  size = HEADER_BUTTON_SIZE,
}: RoundIconProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.circle, styles[variant], { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={ICON_COLORS[variant]}
      />
    </View>
  );
}

interface RoundButtonProps extends RoundIconProps {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function RoundButton({
  label,
  isDisabled,
  onPress,
  ...iconProps
}: RoundButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={1.1}
    >
      <RoundIcon {...iconProps} />
    </SpringPressable>
  );
}

interface RoundMenuButtonProps extends Omit<RoundIconProps, 'icon'> {
  label: string;
  items: readonly MenuItem[];
}

/** A "…" button that opens the platform's menu. */
export function RoundMenuButton({
  label,
  items,
  ...iconProps
}: RoundMenuButtonProps): ReactElement {
  const { Menu } = useServices().views;
  return (
    <Menu label={label} items={items}>
      <RoundIcon icon="ellipsis-horizontal" {...iconProps} />
    </Menu>
  );
}

const useStyles = createStylesHook(({ colors, floatingSurface }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  floating: floatingSurface,
  muted: { backgroundColor: colors.mutedSurface },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.dangerSurface },
  plain: {},
}));
