import { MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { MenuProps } from '../views';

export function PlatformMenu({
  label,
  items,
  children,
}: MenuProps): ReactElement {
  const buttonProps: ViewProps = {
    accessible: true,
    role: 'button',
    'aria-label': label,
    // Prevents an enclosing row from also handling the press.
    onStartShouldSetResponder: () => true,
  };

  // iOS covers MenuView's child with a native button, so only a parent receives touches and
  // screen reader focus. Android makes the child itself the button.
  return (
    <View {...Platform.select({ ios: buttonProps })}>
      <MenuView
        isAnchoredToRight
        preferredMenuElementOrder="fixed"
        actions={items.map(item => ({
          id: item.label,
          title: item.label,
          attributes: {
            destructive: item.isDestructive ?? false,
            disabled: item.isDisabled ?? false,
          },
        }))}
        onPressAction={({ nativeEvent }) =>
          items.find(item => item.label === nativeEvent.event)?.onSelect()
        }
      >
        <View {...Platform.select({ android: buttonProps })}>{children}</View>
      </MenuView>
    </View>
  );
}
