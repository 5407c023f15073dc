import type { ViewStyle } from 'react-native';
import type { TagColor } from '../core/records';
import type { Settings } from '../core/settings';
import {
  createColors,
  TAG_PALETTES,
  type Colors,
  type ColorScheme,
} from './colors';
import { RADIUS, SHADOWS } from './layout';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tagColors: Record<TagColor, string>;
  /** The floating circle or capsule: header buttons, search, toolbars. */
  floatingSurface: ViewStyle;
}

export function createTheme(
  scheme: ColorScheme,
  accent: Settings['accent'],
): Theme {
  const colors = createColors(scheme, accent);
  return {
    scheme,
    colors,
    tagColors: TAG_PALETTES[scheme],
    floatingSurface: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: RADIUS.pill,
      boxShadow: SHADOWS.floating,
    },
  };
}
