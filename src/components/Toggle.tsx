import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

const TRACK_WIDTH = 51;
const TRACK_HEIGHT = 31;
const THUMB_INSET = 2;

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.touchArea}
    >
      <ToggleTrack value={value} />
    </Pressable>
  );
}

/** Only the track and thumb: the enclosing control has the role and handles presses. */
export function ToggleTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? TRACK_WIDTH - TRACK_HEIGHT : 0, {
          duration: 150,
        }),
      },
    ],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: TRACK_HEIGHT - 2 * THUMB_INSET,
    height: '100%',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
