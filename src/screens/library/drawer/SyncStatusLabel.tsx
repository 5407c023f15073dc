import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightPressable } from '../../../components/HighlightPressable';
import { Icon } from '../../../components/Icon';
import { useSyncIndicator } from '../../../hooks/useSyncIndicator';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/layout';

/** The sync state. Pressing it opens Settings → Sync. */
export function SyncStatusLabel(): ReactElement {
  const navigation = useNavigation();
  const { icon, text, needsAttention } = useSyncIndicator();
  const color = needsAttention ? 'danger' : 'mutedText';

  return (
    <HighlightPressable
      aria-label={text}
      accessibilityHint="Opens the sync settings"
      onPress={() => navigation.navigate('SyncSettings')}
      style={styles.row}
    >
      <Icon name={icon} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
