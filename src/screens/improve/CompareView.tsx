import { zip } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../context/ThemeContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { splitIntoPassages } from '../../text/passages';
import { splitIntoBlocks } from '../../text/textBlocks';
import { RADIUS, SPACING } from '../../theme/layout';
import { MarkdownText } from './MarkdownText';

type Side = 'original' | 'suggestion';

interface Cell {
  side: Side;
  /** Null for the side's heading. */
  text: string | null;
}

interface CompareViewProps {
  original: string;
  suggestion: string;
  /** An incomplete suggestion is not aligned with the original, so its rows stay in place as it grows. */
  isComplete: boolean;
}

const HEADING_CELLS: Cell[] = [
  { side: 'original', text: null },
  { side: 'suggestion', text: null },
];

function createColumnRows(original: string, suggestion: string): Cell[][] {
  return zip(splitIntoBlocks(original), splitIntoBlocks(suggestion)).map(
    ([originalBlock = '', suggestionBlock = '']) => [
      { side: 'original', text: originalBlock },
      { side: 'suggestion', text: suggestionBlock },
    ],
  );
}

function createStackedRows(side: Side, body: string): Cell[][] {
  return [null, ...splitIntoBlocks(body), ''].map(text => [{ side, text }]);
}

/** Enough text to fill a column of a tall phone, at one row a line or more. */
const INITIAL_CHARACTER_COUNT = 900;
const MAX_INITIAL_ROW_COUNT = 25;

function countInitialRows(rows: Cell[][]): number {
  let characterCount = 0;
  const lastIndex = rows.slice(0, MAX_INITIAL_ROW_COUNT).findIndex(cells => {
    characterCount += Math.max(...cells.map(cell => cell.text?.length ?? 0));
    return characterCount >= INITIAL_CHARACTER_COUNT;
  });
  return lastIndex < 0 ? MAX_INITIAL_ROW_COUNT : lastIndex + 1;
}

/** The original beside the suggestion, or below it on a narrow screen. */
export function CompareView({
  original,
  suggestion,
  isComplete,
}: CompareViewProps): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const rows = useMemo(() => {
    if (isNarrow) {
      return [
        ...createStackedRows('suggestion', suggestion),
        ...createStackedRows('original', original),
      ];
    }
    return isComplete
      ? splitIntoPassages(original, suggestion).flatMap(({ before, after }) =>
          createColumnRows(before.join('\n'), after.join('\n')),
        )
      : createColumnRows(original, suggestion);
  }, [original, suggestion, isComplete, isNarrow]);

  return (
    <View style={styles.card}>
      {!isNarrow && (
        <>
          <View style={styles.originalColumn} />
          <CompareRow cells={HEADING_CELLS} />
        </>
      )}
      {/* FlatList paints its first rows in one pass; FlashList measures them first. */}
      <FlatList
        initialNumToRender={countInitialRows(rows)}
        windowSize={5}
        role="group"
        aria-label="Original and suggestion"
        tabIndex={0}
        nestedScrollEnabled
        data={rows}
        renderItem={({ item }) => <CompareRow cells={item} />}
        contentContainerStyle={isNarrow ? undefined : styles.columns}
      />
    </View>
  );
}

function CompareRow({ cells }: { cells: Cell[] }): ReactElement {
  const styles = useStyles();
  const isStacked = cells.length === 1;
  return (
    <View style={styles.row}>
      {cells.map(({ side, text }) => (
        <View
          key={side}
          style={[
            styles.cell,
            isStacked && side === 'original' && styles.stackedOriginal,
            isStacked && text === null && styles.stackedHeading,
          ]}
        >
          {text === null ? (
            <SideHeading side={side} />
          ) : (
            <View style={styles.text}>
              <MarkdownText text={text} />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

function SideHeading({ side }: { side: Side }): ReactElement {
  const styles = useStyles();
  const isSuggestion = side === 'suggestion';
  return (
    <View style={styles.heading}>
      {isSuggestion && (
        <Icon name="sparkles-outline" size={14} color="accent" />
      )}
      <AppText
        variant="captionStrong"
        color={isSuggestion ? 'accent' : 'mutedText'}
      >
        {isSuggestion ? 'Suggestion' : 'Original'}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  originalColumn: {
    position: 'absolute',
    width: '50%',
    height: '100%',
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  columns: { paddingVertical: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  stackedOriginal: { backgroundColor: colors.canvas },
  stackedHeading: { paddingBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { paddingHorizontal: SPACING.md, paddingVertical: 2 },
}));
