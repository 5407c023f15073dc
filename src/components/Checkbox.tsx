import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../context/ThemeContext';
import { RADIUS } from '../theme/layout';
import { Icon } from './Icon';

export type CheckedState = boolean | 'mixed';

export const CHECKBOX_SIZE = 24;

interface CheckboxProps {
  checked: CheckedState;
  isRound?: boolean;
}

/** Only the box: the enclosing row has the role and handles presses. */
export function Checkbox({
  checked,
  isRound = false,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        checked !== false && styles.checked,
      ]}
    >
      {checked !== false && (
        <Icon
          name={checked === 'mixed' ? 'remove' : 'checkmark'}
          size={18}
          color="surface"
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  round: { borderRadius: RADIUS.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
