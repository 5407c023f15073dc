import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import type { SheetVisibilityProps } from '../../components/Sheet';
import { ImproveSession } from '../../improve/ImproveSession';
import { BaseImproveSheet } from './BaseImproveSheet';
import { SessionContent } from './SessionContent';
import { useChoiceForm } from './useChoiceForm';
import { useSessionDependencies } from './useSessionDependencies';

interface ImproveSheetProps extends SheetVisibilityProps {
  promptId: string;
}

export function ImproveSheet({
  isOpen,
  onClose,
  promptId,
}: ImproveSheetProps): ReactElement {
  const dependencies = useSessionDependencies();
  // `isOpen` is in the key, so that each opening loads a new session.
  const query = useQuery({
    queryKey: ['improveSession', promptId, isOpen],
    queryFn: () => ImproveSession.load(dependencies, promptId),
    enabled: isOpen,
  });
  useEffect(() => () => query.data?.stopRequest(), [query.data]);

  return (
    <BaseImproveSheet
      isOpen={isOpen}
      onClose={onClose}
      query={query}
      renderContent={session => (
        <SinglePromptContent session={session} onClose={onClose} />
      )}
    />
  );
}

function SinglePromptContent({
  session,
  onClose,
}: {
  session: ImproveSession;
  onClose(): void;
}): ReactElement {
  const form = useChoiceForm(session.promptId);
  return (
    <SessionContent
      title="Improve"
      session={session}
      form={form}
      onFinish={() => {
        form.setInstruction('');
        onClose();
      }}
    />
  );
}
