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
import { Icon, type IconName } from '../../../components/Icon';
import { createStylesHook } from '../../../context/ThemeContext';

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
            <ActionLabel
              label={isFavorite ? 'Unfavorite' : 'Favorite'}
              icon={isFavorite ? 'star-outline' : 'star'}
              color="accent"
            />
          </View>
          <View style={[styles.panel, styles.deletePanel]}>
            <ActionLabel label="Delete" icon="trash-outline" color="danger" />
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

interface ActionLabelProps {
  label: string;
  icon: IconName;
  color: 'accent' | 'danger';
}

function ActionLabel({ label, icon, color }: ActionLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon name={icon} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { backgroundColor: colors.canvas },
  panels: { flexDirection: 'row' },
  panel: { flex: 1, justifyContent: 'center' },
  favoritePanel: {
    alignItems: 'flex-start',
    backgroundColor: colors.accentTint,
  },
  deletePanel: {
    alignItems: 'flex-end',
    backgroundColor: colors.dangerSurface,
  },
  // Fully uncovered at the distance where releasing performs the action.
  label: { minWidth: COMMIT_DISTANCE, alignItems: 'center', gap: 2 },
}));
