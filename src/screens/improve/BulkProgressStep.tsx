import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { RoundButton } from '../../components/RoundButton';
import { SheetContent } from '../../components/SheetContent';
import { TapGuard } from '../../components/TapGuard';
import { formatCount } from '../../core/formatCount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import type { BulkRun } from '../../improve/BulkRun';
import {
  formatBulkProgress,
  isInProgress,
  needsRequest,
} from '../../improve/bulkStatus';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { BulkItemRow } from './BulkItemRow';

interface BulkProgressStepProps {
  run: BulkRun;
  onRetry(): void;
  onClose(): void;
}

/** Lists each prompt with its state. */
export function BulkProgressStep({
  run,
  onRetry,
  onClose,
}: BulkProgressStepProps): ReactElement {
  const { items, activeSession } = useStore(run.store);
  const performUndoableAction = useUndoableAction();
  const acceptAll = useAsyncAction(() =>
    performUndoableAction({
      name: 'improvements',
      perform: () => run.acceptReadyItems(),
      getMessage: count => `Accepted ${formatCount(count, 'suggestion')}`,
    }),
  );
  const remainingCount = items.filter(isInProgress).length;
  const isRunning = remainingCount > 0;
  const canAccept = items.some(item => item.kind === 'ready');
  const hasFailure = items.some(item => item.kind === 'failed');
  const canRetry = !isRunning && items.some(needsRequest);

  return (
    <SheetContent
      title={`Improve ${formatCount(items.length, 'prompt')}`}
      subtitle={formatBulkProgress(items)}
      action={
        canRetry && (
          <RoundButton
            label="Change provider or preset"
            icon="options-outline"
            variant="muted"
            size={MIN_TOUCH_SIZE}
            onPress={() => run.showStep('choose')}
          />
        )
      }
      footer={
        <TapGuard key={`${isRunning}:${activeSession === null}`}>
          {isRunning && (
            <Button
              label="Stop"
              icon="stop-circle-outline"
              variant="muted"
              onPress={() => run.stopRequests()}
            />
          )}
          {canRetry && (
            <Button
              label={hasFailure ? 'Retry failed' : 'Resume'}
              icon="refresh"
              variant="muted"
              onPress={onRetry}
            />
          )}
          {isRunning || canAccept ? (
            <Button
              label="Accept all without warnings"
              isDisabled={!canAccept}
              isBusy={acceptAll.isPending}
              onPress={acceptAll.run}
            />
          ) : (
            <Button label="Done" onPress={onClose} />
          )}
        </TapGuard>
      }
    >
      {isRunning && (
        <View style={styles.progress}>
          <ProgressBar
            label="Progress"
            fraction={1 - remainingCount / items.length}
          />
        </View>
      )}
      <FlashList
        data={items}
        keyExtractor={item => item.session.promptId}
        renderItem={({ item }) => (
          <BulkItemRow
            item={item}
            onPress={() => run.openSession(item.session)}
          />
        )}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
});
