import { formatNumber } from './formatCount';
import { MAX_PRESET_NAME_LENGTH, MAX_PRESET_TEXT_LENGTH } from './limits';
import { getNameError } from './normalizeText';

export function getPresetNameError(name: string): string | null {
  return getNameError(name, MAX_PRESET_NAME_LENGTH);
}

export function getPresetTextError(text: string): string | null {
  if (text.trim() === '') {
    return 'Enter an instruction.';
  }
  return text.length > MAX_PRESET_TEXT_LENGTH
    ? `Use at most ${formatNumber(MAX_PRESET_TEXT_LENGTH)} characters.`
    : null;
}
