import { useWindowDimensions } from 'react-native';
import {
  NARROW_BREAKPOINT,
  THREE_COLUMN_BREAKPOINT,
  TWO_COLUMN_BREAKPOINT,
} from '../theme/layout';
import { LARGE_FONT_SCALE } from '../theme/typography';

interface WindowLayout {
  /** Also true on a wider screen when large system text leaves as little room. */
  isNarrow: boolean;
  hasLargeText: boolean;
  hasEditorColumn: boolean;
  hasDrawerColumn: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / Math.max(fontScale, 1) < NARROW_BREAKPOINT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    hasEditorColumn: width >= TWO_COLUMN_BREAKPOINT,
    hasDrawerColumn: width >= THREE_COLUMN_BREAKPOINT,
  };
}
