import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colors } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[variantStyles[variant], { color: colors[color] }, style]}
    />
  );
}
