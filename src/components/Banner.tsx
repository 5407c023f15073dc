import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { HighlightPressable } from './HighlightPressable';
import { Icon } from './Icon';

const TONES = {
  danger: { icon: 'warning-outline', color: 'danger' },
  success: { icon: 'checkmark-circle-outline', color: 'success' },
  info: { icon: 'information-circle-outline', color: 'text' },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline message with the action that resolves it. */
export function Banner({ tone, message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, styles[tone]]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <HighlightPressable
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="label" color={color}>
            {action.label}
          </AppText>
        </HighlightPressable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
  },
  message: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  danger: { backgroundColor: colors.dangerSurface },
  success: { backgroundColor: colors.successSurface },
  info: { backgroundColor: colors.mutedSurface },
}));
