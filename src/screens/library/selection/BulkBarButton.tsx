import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HighlightPressable } from '../../../components/HighlightPressable';
import { Icon, type IconName } from '../../../components/Icon';
import { RADIUS } from '../../../theme/layout';

interface BulkBarLabelProps {
  label: string;
  icon: IconName;
  color?: 'text' | 'danger';
  isDisabled: boolean;
}

/** Five labels share one row, so they grow less than other text, as in a tab bar. */
const MAX_LABEL_SCALE = 1.15;

export function BulkBarLabel({
  label,
  icon,
  color = 'text',
  isDisabled,
}: BulkBarLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Icon
        name={icon}
        size={22}
        color={isDisabled ? 'controlOutline' : color}
      />
      <AppText
        variant="captionStrong"
        color={isDisabled ? 'mutedText' : color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

export function BulkBarButton({
  onPress,
  ...labelProps
}: BulkBarLabelProps & { onPress(): void }): ReactElement {
  return (
    <HighlightPressable
      aria-label={labelProps.label}
      disabled={labelProps.isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <BulkBarLabel {...labelProps} />
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: RADIUS.pill },
  label: {
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
