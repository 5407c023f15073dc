import type { ReactElement, ReactNode } from 'react';
import { TextField } from '../../components/TextField';
import { createStylesHook } from '../../context/ThemeContext';
import { SPACING } from '../../theme/layout';
import { useLibraryState } from './libraryState';

interface SearchFieldProps {
  height: number;
  trailing?: ReactNode;
}

export function SearchField({
  height,
  trailing,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const search = useLibraryState(state => state.search);
  const setSearch = useLibraryState(state => state.setSearch);
  return (
    <TextField
      label="Search"
      isLabelHidden
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={search}
      onChangeText={setSearch}
      trailing={trailing}
      containerStyle={styles.container}
      boxStyle={[styles.capsule, { minHeight: height }]}
      style={styles.input}
    />
  );
}

const useStyles = createStylesHook(({ floatingSurface }) => ({
  container: { flex: 1 },
  capsule: { ...floatingSurface, paddingLeft: SPACING.lg },
  input: { paddingVertical: SPACING.sm },
}));
