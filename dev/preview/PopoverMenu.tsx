// The preview's equivalent of the platform's pop-up menu.
import { Portal } from '@gorhom/portal';
import { useId, useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { AppText } from '../../src/components/AppText';
import { HighlightPressable } from '../../src/components/HighlightPressable';
import { createStylesHook } from '../../src/context/ThemeContext';
import type { MenuProps } from '../../src/device/views';
import { useBackButton } from '../../src/hooks/useBackButton';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../src/theme/layout';

const MENU_WIDTH = 220;
const MENU_PADDING = 6;

export function PopoverMenu({
  label,
  items,
  children,
}: MenuProps): ReactElement {
  const styles = useStyles();
  const menuId = useId();
  const buttonRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  useBackButton(anchor !== null, () => setAnchor(null));

  return (
    <>
      <Pressable
        ref={buttonRef}
        role="button"
        aria-label={label}
        style={({ pressed }) => pressed && styles.dimmed}
        onPress={() =>
          buttonRef.current?.measureInWindow((x, y, width, height) =>
            setAnchor({ x, y, width, height }),
          )
        }
      >
        {children}
      </Pressable>
      {anchor && (
        <Portal>
          <MenuCard
            key={menuId}
            label={label}
            items={items}
            anchor={anchor}
            onClose={() => setAnchor(null)}
          />
        </Portal>
      )}
    </>
  );
}

interface MenuCardProps extends Omit<MenuProps, 'children'> {
  anchor: LayoutRectangle;
  onClose(): void;
}

function MenuCard({
  label,
  items,
  anchor,
  onClose,
}: MenuCardProps): ReactElement {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(
    items.length * MIN_TOUCH_SIZE + 2 * MENU_PADDING + 2,
    windowHeight - 2 * SPACING.sm,
  );
  const topIfBelow = anchor.y + anchor.height + SPACING.xs;
  const top =
    topIfBelow + height < windowHeight
      ? topIfBelow
      : Math.max(SPACING.sm, anchor.y - height - SPACING.xs);
  const left = Math.max(SPACING.sm, anchor.x + anchor.width - MENU_WIDTH);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        role="menu"
        aria-label={label}
        style={[styles.card, { top, left, height }]}
      >
        {items.map(item => (
          <HighlightPressable
            key={item.label}
            role="menuitem"
            disabled={item.isDisabled}
            style={[styles.item, item.isDisabled && styles.dimmed]}
            onPress={() => {
              onClose();
              item.onSelect();
            }}
          >
            <AppText
              color={item.isDestructive ? 'danger' : 'text'}
              numberOfLines={1}
            >
              {item.label}
            </AppText>
          </HighlightPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ floatingSurface }) => ({
  card: {
    ...floatingSurface,
    position: 'absolute',
    width: MENU_WIDTH,
    padding: MENU_PADDING,
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOWS.overlay,
  },
  item: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  dimmed: { opacity: 0.45 },
}));
