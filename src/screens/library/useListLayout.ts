import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DRAWER_WIDTH, NARROW_BREAKPOINT } from '../../theme/layout';

interface ListLayout {
  width: number;
  /** The width that would hold as much text at the default text size. */
  effectiveWidth: number;
  isNarrow: boolean;
  hasLargeText: boolean;
}

const COLUMN_FRACTION = 0.46;
const MAX_COLUMN_WIDTH = 390;

/** The list's own measurements: beside the editor, it can be narrow in a wide window. */
export function useListLayout(): ListLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { hasEditorColumn, hasDrawerColumn, hasLargeText } = useWindowLayout();
  const contentWidth =
    windowWidth - left - right - (hasDrawerColumn ? DRAWER_WIDTH : 0);
  const width = hasEditorColumn
    ? Math.min(Math.round(contentWidth * COLUMN_FRACTION), MAX_COLUMN_WIDTH)
    : contentWidth;
  const effectiveWidth = width / Math.max(fontScale, 1);
  return {
    width,
    effectiveWidth,
    isNarrow: effectiveWidth < NARROW_BREAKPOINT,
    hasLargeText,
  };
}
