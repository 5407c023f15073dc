import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { TagBadge } from '../../components/TagBadge';
import { useEditor } from '../../context/EditorContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useTags } from '../../hooks/useTags';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { usePromptFields } from './usePromptFields';

interface TagRowProps {
  promptId: string;
  isReadOnly: boolean;
}

export function TagRow({ promptId, isReadOnly }: TagRowProps): ReactElement {
  const styles = useStyles();
  const { sheetStore } = useEditor();
  const tagIds = usePromptFields(promptId)?.tagIds;
  const tags = useTags()?.filter(tag => tagIds?.includes(tag.id)) ?? [];
  const openTagSheet = (): void => sheetStore.setState('tags');

  return (
    <View style={styles.row}>
      {tags.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
        >
          <Pressable
            role="button"
            aria-label={`Tags: ${tags.map(tag => tag.name).join(', ')}`}
            disabled={isReadOnly}
            onPress={openTagSheet}
            style={({ pressed }) => [styles.tags, pressed && styles.pressed]}
          >
            {tags.map(tag => (
              <TagBadge key={tag.id} tag={tag} />
            ))}
          </Pressable>
        </ScrollView>
      )}
      {!isReadOnly && (
        <SpringPressable
          aria-label="Add tag"
          onPress={openTagSheet}
          style={styles.addButton}
        >
          <View style={styles.addChip}>
            <Icon name="add" size={16} color="mutedText" />
            {tags.length === 0 && (
              <AppText
                variant="caption"
                color="mutedText"
                style={styles.addLabel}
              >
                Add tag
              </AppText>
            )}
          </View>
        </SpringPressable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    marginTop: -SPACING.sm,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  tags: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  pressed: { opacity: 0.6 },
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  addChip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  addLabel: { paddingHorizontal: 3, fontWeight: '500' },
}));
