import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { InlineToastOutlet } from './ToastOutlet';

/** For a screen with fields, which a floating toast would cover. */
export function ScreenToastOutlet({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  return useIsFocused() ? (
    <InlineToastOutlet layer="screen" style={style} />
  ) : null;
}
