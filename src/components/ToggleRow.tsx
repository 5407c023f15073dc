import type { ReactElement } from 'react';
import { HighlightPressable } from './HighlightPressable';
import { SectionRow } from './SectionRow';
import { ToggleTrack, type ToggleProps } from './Toggle';

/** A section row whose whole area is one switch. */
export function ToggleRow({
  label,
  value,
  onChange,
}: ToggleProps): ReactElement {
  return (
    <HighlightPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <SectionRow label={label} trailing={<ToggleTrack value={value} />} />
    </HighlightPressable>
  );
}
