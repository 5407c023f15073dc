export type DiffKind = 'unchanged' | 'removed' | 'added';

export interface DiffSegment {
  kind: DiffKind;
  text: string;
}

const SPOKEN_PREFIXES = {
  unchanged: '',
  removed: 'Removed: ',
  added: 'Added: ',
};

/** For screen readers, which announce neither colors nor strikethrough. */
export function formatSpokenSegment({ kind, text }: DiffSegment): string {
  return SPOKEN_PREFIXES[kind] + text;
}
