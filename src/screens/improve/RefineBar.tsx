import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { ImproveSession } from '../../improve/ImproveSession';
import { getInstructionError } from '../../improve/reviewMessages';
import { getSelectedAttempt } from '../../improve/sessionState';
import { RADIUS, SPACING } from '../../theme/layout';
import { useDraftText } from './useDraftText';

interface RefineBarProps {
  session: ImproveSession;
}

/** The Refine field, and the attempt switcher once there are several attempts. */
export function RefineBar({ session }: RefineBarProps): ReactElement {
  const state = useStore(session.store);
  const { attempts, attemptIndex } = state;
  const [instruction, setInstruction] = useDraftText(
    getSelectedAttempt(state).id,
  );
  const error = getInstructionError(instruction);
  const canSubmit = instruction.trim() !== '' && !error;

  function submitRefinement(): void {
    if (canSubmit) {
      Keyboard.dismiss();
      session.refineAttempt(instruction);
    }
  }

  return (
    <View style={[styles.bar, error !== null && styles.topAligned]}>
      <TextField
        label="Refine"
        isLabelHidden
        enterKeyHint="send"
        value={instruction}
        error={error}
        onChangeText={setInstruction}
        onSubmitEditing={submitRefinement}
        containerStyle={styles.field}
        boxStyle={styles.capsule}
        style={styles.input}
        trailing={
          <IconButton
            label="Send"
            icon="arrow-up-circle"
            iconSize={28}
            color={canSubmit ? 'accent' : 'mutedText'}
            isDisabled={!canSubmit}
            onPress={submitRefinement}
          />
        }
      />
      {attempts.length > 1 && (
        <View style={styles.switcher}>
          <IconButton
            label="Previous attempt"
            icon="chevron-back"
            color="text"
            isDisabled={attemptIndex === 0}
            onPress={() => session.selectAttempt(attemptIndex - 1)}
          />
          <AppText aria-live="polite" variant="label">
            {attemptIndex + 1} of {attempts.length}
          </AppText>
          <IconButton
            label="Next attempt"
            icon="chevron-forward"
            color="text"
            isDisabled={attemptIndex === attempts.length - 1}
            onPress={() => session.selectAttempt(attemptIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  topAligned: { alignItems: 'flex-start' },
  field: { flex: 1 },
  capsule: {
    gap: 0,
    paddingLeft: SPACING.lg,
    paddingRight: 1,
    borderRadius: RADIUS.pill,
  },
  input: { paddingRight: 0 },
  switcher: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
});
