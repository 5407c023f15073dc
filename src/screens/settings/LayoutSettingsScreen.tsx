import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { DEFAULT_LIBRARY_QUERY } from '../../core/libraryQuery';
import { DENSITIES } from '../../core/settings';
import { listPrompts } from '../../db/promptList';
import { useCategoryTree } from '../../hooks/useCategoryTree';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { useSetting } from '../../hooks/usePreference';
import { SPACING } from '../../theme/layout';
import { PromptSummary } from '../library/list/PromptSummary';
import { ChoiceRow } from './ChoiceRow';

const PREVIEW_ROW_COUNT = 3;

export function LayoutSettingsScreen(): ReactElement {
  const [density, setDensity] = useSetting('density');
  const [now] = useState(Date.now);
  const { nodesById } = useCategoryTree();
  const isCompact = density === 'compact';
  const { data: preview } = useLibraryQuery(
    ['prompts', 'tags'],
    ['layoutPreview'],
    db =>
      listPrompts(db, DEFAULT_LIBRARY_QUERY, { pageSize: PREVIEW_ROW_COUNT }),
  );

  return (
    <ScrollScreen overline="Settings" title="Layout">
      <Section
        title="List density"
        footnote="Compact fits more prompts on the screen by leaving out their category, tags and time."
      >
        <ChoiceRow
          label="List density"
          values={DENSITIES}
          value={density}
          onChange={setDensity}
        />
      </Section>
      {preview && preview.items.length > 0 && (
        <Section title="Preview">
          {preview.items.map(prompt => (
            <View
              key={prompt.id}
              style={[styles.row, isCompact && styles.compactRow]}
            >
              <PromptSummary
                prompt={prompt}
                categoryName={nodesById.get(prompt.categoryId ?? '')?.name}
                isCompact={isCompact}
                hasButtons={false}
                reservedWidth={4 * SPACING.lg}
                now={now}
              />
            </View>
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compactRow: { paddingVertical: SPACING.sm },
});
