import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { ValueRow } from '../../components/ValueRow';
import { formatRelativeTime } from '../../core/formatTime';
import { BACKUP_HOURS_RANGE, SETTING_SCHEMAS } from '../../core/settings';
import { useSetting } from '../../hooks/usePreference';
import type { Backup } from '../../transfer/backup/backupFiles';
import { StepperRow } from './StepperRow';

interface BackupScheduleSectionProps {
  /** Newest first; undefined while loading. */
  backups: readonly Backup[] | undefined;
}

const DEFAULT_BACKUP_HOURS = SETTING_SCHEMAS.backupHours.parse(undefined);
const ENABLED_HOURS_RANGE = { ...BACKUP_HOURS_RANGE, min: 1 };

export function BackupScheduleSection({
  backups,
}: BackupScheduleSectionProps): ReactElement {
  const [backupHours, setBackupHours] = useSetting('backupHours');
  const isEnabled = backupHours > 0;

  return (
    <Section
      title="Schedule"
      footnote={
        isEnabled
          ? 'A backup is made when you open Cuefolio, if one is due and your library has changed.'
          : undefined
      }
    >
      <ToggleRow
        label="Automatic backups"
        value={isEnabled}
        onChange={value => setBackupHours(value ? DEFAULT_BACKUP_HOURS : 0)}
      />
      {isEnabled && (
        <StepperRow
          label="Interval"
          value={backupHours}
          valueText={`${backupHours} hr`}
          range={ENABLED_HOURS_RANGE}
          onChange={setBackupHours}
        />
      )}
      <ValueRow
        label="Last backup"
        value={
          backups &&
          (backups[0] ? formatRelativeTime(backups[0].createdAt) : 'Never')
        }
      />
    </Section>
  );
}
