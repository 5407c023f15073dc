import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderText } from '../../components/HeaderText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon } from '../../components/Icon';
import { useEditor } from '../../context/EditorContext';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { usePromptFields } from './usePromptFields';

interface CategoryButtonProps {
  promptId: string;
  isReadOnly: boolean;
}

/** The prompt's category beneath its parents' path. Opens the category picker. */
export function CategoryButton({
  promptId,
  isReadOnly,
}: CategoryButtonProps): ReactElement | null {
  const { sheetStore } = useEditor();
  const fields = usePromptFields(promptId);
  const tree = useCategoryTree();
  if (!fields) {
    return null;
  }
  const category = tree.nodesById.get(fields.categoryId ?? '');
  const path = category?.path ?? ['Uncategorized'];

  return (
    <HighlightPressable
      aria-label={`Category: ${path.join(' / ')}`}
      disabled={isReadOnly}
      onPress={() => sheetStore.setState('category')}
      style={styles.button}
    >
      {path.length > 1 && (
        <HeaderText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {path.slice(0, -1).join(' / ')}
        </HeaderText>
      )}
      <View style={styles.nameRow}>
        <HeaderText
          variant={category ? 'rowTitle' : 'label'}
          color={category ? 'text' : 'mutedText'}
          numberOfLines={1}
          style={styles.name}
        >
          {path.at(-1)}
        </HeaderText>
        {!isReadOnly && (
          <Icon name="chevron-down" size={14} color="mutedText" />
        )}
      </View>
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});
