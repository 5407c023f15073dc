// The light and dark palettes.
import type { TagColor } from '../core/records';
import type { Settings } from '../core/settings';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  canvas: '#f9fafb',
  drawer: '#ededef',
  drawerSelection: '#e1e1e4',
  /** Covers the list while the drawer is open. */
  drawerOverlay: 'rgba(249, 250, 251, 0.6)',
  surface: '#ffffff',
  mutedSurface: '#f3f4f6',
  /** The active tab, and the open prompt's row beside the editor. */
  activeSurface: '#ededef',
  /** The selected segment of a segmented control. */
  raisedSurface: '#ffffff',
  text: '#111827',
  mutedText: '#5b6371',
  border: '#e5e7eb',
  /** Outlines that must reach 3:1 contrast, such as an unchecked box. */
  controlOutline: '#858c99',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  danger: '#b91c1c',
  dangerSurface: '#fef2f2',
  success: '#0a7b0a',
  successSurface: '#ecfdf3',
  skeleton: '#e5e7eb',
  pressed: 'rgba(0, 0, 0, 0.05)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  canvas: '#101010',
  drawer: '#070708',
  drawerSelection: '#2c2c2e',
  drawerOverlay: 'rgba(24, 24, 26, 0.6)',
  surface: '#1f1f1f',
  mutedSurface: '#2c2c2e',
  activeSurface: '#262628',
  raisedSurface: '#434349',
  text: '#f3f4f6',
  mutedText: '#9ca3af',
  border: '#3f3f46',
  controlOutline: '#7c828e',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  danger: '#f87171',
  dangerSurface: '#450a0a',
  success: '#4ade80',
  successSurface: '#052e16',
  skeleton: '#2c2c2e',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const ACCENT_COLORS: Record<
  Settings['accent'],
  Record<ColorScheme, string>
> = {
  indigo: { light: '#4f46e5', dark: '#a5b4fc' },
  blue: { light: '#1d4ed8', dark: '#93c5fd' },
  teal: { light: '#0f6b64', dark: '#5eead4' },
  green: { light: '#166534', dark: '#86efac' },
  orange: { light: '#9a3412', dark: '#fdba74' },
  pink: { light: '#b01556', dark: '#f9a8d4' },
};

export const TAG_PALETTES: Record<ColorScheme, Record<TagColor, string>> = {
  light: {
    blue: '#1d4ed8',
    orange: '#9a3412',
    teal: '#0f6b64',
    purple: '#7e22ce',
    pink: '#be185d',
    amber: '#854d0e',
    green: '#3f6212',
  },
  dark: {
    blue: '#93c5fd',
    orange: '#fdba74',
    teal: '#5eead4',
    purple: '#d8b4fe',
    pink: '#f9a8d4',
    amber: '#fcd34d',
    green: '#bef264',
  },
};

export type Colors = typeof LIGHT_COLORS & {
  accent: string;
  /** Behind accent text: variables and search matches. */
  accentTint: string;
  /** The accent where the background is `primary`. */
  accentOnPrimary: string;
  selectedRow: string;
};

const TINT_ALPHA_HEX: Record<ColorScheme, string> = { light: '17', dark: '26' };
const SELECTED_ROW_ALPHA_HEX: Record<ColorScheme, string> = {
  light: '0d',
  dark: '1a',
};

/** Returns a translucent background for text in `hexColor` (#rrggbb). */
export function getTint(hexColor: string, scheme: ColorScheme): string {
  return hexColor + TINT_ALPHA_HEX[scheme];
}

export function createColors(
  scheme: ColorScheme,
  accentName: Settings['accent'],
): Colors {
  const accent = ACCENT_COLORS[accentName][scheme];
  return {
    ...(scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    accent,
    accentTint: getTint(accent, scheme),
    accentOnPrimary:
      ACCENT_COLORS[accentName][scheme === 'dark' ? 'light' : 'dark'],
    selectedRow: accent + SELECTED_ROW_ALPHA_HEX[scheme],
  };
}
