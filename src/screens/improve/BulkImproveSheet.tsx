import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { formatCount } from '../../core/formatCount';
import { BulkRun, getBulkSizeError } from '../../improve/BulkRun';
import {
  formatBulkPlan,
  isReviewable,
  needsRequest,
} from '../../improve/bulkStatus';
import { BaseImproveSheet } from './BaseImproveSheet';
import { BulkProgressStep } from './BulkProgressStep';
import { BulkReviewStep } from './BulkReviewStep';
import { ChooseStep } from './ChooseStep';
import { SummaryCard } from './SummaryCard';
import { useChoiceForm } from './useChoiceForm';
import { useSessionDependencies } from './useSessionDependencies';

interface BulkImproveSheetProps extends SheetVisibilityProps {
  /** Read when the sheet opens. Accepting can change the selection, which must not restart the run. */
  promptIds: readonly string[];
}

const LIMIT_SHEET_HEIGHT = 320;

export function BulkImproveSheet({
  isOpen,
  onClose,
  promptIds,
}: BulkImproveSheetProps): ReactElement {
  const dependencies = useSessionDependencies();
  const sizeError = getBulkSizeError(promptIds.length);
  const query = useQuery({
    queryKey: ['bulkRun', isOpen],
    queryFn: () => BulkRun.load(dependencies, promptIds),
    enabled: isOpen && !sizeError,
  });
  useEffect(() => () => query.data?.stopRequests(), [query.data]);

  if (sizeError) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} height={LIMIT_SHEET_HEIGHT}>
        <SheetContent title="Improve">
          <EmptyState icon="sparkles-outline" message={sizeError}>
            <Button label="Change selection" onPress={onClose} />
          </EmptyState>
        </SheetContent>
      </Sheet>
    );
  }
  return (
    <BaseImproveSheet
      isOpen={isOpen}
      onClose={onClose}
      query={query}
      renderContent={run => <BulkRunContent run={run} onClose={onClose} />}
    />
  );
}

function BulkRunContent({
  run,
  onClose,
}: {
  run: BulkRun;
  onClose(): void;
}): ReactElement {
  const { step, items, activeSession } = useStore(run.store);
  const form = useChoiceForm(items.map(item => item.session.promptId).join());
  const sendRequests = (): Promise<void> => run.sendRequests(form.choice);

  if (step === 'progress') {
    return (
      <View style={styles.fill}>
        <View
          aria-hidden={activeSession !== null}
          style={[styles.fill, activeSession && styles.hidden]}
        >
          <BulkProgressStep
            run={run}
            onRetry={sendRequests}
            onClose={onClose}
          />
        </View>
        {activeSession && (
          <BulkReviewStep run={run} session={activeSession} form={form} />
        )}
      </View>
    );
  }
  return (
    <ChooseStep
      title="Improve"
      action={
        items.some(isReviewable) && (
          <Button
            label="Review"
            variant="muted"
            size="small"
            onPress={() => run.showStep('progress')}
          />
        )
      }
      form={form}
      summary={
        <SummaryCard
          title={formatCount(items.length, 'prompt')}
          counts={formatCount(items.filter(needsRequest).length, 'request')}
          detail={formatBulkPlan(items)}
        />
      }
      onSubmit={sendRequests}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
