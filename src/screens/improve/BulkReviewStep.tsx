import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SheetContext } from '../../components/SheetContext';
import { createStylesHook } from '../../context/ThemeContext';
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
  const styles = useStyles();
  const { items } = run.store.getState();
  const position = items.findIndex(item => item.session === session) + 1;
  const returnToList = (): void => run.openSession(null);
  const openNext = (): void => run.openNextReviewable();
  useBackButton(true, returnToList);

  return (
    <SheetContext value={{ onClose: returnToList, isModal: true }}>
      <View style={styles.cover}>
        <SessionContent
          title={`${position} of ${items.length}`}
          session={session}
          form={form}
          reviewAction={
            <Button
              label="Skip"
              variant="muted"
              size="small"
              onPress={openNext}
            />
          }
          onFinish={openNext}
        />
      </View>
    </SheetContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
}));
