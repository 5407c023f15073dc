import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { RoundMenuButton } from '../../components/RoundButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TextField } from '../../components/TextField';
import { useDialogs } from '../../context/DialogContext';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { useToast } from '../../context/ToastContext';
import { formatNumber } from '../../core/formatCount';
import { MAX_PRESET_TEXT_LENGTH } from '../../core/limits';
import { getPresetNameError, getPresetTextError } from '../../core/presets';
import type { InstructionPreset } from '../../core/records';
import {
  createPreset,
  deletePreset,
  duplicatePreset,
  updatePreset,
} from '../../db/presets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoableAction } from '../../hooks/useUndoableAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface PresetFormProps {
  /** Null for a new preset. */
  preset: InstructionPreset | null;
  onDuplicated(copyId: string): void;
}

export function PresetForm({
  preset,
  onDuplicated,
}: PresetFormProps): ReactElement {
  const db = useLibraryDatabase();
  const { showToast } = useToast();
  const performUndoableAction = useUndoableAction();
  const { confirmDestructiveAction } = useDialogs();
  const isFocused = useIsFocused();
  const textInput = useRef<TextInput>(null);
  const { name: savedName = '', text: savedText = '' } = preset ?? {};
  const [name, setName] = useState(savedName);
  const [text, setText] = useState(savedText);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const nameError = getPresetNameError(name);
  const textError = getPresetTextError(text);
  const hasChanges = name !== savedName || text !== savedText;
  const goBack = useDiscardConfirmation(hasChanges, {
    title: 'Discard changes?',
    message: 'Your changes to this preset haven’t been saved.',
  });

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (nameError || textError) {
      return;
    }
    if (preset) {
      await updatePreset(db, preset.id, { name, text }, preset);
    } else {
      await createPreset(db, { name, text });
    }
    goBack();
  });

  const duplicate = useAsyncAction(async ({ id }: InstructionPreset) => {
    const copy = await duplicatePreset(db, id);
    showToast(`Created “${copy.name}”`);
    onDuplicated(copy.id);
  });

  const remove = useAsyncAction(async ({ id }: InstructionPreset) => {
    const isConfirmed = await confirmDestructiveAction({
      title: `Delete “${savedName}”?`,
      message: 'Prompts that you improved with it stay as they are.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) {
      return;
    }
    const isDeleted = await performUndoableAction({
      name: 'delete',
      perform: () => deletePreset(db, id),
      getMessage: () => `Deleted “${savedName}”`,
    });
    if (isDeleted) {
      goBack();
    }
  });

  return (
    <ScrollScreen
      overline="AI"
      title={preset ? 'Edit preset' : 'New preset'}
      action={
        preset && (
          <RoundMenuButton
            label="Preset menu"
            items={[
              {
                label: 'Duplicate',
                // The copy replaces this form, which would drop the unsaved changes.
                isDisabled: hasChanges,
                onSelect: () => duplicate.run(preset),
              },
              {
                label: 'Delete',
                isDestructive: true,
                onSelect: () => remove.run(preset),
              },
            ]}
          />
        )
      }
      footer={
        <Button
          label="Save"
          isBusy={save.isPending}
          // A second tap during the closing transition would create the preset twice.
          isDisabled={!isFocused}
          onPress={save.run}
        />
      }
    >
      <TextField
        label="Name"
        placeholder="For example: Friendlier"
        value={name}
        onChangeText={setName}
        error={hasSubmitted || name.trim() ? nameError : null}
        autoFocus={!preset}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => textInput.current?.focus()}
      />
      <TextField
        ref={textInput}
        label="Instruction"
        placeholder="For example: use a warm, informal tone, and address the reader as “you”."
        value={text}
        onChangeText={setText}
        error={hasSubmitted || text.trim() ? textError : null}
        hint={`${formatNumber(text.length)} / ${formatNumber(MAX_PRESET_TEXT_LENGTH)}`}
        multiline
        style={styles.instruction}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the counter in view; longer text scrolls inside the field.
  instruction: { height: 200 },
});
