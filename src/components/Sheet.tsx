// Presents a bottom sheet. SheetContent lays out what is inside it.
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  memo,
  useEffect,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../hooks/useBottomInset';
import { MAX_CONTENT_WIDTH, RADIUS, SHADOWS, SPACING } from '../theme/layout';
import { useModalRegistration } from './ModalBackground';
import { SheetContext } from './SheetContext';
import { FloatingToastOutlet } from './ToastOutlet';

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** Must close the sheet: it is also called after the user has dragged it off the screen. */
  onClose(): void;
}

interface SheetProps extends SheetVisibilityProps {
  /** A number is the height in points above the bottom inset, at the default text size. */
  height?: 'medium' | 'tall' | number;
  /** The part of a numeric `height` that grows with the text size. Defaults to all of it. */
  textHeight?: number;
  /** A non-modal sheet has no backdrop: the screen behind it stays usable, and keeps the toast. */
  isModal?: boolean;
  /** The sheet spans from here to the right edge, instead of being centered. */
  leftOffset?: number;
  /**
   * Mounted anew on each opening, in a portal at the app's root. Keep a text input's state inside
   * these children: state above the portal reaches the input a render late and moves its caret.
   */
  children: ReactNode;
}

const NAMED_HEIGHTS = { medium: '72%', tall: '100%' };
const ANIMATION_CONFIG = { duration: 220 };
/** In a shorter window, such as a phone in landscape, a medium sheet is tall. */
const MIN_HEIGHT_FOR_MEDIUM_SHEET = 500;
const MIN_HEIGHT_FOR_FLOATING_TOAST = 100;

export function scaleSheetHeight(
  { height, textHeight = height }: { height: number; textHeight?: number },
  fontScale: number,
): number {
  return height + textHeight * Math.max(fontScale - 1, 0);
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose, isModal = true } = props;
  const sheetId = useId();
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  const [isMounted, setIsMounted] = useState(false);
  useBackButton(isOpen, onClose);
  useModalRegistration(isOpen && isModal, onClose);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpeningCount(openingCount + 1);
    }
  }

  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsMounted(false),
      ANIMATION_CONFIG.duration,
    );
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? (
    <Portal>
      <SheetPanel key={`${sheetId}-${openingCount}`} {...props} />
    </Portal>
  ) : null;
}

function SheetPanel({
  isOpen,
  onClose,
  height = 'medium',
  textHeight,
  isModal = true,
  leftOffset,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + SPACING.sm;
  const bottomInset = useBottomInset();
  const snapPoint =
    typeof height === 'number'
      ? Math.min(
          scaleSheetHeight({ height, textHeight }, fontScale) + bottomInset,
          windowHeight - topInset,
        )
      : NAMED_HEIGHTS[
          windowHeight < MIN_HEIGHT_FOR_MEDIUM_SHEET ? 'tall' : height
        ];
  // A sheet whose height fits its content has no row to spare for the toast.
  const isToastFloating =
    typeof snapPoint === 'number' &&
    windowHeight - topInset - snapPoint >= MIN_HEIGHT_FOR_FLOATING_TOAST;
  const hasToast = isOpen && isModal;
  const hasInlineToast = hasToast && !isToastFloating;

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
    if (isModal) {
      KeyboardController.dismiss();
    }
  }, [isOpen, isModal]);

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        snapPoints={[snapPoint]}
        topInset={topInset}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        // Only the handle drags, so ordinary scroll views and lists work inside.
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        onClose={isOpen ? onClose : undefined}
        backdropComponent={isModal ? SheetBackdrop : undefined}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={
          leftOffset === undefined
            ? { marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }
            : { marginLeft: leftOffset }
        }
      >
        <SheetContext value={{ onClose, isModal, hasInlineToast }}>
          <View
            aria-hidden={!isOpen}
            style={[styles.content, { paddingBottom: bottomInset }]}
          >
            <Freezable isFrozen={!isOpen}>{children}</Freezable>
          </View>
        </SheetContext>
      </BottomSheet>
      {hasToast && isToastFloating && (
        <FloatingToastOutlet layer="sheet" bottom={snapPoint + SPACING.sm} />
      )}
      {/* Absorbs the second tap of a double tap while the sheet closes. */}
      {!isOpen && (
        <View
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Keeps the last children during the closing animation, when their data may already be gone. */
const Freezable = memo(
  ({ children }: PropsWithChildren<{ isFrozen: boolean }>) => children,
  (_previousProps, nextProps) => nextProps.isFrozen,
);

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.overlay,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
  handle: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.5,
  },
}));
