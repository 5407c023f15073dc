import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import {
  useEditor,
  useEditorState,
  usePageStatus,
} from '../../context/EditorContext';
import { useToast } from '../../context/ToastContext';
import { formatCount, formatNumber } from '../../core/formatCount';
import { getActiveDocument } from '../../editor/editorStore';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { SPACING } from '../../theme/layout';
import { useColumnOffset } from './useColumnOffset';

export const FIND_SHEET_SIZE = { height: 184, textHeight: 64 };

/** Keeps the keyboard from changing what is typed, such as " into a curly quote. */
const LITERAL_INPUT_PROPS = {
  isLabelHidden: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  submitBehavior: 'submit',
} as const;

export function FindSheet(props: SheetVisibilityProps): ReactElement {
  const { hasEditorColumn } = useWindowLayout();
  const columnOffset = useColumnOffset();
  return (
    <Sheet
      {...props}
      leftOffset={hasEditorColumn ? columnOffset : undefined}
      {...FIND_SHEET_SIZE}
      isModal={false}
    >
      <FindForm />
    </Sheet>
  );
}

function FindForm(): ReactElement {
  const { bridge } = useEditor();
  const { showToast } = useToast();
  const { isNarrow } = useWindowLayout();
  const [text, setText] = useState('');
  const [replacement, setReplacement] = useState('');
  const [isCaseSensitive, setIsCaseSensitive] = useState(false);
  const matchCount = usePageStatus(status => status?.matchCount ?? 0);
  const matchIndex = usePageStatus(status => status?.matchIndex ?? 0);
  const isReadOnly = useEditorState(
    state => getActiveDocument(state)?.isInTrash,
  );

  useEffect(() => {
    bridge.setSearchQuery({ text, isCaseSensitive });
  }, [bridge, text, isCaseSensitive]);
  useEffect(
    () => () => bridge.setSearchQuery({ text: '', isCaseSensitive: false }),
    [bridge],
  );

  function replaceAllMatches(): void {
    bridge.replaceMatches(replacement, 'all');
    showToast(`Replaced ${formatCount(matchCount, 'occurrence')}`);
  }

  const matchLabel = (
    <AppText
      aria-live="polite"
      variant="secondary"
      color="mutedText"
      style={styles.matchLabel}
    >
      {matchCount > 0
        ? `${formatNumber(matchIndex + 1)} of ${formatNumber(matchCount)}`
        : 'No matches'}
    </AppText>
  );

  return (
    <SheetContent
      title="Find/Replace"
      action={
        <Chip
          role="checkbox"
          label={isNarrow ? 'Aa' : 'Match case'}
          accessibleName="Match case"
          isSelected={isCaseSensitive}
          onPress={() => setIsCaseSensitive(!isCaseSensitive)}
        />
      }
    >
      <View style={styles.row}>
        <TextField
          {...LITERAL_INPUT_PROPS}
          autoFocus
          label="Find"
          value={text}
          onChangeText={setText}
          returnKeyType="search"
          onSubmitEditing={() => bridge.moveToMatch(1)}
          trailing={text !== '' && matchLabel}
          containerStyle={styles.field}
        />
        <View style={styles.arrows}>
          <IconButton
            label="Previous match"
            icon="chevron-up"
            color="text"
            isDisabled={matchCount === 0}
            onPress={() => bridge.moveToMatch(-1)}
          />
          <IconButton
            label="Next match"
            icon="chevron-down"
            color="text"
            isDisabled={matchCount === 0}
            onPress={() => bridge.moveToMatch(1)}
          />
        </View>
      </View>
      {!isReadOnly && (
        <View style={styles.row}>
          <TextField
            {...LITERAL_INPUT_PROPS}
            label="Replace with"
            placeholder={isNarrow ? 'Replace' : 'Replace with'}
            value={replacement}
            onChangeText={setReplacement}
            onSubmitEditing={() =>
              bridge.replaceMatches(replacement, 'current')
            }
            containerStyle={styles.field}
          />
          <Chip
            label="Replace"
            isDisabled={matchCount === 0}
            onPress={() => bridge.replaceMatches(replacement, 'current')}
          />
          <Chip
            label={isNarrow ? 'All' : 'Replace all'}
            accessibleName="Replace all"
            isDisabled={matchCount === 0}
            onPress={replaceAllMatches}
          />
        </View>
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
  arrows: { flexDirection: 'row' },
  matchLabel: { paddingRight: SPACING.md, fontVariant: ['tabular-nums'] },
});
