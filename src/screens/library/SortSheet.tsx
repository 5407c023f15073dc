import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '../../components/Section';
import { SectionRow } from '../../components/SectionRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SORT_FIELDS } from '../../core/libraryQuery';
import { usePreference } from '../../hooks/usePreference';
import { SPACING } from '../../theme/layout';
import { SORT_PREFERENCE } from './libraryView';

// A field's first direction is its default.
const TIME_DIRECTIONS = [
  { value: 'desc', label: 'Newest first' },
  { value: 'asc', label: 'Oldest first' },
] as const;
const TITLE_DIRECTIONS = [
  { value: 'asc', label: 'A to Z' },
  { value: 'desc', label: 'Z to A' },
] as const;
const FIELD_OPTIONS = {
  updated: { label: 'Updated', directions: TIME_DIRECTIONS },
  title: { label: 'Title', directions: TITLE_DIRECTIONS },
  created: { label: 'Created', directions: TIME_DIRECTIONS },
};

export function SortSheet(props: SheetVisibilityProps): ReactElement {
  const [sort, setSort] = usePreference(SORT_PREFERENCE);
  return (
    <Sheet {...props} height={310} textHeight={70}>
      <SheetContent title="Sort">
        <ScrollView contentContainerStyle={styles.content}>
          <Section>
            {SORT_FIELDS.map(field => (
              <SectionRow
                key={field}
                label={FIELD_OPTIONS[field].label}
                isSelected={field === sort.field}
                onPress={() =>
                  setSort({
                    field,
                    direction: FIELD_OPTIONS[field].directions[0].value,
                  })
                }
              />
            ))}
          </Section>
          <SegmentedControl
            label="Direction"
            options={FIELD_OPTIONS[sort.field].directions}
            value={sort.direction}
            onChange={direction => setSort({ ...sort, direction })}
          />
        </ScrollView>
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
