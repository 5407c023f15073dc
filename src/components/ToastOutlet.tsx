// Where the toast is displayed. Of all mounted outlets, only the topmost renders it.
import { sortBy, without } from 'es-toolkit';
import { useContext, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { create } from 'zustand';
import { ToastElementContext } from '../context/ToastContext';
import { SPACING } from '../theme/layout';

const LAYER_ORDER = { app: 0, screen: 1, sheet: 2 };

interface Outlet {
  layer: keyof typeof LAYER_ORDER;
}

/** Sorted by layer, then by the time of mounting. */
const useMountedOutlets = create<{ outlets: Outlet[] }>(() => ({
  outlets: [],
}));

/** Returns null while there is no toast, or while another outlet displays it. */
function useOutletToast(layer: Outlet['layer']): ReactElement | null {
  const toast = useContext(ToastElementContext);
  const outlet = useMemo(() => ({ layer }), [layer]);

  useLayoutEffect(() => {
    useMountedOutlets.setState(({ outlets }) => ({
      outlets: sortBy([...outlets, outlet], [item => LAYER_ORDER[item.layer]]),
    }));
    return () =>
      useMountedOutlets.setState(({ outlets }) => ({
        outlets: without(outlets, outlet),
      }));
  }, [outlet]);

  return useMountedOutlets(({ outlets }) =>
    outlets.at(-1) === outlet ? toast : null,
  );
}

/** Gives the toast its own row in the layout, so that it covers nothing. */
export function InlineToastOutlet({
  layer,
  style,
}: Outlet & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const toast = useOutletToast(layer);
  return toast && <View style={style}>{toast}</View>;
}

/** Floats the toast `bottom` points above the window's bottom edge or the keyboard. */
export function FloatingToastOutlet({
  layer,
  bottom,
}: Outlet & { bottom: number }): ReactElement | null {
  const toast = useOutletToast(layer);
  return (
    toast && (
      <KeyboardStickyView style={[styles.floating, { bottom }]}>
        {toast}
      </KeyboardStickyView>
    )
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
