import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ScreenToastOutlet } from '../../components/ScreenToastOutlet';
import { useDocumentValue, useEditor } from '../../context/EditorContext';
import { SPACING } from '../../theme/layout';
import { BodyEditor } from './BodyEditor';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FormatToolbar } from './FormatToolbar';
import { TabStrip } from './TabStrip';
import { TagRow } from './TagRow';
import { TitleRow } from './TitleRow';
import { TrashBanner } from './TrashBanner';
import { useEditorLayout } from './useEditorLayout';

/** The active tab's editor, as a screen or as a column. */
export function PromptEditor({ promptId }: { promptId: string }): ReactElement {
  const navigation = useNavigation();
  const { bridge, sheetStore } = useEditor();
  const isInTrash =
    useDocumentValue(promptId, document => document.isInTrash === true) ??
    false;
  const layout = useEditorLayout();

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        bridge.setFocus(false);
        sheetStore.setState(sheet => (sheet === 'find' ? null : sheet));
      }),
    [navigation, bridge, sheetStore],
  );

  return (
    <View style={styles.fill}>
      {layout.hasHeader && (
        <EditorHeader promptId={promptId} isInTrash={isInTrash} />
      )}
      {layout.hasTabsAndTags && <TabStrip activeId={promptId} />}
      {isInTrash && <TrashBanner promptId={promptId} />}
      <TitleRow
        key={promptId}
        promptId={promptId}
        isReadOnly={isInTrash}
        maxLineCount={layout.maxTitleLineCount}
        isHiddenUnlessFocused={!layout.hasHeader}
      />
      {layout.hasTabsAndTags && (
        <TagRow promptId={promptId} isReadOnly={isInTrash} />
      )}
      <BodyEditor />
      {layout.hasInlineToast && <ScreenToastOutlet style={styles.toast} />}
      {layout.hasToolbar && !isInTrash && <FormatToolbar />}
      {layout.hasFooter && <EditorFooter promptId={promptId} />}
      <Animated.View style={layout.bottomSpacerStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
