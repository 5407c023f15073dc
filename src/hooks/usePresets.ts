import type { UseQueryResult } from '@tanstack/react-query';
import type { InstructionPreset } from '../core/records';
import { listPresets } from '../db/presets';
import { useLibraryQuery } from './useLibraryQuery';

export function usePresets(): UseQueryResult<InstructionPreset[]> {
  return useLibraryQuery(['presets'], ['presets'], listPresets);
}
