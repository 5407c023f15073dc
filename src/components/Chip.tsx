import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import type { TagColor } from '../core/records';
import { getTint } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Defaults to `label`. */
  accessibleName?: string;
  /** `radio` and `checkbox` chips announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLabelHidden?: boolean;
  tagColor?: TagColor;
}

export function Chip({
  label,
  onPress,
  accessibleName = label,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  isLabelHidden = false,
  tagColor,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { tagColors, scheme } = useTheme();
  const contentColor = isSelected && !tagColor ? 'onPrimary' : 'text';
  const leadingIcon = isSelected ? 'checkmark' : icon;

  return (
    <SpringPressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          tagColor && [
            styles.tinted,
            { backgroundColor: getTint(tagColors[tagColor], scheme) },
          ],
        ]}
      >
        {leadingIcon && (
          <Icon name={leadingIcon} size={16} color={contentColor} />
        )}
        {!isLabelHidden && (
          <AppText
            variant="secondary"
            color={contentColor}
            numberOfLines={1}
            style={[styles.label, tagColor && { color: tagColors[tagColor] }]}
          >
            {label}
          </AppText>
        )}
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={16}
            color={isSelected ? 'onPrimary' : 'mutedText'}
          />
        )}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  tinted: { borderWidth: 0 },
  label: { flexShrink: 1, fontWeight: '500' },
}));
