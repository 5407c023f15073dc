import { compact } from 'es-toolkit';
import type { PromptVersion, VersionSource } from '../../core/records';

const SOURCE_LABELS: Record<VersionSource, string> = {
  edit: 'Edit',
  ai: 'AI',
  restore: 'Restore',
  import: 'Import',
  merge: 'Merge',
};

/** "Edit · iPhone". */
export function formatVersionOrigin(
  version: Pick<PromptVersion, 'source' | 'deviceName'>,
): string {
  return compact([SOURCE_LABELS[version.source], version.deviceName]).join(
    ' · ',
  );
}
