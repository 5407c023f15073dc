import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import type { SheetTextInputProps } from '../device/views';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../theme/layout';
import { TEXT_VARIANTS } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SheetContext } from './SheetContext';

interface TextFieldProps extends SheetTextInputProps {
  /** The accessible name. It is displayed above the input, or as its placeholder when hidden. */
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  /** Styles the box around the input; `style` styles the input itself. */
  boxStyle?: StyleProp<ViewStyle>;
}

/** A labeled input with its error. Inside a sheet it keeps the sheet above the keyboard. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  containerStyle,
  boxStyle,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices().views;
  const isInSheet = useContext(SheetContext) !== null;
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;
  useAnnouncement(error);

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isInSheet && styles.boxInSheet,
          boxStyle,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="mutedText" />}
        <Input
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.mutedText}
          keyboardAppearance={scheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="warning-outline" size={16} color="danger" />
          <AppText variant="secondary" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint ? (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  boxInSheet: {
    backgroundColor: colors.mutedSurface,
    borderColor: colors.mutedSurface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: 14,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
}));
