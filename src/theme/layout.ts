// Shared measurements, in points.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const RADIUS = { card: 12, dialog: 16, sheet: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const HEADER_BUTTON_SIZE = 48;
export const FLOATING_CONTROL_SIZE = 52;

export const NARROW_BREAKPOINT = 360;
export const TWO_COLUMN_BREAKPOINT = 700;
export const THREE_COLUMN_BREAKPOINT = 1100;
export const DRAWER_WIDTH = 300;
export const MAX_CONTENT_WIDTH = 720;

export const SHADOWS = {
  floating: '0 1px 12px rgba(0, 0, 0, 0.07)',
  overlay: '0 4px 24px rgba(0, 0, 0, 0.18)',
} as const;
