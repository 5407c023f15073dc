import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useDialogs } from '../../../context/DialogContext';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { createTag } from '../../../db/tags';
import { SPACING } from '../../../theme/layout';
import { useNewCategoryDialog } from '../../organize/useNewCategoryDialog';

export function CategoriesHeading(): ReactElement {
  const openNewCategoryDialog = useNewCategoryDialog();
  return (
    <Heading
      title="Categories"
      addLabel="New category"
      onAdd={() => openNewCategoryDialog({ parent: null })}
    />
  );
}

export function TagsHeading(): ReactElement {
  const db = useLibraryDatabase();
  const { requestName } = useDialogs();
  return (
    <Heading
      title="Tags"
      addLabel="New tag"
      onAdd={() =>
        requestName({
          title: 'New tag',
          submitLabel: 'Create',
          onSubmit: name => createTag(db, name),
        })
      }
    />
  );
}

function Heading({
  title,
  addLabel,
  onAdd,
}: {
  title: string;
  addLabel: string;
  onAdd(): void;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="listHeading"
        color="mutedText"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        label={addLabel}
        icon="add"
        color="text"
        iconSize={22}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: 24,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
});
