import type { ReactElement } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import type { Colors } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { HighlightPressable } from './HighlightPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Pick<
  PressableProps,
  'onLongPress' | 'onPressOut'
> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: keyof Colors;
  iconSize?: number;
  isDisabled?: boolean;
  /** Makes the button a two-state toggle for screen readers. */
  isChecked?: boolean;
}

/** A bare icon with a full-size touch area. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'mutedText',
  iconSize,
  isDisabled,
  isChecked,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <HighlightPressable
      {...pressableProps}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.35 },
});
