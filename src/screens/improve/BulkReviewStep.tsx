import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetContext } from '../../components/SheetContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { BulkRun } from '../../improve/BulkRun';
import type { ImproveSession } from '../../improve/ImproveSession';
import { SessionContent } from './SessionContent';
import type { ChoiceForm } from './useChoiceForm';

interface BulkReviewStepProps {
  run: BulkRun;
  session: ImproveSession;
  form: ChoiceForm;
}

/** Covers the list, which keeps its scroll position. Close and Back return to the list. */
export function BulkReviewStep({
  run,
  session,
  form,
}: BulkReviewStepProps): ReactElement {
  const { items } = run.store.getState();
  const position = items.findIndex(item => item.session === session) + 1;
  const returnToList = (): void => run.openSession(null);
  const openNext = (): void => run.openNextReviewable();
  useBackButton(true, returnToList);

  return (
    <SheetContext
      value={{ onClose: returnToList, isModal: true, hasInlineToast: true }}
    >
      <View style={StyleSheet.absoluteFill}>
        <SessionContent
          title={`${position} of ${items.length}`}
          session={session}
          form={form}
          onSkip={openNext}
          onFinish={openNext}
        />
      </View>
    </SheetContext>
  );
}
