import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useDocumentValue, useEditor } from '../../context/EditorContext';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { isUntouchedNewPrompt } from '../../editor/editorDocument';
import { useCopyPrompt } from '../../hooks/useCopyPrompt';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';

interface TitleRowProps {
  promptId: string;
  isReadOnly: boolean;
  isHiddenUnlessFocused: boolean;
}

export function TitleRow({
  promptId,
  isReadOnly,
  isHiddenUnlessFocused,
}: TitleRowProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { session, bridge } = useEditor();
  const { showError } = useToast();
  const copyPrompt = useCopyPrompt();
  const title = useDocumentValue(promptId, document => document.text.title);
  const isNew = useDocumentValue(promptId, isUntouchedNewPrompt);
  const [isFocused, setIsFocused] = useState(false);

  function editTitle(text: string): void {
    try {
      session.editTitle(promptId, text);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <View
      style={[styles.row, isHiddenUnlessFocused && !isFocused && styles.hidden]}
    >
      <TextInput
        aria-label="Title"
        placeholder="Title"
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={scheme}
        autoFocus={isNew}
        readOnly={isReadOnly}
        value={title ?? ''}
        onChangeText={editTitle}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bridge.setFocus(true)}
        style={styles.input}
      />
      <IconButton
        label="Copy"
        icon="copy-outline"
        isDisabled={isNew}
        onPress={() => copyPrompt(promptId)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: 18,
    paddingTop: SPACING.xs,
  },
  hidden: { display: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TEXT_VARIANTS.title.fontSize,
    fontWeight: TEXT_VARIANTS.title.fontWeight,
    color: colors.text,
  },
}));
