// Keeps the body visible above the keyboard and the Find sheet, hiding other rows to make room.
import { useWindowDimensions } from 'react-native';
import {
  useKeyboardState,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { scaleSheetHeight } from '../../components/Sheet';
import { useEditor } from '../../context/EditorContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/layout';
import { FIND_SHEET_SIZE } from './FindSheet';

const MAX_TITLE_LINE_COUNT = 3;
const MIN_HEIGHT_FOR_TABS_AND_TAGS = 440;
const MIN_HEIGHT_FOR_WRAPPED_TITLE = 380;
const MIN_HEIGHT_FOR_HEADER = 280;

interface EditorLayout {
  hasHeader: boolean;
  hasTabsAndTags: boolean;
  hasToolbar: boolean;
  hasFooter: boolean;
  hasInlineToast: boolean;
  maxTitleLineCount: number;
  bottomSpacerStyle: ReturnType<typeof useAnimatedStyle<{ height: number }>>;
}

export function useEditorLayout(): EditorLayout {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { hasEditorColumn, hasDrawerColumn } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const sheetInset = useBottomInset();
  const isFindOpen = useStore(
    useEditor().sheetStore,
    sheet => sheet === 'find',
  );
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const keyboardOffset = useReanimatedKeyboardAnimation().height;

  const textScale = Math.max(fontScale, 1);
  const sheetHeight = isFindOpen
    ? scaleSheetHeight(FIND_SHEET_SIZE, fontScale) + sheetInset
    : 0;
  const coveredHeight = keyboardHeight + sheetHeight;
  const availableHeight =
    (windowHeight - insets.top - coveredHeight) / textScale;
  const restingInset = Math.max(insets.bottom, SPACING.xs);
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    // The keyboard's offset is negative.
    height: Math.max(sheetHeight - keyboardOffset.get(), restingInset),
  }));

  const hasHeader =
    coveredHeight === 0 || availableHeight >= MIN_HEIGHT_FOR_HEADER;
  return {
    hasHeader,
    hasTabsAndTags:
      coveredHeight === 0 || availableHeight >= MIN_HEIGHT_FOR_TABS_AND_TAGS,
    hasToolbar: !isFindOpen,
    hasFooter: hasHeader || !isFindOpen,
    // With two columns, the open drawer pushes the editor off the screen, so the toast floats.
    hasInlineToast: !hasEditorColumn || hasDrawerColumn || coveredHeight > 0,
    maxTitleLineCount:
      availableHeight >= MIN_HEIGHT_FOR_WRAPPED_TITLE
        ? MAX_TITLE_LINE_COUNT
        : 1,
    bottomSpacerStyle,
  };
}
