// Swipe right to favorite, left to delete. Unlike Swipeable, it mounts the action panels only during a swipe.
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../context/ThemeContext';
import { SPACING } from '../../../theme/layout';

interface SwipeActionsProps {
  isEnabled: boolean;
  isFavorite: boolean;
  onFavorite(): void;
  onDelete(): void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 80;
const MAX_DISTANCE = 130;

export function SwipeActions({
  isEnabled,
  isFavorite,
  onFavorite,
  onDelete,
  children,
}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const commitSwipe = useLatestCallback((distance: number) =>
    distance > 0 ? onFavorite() : onDelete(),
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(event =>
          offset.set(clamp(event.translationX, -MAX_DISTANCE, MAX_DISTANCE)),
        )
        .onEnd((event, isCompleted) => {
          if (isCompleted && Math.abs(event.translationX) >= COMMIT_DISTANCE) {
            scheduleOnRN(commitSwipe, event.translationX);
          }
          offset.set(
            withTiming(0, { duration: 180 }, () =>
              scheduleOnRN(setIsSwiping, false),
            ),
          );
        }),
    [isEnabled, offset, commitSwipe],
  );

  return (
    <>
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.panels]}>
          <View style={[styles.panel, styles.favoritePanel]}>
            <Icon name={isFavorite ? 'star-outline' : 'star'} color="accent" />
            <AppText variant="label" color="accent">
              {isFavorite ? 'Unfavorite' : 'Favorite'}
            </AppText>
          </View>
          <View style={[styles.panel, styles.deletePanel]}>
            <AppText variant="label" color="danger">
              Delete
            </AppText>
            <Icon name="trash-outline" color="danger" />
          </View>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>
          {children}
          {/* Covers the row's buttons, so that releasing a swipe is not also a press. */}
          {isSwiping && <View style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { backgroundColor: colors.canvas },
  panels: { flexDirection: 'row' },
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  favoritePanel: { backgroundColor: colors.accentTint },
  deletePanel: {
    justifyContent: 'flex-end',
    backgroundColor: colors.dangerSurface,
  },
}));
