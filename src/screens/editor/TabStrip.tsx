import { sumBy } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { IconButton } from '../../components/IconButton';
import {
  useDocumentValue,
  useEditor,
  useEditorState,
} from '../../context/EditorContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getDisplayTitle } from '../../core/promptSummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';

/** How much of the previous tab stays visible beside the active one. */
const PREVIOUS_TAB_VISIBLE_WIDTH = 88;

export function TabStrip({ activeId }: { activeId: string }): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const promptIds = useEditorState(state => state.tabs.promptIds);
  const [widthsById, setWidthsById] = useState<Record<string, number>>({});
  const activeOffset = sumBy(
    promptIds.slice(0, promptIds.indexOf(activeId)),
    promptId => widthsById[promptId] ?? 0,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(activeOffset - PREVIOUS_TAB_VISIBLE_WIDTH, 0),
    });
  }, [activeOffset, widthsById, windowWidth]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="navigation"
        aria-label="Open prompts"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {promptIds.map(promptId => (
          <Tab
            key={promptId}
            promptId={promptId}
            isActive={promptId === activeId}
            onWidthChange={width =>
              setWidthsById(widths => ({ ...widths, [promptId]: width }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface TabProps {
  promptId: string;
  isActive: boolean;
  onWidthChange(width: number): void;
}

function Tab({ promptId, isActive, onWidthChange }: TabProps): ReactElement {
  const styles = useStyles();
  const { session, bridge } = useEditor();
  const close = useAsyncAction(async () => {
    await bridge.flushPage();
    await session.closeTab(promptId);
  });
  const title = useDocumentValue(promptId, document => document.text.title);

  return (
    <View
      onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
      style={styles.tab}
    >
      {isActive && <View style={styles.activeBackground} />}
      {/* A tab list may contain only tabs, so each one has its own, beside its Close button. */}
      <View role="tablist">
        <HighlightPressable
          role="tab"
          aria-selected={isActive}
          onPress={() => session.activateTab(promptId)}
          style={styles.titleButton}
        >
          <AppText
            variant="label"
            color={isActive ? 'text' : 'mutedText'}
            numberOfLines={1}
          >
            {getDisplayTitle(title ?? '')}
          </AppText>
        </HighlightPressable>
      </View>
      <IconButton
        label="Close tab"
        icon="close"
        iconSize={16}
        onPress={close.run}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  tab: { flexDirection: 'row', alignItems: 'center' },
  activeBackground: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.activeSurface,
  },
  titleButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 160,
    justifyContent: 'center',
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
  },
}));
