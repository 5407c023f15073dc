import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RoundButton, RoundMenuButton } from '../../components/RoundButton';
import { HeaderRow } from '../../components/ScreenHeader';
import { useEditor } from '../../context/EditorContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { HEADER_BUTTON_SIZE } from '../../theme/layout';
import { CategoryButton } from './CategoryButton';
import { usePromptMenu } from './usePromptMenu';

interface EditorHeaderProps {
  promptId: string;
  isInTrash: boolean;
}

export function EditorHeader({
  promptId,
  isInTrash,
}: EditorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isNarrow, hasEditorColumn } = useWindowLayout();
  const { menuItems, openImprove } = usePromptMenu(promptId, isInTrash);
  const { bridge } = useEditor();
  const returnToLibrary = useAsyncAction(async () => {
    // Leaving destroys the page, along with any message that has not arrived.
    await bridge.flushPage();
    navigation.dispatch(StackActions.popTo('Library'));
  });
  const improveProps = {
    label: 'Improve',
    icon: 'sparkles-outline',
    variant: 'primary',
    onPress: openImprove,
  } as const;

  return (
    <HeaderRow>
      {!hasEditorColumn && (
        <RoundButton
          label="Back"
          icon="chevron-back"
          onPress={returnToLibrary.run}
        />
      )}
      <View style={styles.category}>
        <CategoryButton promptId={promptId} isReadOnly={isInTrash} />
      </View>
      {!isInTrash &&
        (isNarrow ? (
          <RoundButton {...improveProps} />
        ) : (
          <Button {...improveProps} size="small" style={styles.improve} />
        ))}
      <RoundMenuButton label="Prompt menu" items={menuItems} />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  category: { flex: 1 },
  improve: { minHeight: HEADER_BUTTON_SIZE, gap: 6, paddingHorizontal: 13 },
});
