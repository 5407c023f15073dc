import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useDocumentValue, useEditor } from '../../context/EditorContext';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { isUntouchedNewPrompt } from '../../editor/editorDocument';
import { useCopyPrompt } from '../../hooks/useCopyPrompt';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { TEXT_VARIANTS } from '../../theme/typography';

const INPUT_INSET = (MIN_TOUCH_SIZE - TEXT_VARIANTS.title.lineHeight) / 2;

interface TitleRowProps {
  promptId: string;
  isReadOnly: boolean;
  /** A longer title scrolls inside the field. */
  maxLineCount: number;
  isHiddenUnlessFocused: boolean;
}

export function TitleRow({
  promptId,
  isReadOnly,
  maxLineCount,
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
  const { fontScale } = useWindowDimensions();
  const maxHeight =
    maxLineCount * TEXT_VARIANTS.title.lineHeight * fontScale + 2 * INPUT_INSET;

  function editTitle(text: string): void {
    try {
      session.editTitle(promptId, text.replace(/[\r\n]+/g, ' '));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <View
      style={[styles.row, isHiddenUnlessFocused && !isFocused && styles.hidden]}
    >
      <TextInput
        multiline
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
        // react-native-web ignores submitBehavior, which overrides this prop on a phone.
        blurOnSubmit
        onSubmitEditing={() => bridge.setFocus(true)}
        style={[styles.input, { maxHeight }]}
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
    alignItems: 'flex-start',
    paddingLeft: SPACING.xl,
    paddingRight: 18,
    paddingTop: SPACING.xs,
  },
  hidden: { display: 'none' },
  input: {
    ...TEXT_VARIANTS.title,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    // Unlike padding, a border does not display the lines that are scrolled out of view.
    borderTopWidth: INPUT_INSET,
    borderBottomWidth: INPUT_INSET,
    borderColor: 'transparent',
    color: colors.text,
  },
}));
