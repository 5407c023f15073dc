import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useLibraryDatabase } from '../../context/LibraryContext';
import { restorePrompts } from '../../db/trash';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING } from '../../theme/layout';

export function TrashBanner({ promptId }: { promptId: string }): ReactElement {
  const db = useLibraryDatabase();
  const restore = useAsyncAction(() => restorePrompts(db, [promptId]));
  return (
    <View style={styles.container}>
      <Banner
        tone="info"
        message="This prompt is in Trash."
        action={{ label: 'Restore', onPress: restore.run }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
