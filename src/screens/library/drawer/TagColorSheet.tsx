import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { SheetContent } from '../../../components/SheetContent';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { TAG_COLORS, type Tag, type TagColor } from '../../../core/records';
import { setTagColor } from '../../../db/tags';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SPACING } from '../../../theme/layout';

/** Open while `tag` is set. */
export function TagColorSheet({
  tag,
  onClose,
}: {
  tag: Tag | null;
  onClose(): void;
}): ReactElement {
  const db = useLibraryDatabase();
  const colorChange = useAsyncAction(async (tagId: string, color: TagColor) => {
    await setTagColor(db, tagId, color);
    onClose();
  });

  return (
    <Sheet
      isOpen={tag !== null}
      onClose={onClose}
      height={220}
      textHeight={130}
    >
      {tag && (
        <SheetContent title="Color" subtitle={tag.name}>
          <ScrollView contentContainerStyle={styles.colors}>
            {TAG_COLORS.map(color => (
              <Chip
                key={color}
                role="radio"
                label={capitalize(color)}
                tagColor={color}
                isSelected={color === tag.color}
                onPress={() => colorChange.run(tag.id, color)}
              />
            ))}
          </ScrollView>
        </SheetContent>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
