import { useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../context/ThemeContext';
import type { VariableValues } from '../../core/template';
import { buildPreviewBlocks } from '../../editor/templatePreview';
import { RADIUS, SPACING } from '../../theme/layout';
import { PagedItems } from './PagedItems';

const BLOCKS_PER_PAGE = 12;

interface TemplatePreviewProps {
  body: string;
  values: VariableValues;
}

export function TemplatePreview({
  body,
  values,
}: TemplatePreviewProps): ReactElement {
  const styles = useStyles();
  const blocks = useMemo(
    () => buildPreviewBlocks(body, values),
    [body, values],
  );
  return (
    <View style={styles.preview}>
      <AppText role="heading" variant="label">
        Preview
      </AppText>
      <View role="region" aria-label="Preview" style={styles.card}>
        <PagedItems
          items={blocks}
          pageSize={BLOCKS_PER_PAGE}
          moreLabel="Show more"
          renderItem={(spans, blockIndex) => (
            <AppText key={blockIndex} style={styles.block}>
              {spans.map(({ kind, text }, spanIndex) => (
                <Text key={spanIndex} style={styles[kind]}>
                  {text}
                </Text>
              ))}
            </AppText>
          )}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { gap: SPACING.sm },
  card: {
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.mutedSurface,
  },
  block: { lineHeight: 24 },
  literal: {},
  value: { color: colors.accent, fontWeight: '500' },
  placeholder: { color: colors.accent, backgroundColor: colors.accentTint },
}));
