import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_BUTTON_SIZE, SPACING } from '../theme/layout';
import { HeaderText } from './HeaderText';
import { RoundButton } from './RoundButton';

export interface ScreenHeaderProps {
  title: string;
  /** A small line above the title, such as the parent screen's name. */
  overline?: string;
  action?: ReactNode;
  /** Replaces the default, which pops the screen. */
  onBack?(): void;
}

/** The row that holds a screen's round buttons and title. */
export function HeaderRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Back, a centered title and an optional action. */
export function ScreenHeader({
  title,
  overline,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  function goBack(): void {
    // After the first tap of a double tap, this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <HeaderRow>
      <RoundButton
        label="Back"
        icon="chevron-back"
        onPress={onBack ?? goBack}
      />
      <View style={styles.titles}>
        {overline ? (
          <HeaderText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            style={styles.centered}
          >
            {overline}
          </HeaderText>
        ) : null}
        <HeaderText
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.centered}
        >
          {title}
        </HeaderText>
      </View>
      <View style={styles.action}>{action}</View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 68,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  centered: { textAlign: 'center' },
  action: { minWidth: HEADER_BUTTON_SIZE },
});
