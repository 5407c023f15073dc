// Text styles and the bundled fonts.
import type { TextStyle } from 'react-native';
import type { Settings } from '../core/settings';

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const BUNDLED_FONTS: Record<Settings['fontFamily'], string> = {
  mono: 'IBMPlexMono-Regular',
  sans: 'IBMPlexSans-Regular',
  serif: 'IBMPlexSerif-Regular',
};

/** From this system font scale, names wrap instead of being truncated after a few letters. */
export const LARGE_FONT_SCALE = 1.5;
/** A header's text shares its row with buttons, so it grows less, as in the system's navigation bars. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  wordmark: { fontFamily: 'IBMPlexSerif-Bold', fontSize: 28, lineHeight: 36 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  listHeading: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: BUNDLED_FONTS.mono, fontSize: 14, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
