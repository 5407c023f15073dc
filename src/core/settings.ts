// The user's settings: each one's valid range and default.
import { z } from 'zod';

export const FONT_FAMILIES = ['mono', 'sans', 'serif'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ACCENTS = [
  'indigo',
  'blue',
  'teal',
  'green',
  'orange',
  'pink',
] as const;
export const DENSITIES = ['comfortable', 'compact'] as const;

export const FONT_SIZE_RANGE = { min: 10, max: 28 };
export const LINE_SPACING_RANGE = { min: 1, max: 2 };
export const AUTO_SAVE_SECONDS_RANGE = { min: 1, max: 60 };
/** 0 turns automatic backups off. */
export const BACKUP_HOURS_RANGE = { min: 0, max: 168 };

function createRangeSchema(range: { min: number; max: number }): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** `catch` supplies the default for a missing or corrupt value, one setting at a time. */
export const SETTING_SCHEMAS = {
  fontFamily: z.enum(FONT_FAMILIES).catch('mono'),
  fontSize: createRangeSchema(FONT_SIZE_RANGE).int().catch(15),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE).catch(1.5),
  autoSaveSeconds: createRangeSchema(AUTO_SAVE_SECONDS_RANGE).int().catch(3),
  appearance: z.enum(APPEARANCES).catch('system'),
  accent: z.enum(ACCENTS).catch('indigo'),
  density: z.enum(DENSITIES).catch('comfortable'),
  confirmDestructive: z.boolean().catch(true),
  backupHours: createRangeSchema(BACKUP_HOURS_RANGE).int().catch(24),
};

export type Settings = {
  [Name in keyof typeof SETTING_SCHEMAS]: z.infer<
    (typeof SETTING_SCHEMAS)[Name]
  >;
};
