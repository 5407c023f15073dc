import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import { TextField } from '../../components/TextField';
import { TapGuard } from '../../components/TapGuard';
import { useImproveRecipient } from '../../hooks/useImproveRecipient';
import { getInstructionError } from '../../improve/reviewMessages';
import { SPACING } from '../../theme/layout';
import type { ChoiceForm } from './useChoiceForm';

interface ChooseStepProps {
  title: string;
  action?: ReactNode;
  form: ChoiceForm;
  /** The card that says what will be sent. */
  summary: ReactNode;
  /** The outcome of the previous request. */
  notice?: ReactNode;
  onSubmit(): void;
}

/** Provider, preset and instruction, for one prompt or a selection. */
export function ChooseStep({
  title,
  action,
  form,
  summary,
  notice,
  onSubmit,
}: ChooseStepProps): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const instructionRef = useRef<TextInput>(null);
  const { providerKind, instruction } = form.choice;

  if (form.isLoading) {
    return (
      <SheetContent title={title}>
        <SkeletonRows />
      </SheetContent>
    );
  }

  // The keyboard shortens the scroll view, and the field is at its end.
  function revealFocusedInstruction(): void {
    if (instructionRef.current?.isFocused()) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <SheetContent
      title={title}
      action={action}
      footer={
        <>
          {notice}
          <SubmitControls form={form} onSubmit={onSubmit} />
        </>
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedInstruction}
        contentContainerStyle={styles.content}
      >
        {summary}
        <ChipGroup label="Provider">
          {form.providers.map(({ kind, name }) => (
            <Chip
              key={kind}
              role="radio"
              label={name}
              isSelected={kind === providerKind}
              onPress={() => form.setProviderKind(kind)}
            />
          ))}
          <Chip
            label="Add provider"
            icon="add"
            onPress={() => navigation.navigate('AiSettings')}
          />
        </ChipGroup>
        <ChipGroup label="Preset">
          {[...form.presets, { id: null, name: 'None' }].map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === form.presetId}
              onPress={() => form.setPresetId(id)}
            />
          ))}
        </ChipGroup>
        <View style={styles.field}>
          <AppText aria-hidden variant="label">
            Instruction{' '}
            <AppText
              variant="secondary"
              color="mutedText"
              style={styles.optional}
            >
              (optional)
            </AppText>
          </AppText>
          <TextField
            ref={instructionRef}
            label="Instruction"
            isLabelHidden
            placeholder="For example: add a word limit"
            multiline
            value={instruction}
            error={getInstructionError(instruction)}
            onChangeText={form.setInstruction}
            style={styles.instruction}
          />
        </View>
      </ScrollView>
    </SheetContent>
  );
}

function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

function SubmitControls({
  form: { choice },
  onSubmit,
}: Pick<ChooseStepProps, 'form' | 'onSubmit'>): ReactElement {
  const recipient = useImproveRecipient(choice.providerKind);
  return (
    <TapGuard>
      <View style={styles.recipient}>
        <Icon name="information-circle-outline" size={16} color="mutedText" />
        <AppText
          variant="caption"
          color="mutedText"
          style={styles.recipientText}
        >
          {recipient.notice}
        </AppText>
      </View>
      <Button
        label={recipient.needsConsent ? 'Agree and improve' : 'Improve'}
        icon="sparkles-outline"
        isBusy={recipient.isLoading}
        isDisabled={getInstructionError(choice.instruction) !== null}
        onPress={() => {
          Keyboard.dismiss();
          recipient.recordConsent();
          onSubmit();
        }}
      />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  group: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  field: { gap: SPACING.sm },
  optional: { fontWeight: '400' },
  instruction: { height: 96 },
  recipient: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  recipientText: { flexShrink: 1 },
});
