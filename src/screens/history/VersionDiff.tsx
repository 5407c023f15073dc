import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../context/ThemeContext';
import { getDisplayTitle } from '../../core/promptSummary';
import type { PromptText } from '../../core/records';
import { isSameText } from '../../core/saveRule';
import { createDiffRows } from '../../text/diffRows';
import { diffLines } from '../../text/lineDiff';
import { RADIUS, SPACING } from '../../theme/layout';
import { DiffLineRow, FoldRow } from './DiffRows';

interface VersionDiffProps {
  version: PromptText;
  current: PromptText;
}

export function VersionDiff({
  version,
  current,
}: VersionDiffProps): ReactElement {
  const styles = useStyles();
  const [expandedIndexes, setExpandedIndexes] = useState<number[]>([]);
  const lines = useMemo(
    () => diffLines(version.body, current.body),
    [version.body, current.body],
  );
  const rows = useMemo(
    () => createDiffRows(lines, expandedIndexes),
    [lines, expandedIndexes],
  );

  const titleDiff = version.title !== current.title && (
    <>
      <AppText
        variant="captionStrong"
        color="mutedText"
        style={styles.fieldName}
      >
        Title
      </AppText>
      <DiffLineRow kind="removed" text={getDisplayTitle(version.title)} />
      <DiffLineRow kind="added" text={getDisplayTitle(current.title)} />
      <AppText
        variant="captionStrong"
        color="mutedText"
        style={[styles.fieldName, styles.bodyName]}
      >
        Text
      </AppText>
    </>
  );

  return (
    <View style={styles.container}>
      <View style={styles.legend}>
        {isSameText(version, current) ? (
          <AppText variant="captionStrong" color="mutedText">
            Same as the current text
          </AppText>
        ) : (
          <>
            <AppText variant="captionStrong" color="danger">
              − Only in this version
            </AppText>
            <AppText variant="captionStrong" color="success">
              + Only in the current text
            </AppText>
          </>
        )}
      </View>
      <View style={styles.card}>
        <FlashList
          role="group"
          aria-label="Differences"
          tabIndex={0}
          data={rows}
          getItemType={row => row.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.rows}
          ListHeaderComponent={titleDiff || null}
          renderItem={({ item: row }) =>
            row.kind === 'fold' ? (
              <FoldRow
                lineCount={row.lineCount}
                onPress={() =>
                  setExpandedIndexes([...expandedIndexes, row.startIndex])
                }
              />
            ) : (
              <DiffLineRow {...row} />
            )
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  card: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  rows: { paddingVertical: SPACING.sm },
  fieldName: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  bodyName: { marginTop: SPACING.sm },
}));
