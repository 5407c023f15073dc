import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/formatCount';
import { usePreference } from '../../hooks/usePreference';
import { useTags } from '../../hooks/useTags';
import { SPACING } from '../../theme/layout';
import { TagChecklist } from '../organize/TagChecklist';
import { TAG_FILTER_PREFERENCE, useCurrentTagFilter } from './libraryView';

const MODE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'any', label: 'Any' },
  { value: 'none', label: 'No tags' },
] as const;

export function TagFilterSheet(props: SheetVisibilityProps): ReactElement {
  return (
    <Sheet {...props}>
      <TagFilterForm />
    </Sheet>
  );
}

function TagFilterForm(): ReactElement {
  const tags = useTags() ?? [];
  const { mode, tagIds } = useCurrentTagFilter();
  const [, setTagFilter] = usePreference(TAG_FILTER_PREFERENCE);
  const [nameFilter, setNameFilter] = useState('');

  return (
    <SheetContent title="Filter by tag">
      <View style={styles.controls}>
        <SegmentedControl
          label="Match"
          options={MODE_OPTIONS}
          value={mode}
          onChange={newMode =>
            setTagFilter({
              mode: newMode,
              tagIds: newMode === 'none' ? [] : tagIds,
            })
          }
        />
        <TextField
          label="Find tag"
          isLabelHidden
          icon="search-outline"
          autoCapitalize="none"
          autoCorrect={false}
          value={nameFilter}
          onChangeText={setNameFilter}
        />
      </View>
      <TagChecklist
        tags={tags}
        filter={nameFilter}
        emptyMessage="No tag has that name."
        getCheckedState={tag => tagIds.includes(tag.id)}
        getDetail={tag => formatNumber(tag.promptCount)}
        onToggle={tag =>
          setTagFilter({
            mode: mode === 'none' ? 'all' : mode,
            tagIds: xor(tagIds, [tag.id]),
          })
        }
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
