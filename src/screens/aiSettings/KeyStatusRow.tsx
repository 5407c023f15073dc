import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ImproveError } from '../../ai/ImproveError';
import { Icon } from '../../components/Icon';
import { SectionRow } from '../../components/SectionRow';

interface KeyStatusRowProps {
  providerName: string;
  keySuffix: string;
  /** The model list request, whose result shows whether the vendor accepts the key. */
  models: UseQueryResult<string[], ImproveError>;
}

export function KeyStatusRow({
  providerName,
  keySuffix,
  models,
}: KeyStatusRowProps): ReactElement {
  const rowProps = {
    label: `Key ending ${keySuffix}`,
    icon: 'key-outline',
  } as const;

  if (models.isSuccess) {
    return (
      <SectionRow
        {...rowProps}
        detail={`Accepted by ${providerName}`}
        trailing={<Icon name="checkmark-circle-outline" color="success" />}
      />
    );
  }
  if (models.error?.code === 'keyRejected') {
    return (
      <SectionRow
        {...rowProps}
        detail={`Rejected by ${providerName}`}
        trailing={<Icon name="warning-outline" color="danger" />}
      />
    );
  }
  return (
    <SectionRow
      {...rowProps}
      detail={
        models.isError ? `Not checked · ${models.error.message}` : 'Checking…'
      }
    />
  );
}
