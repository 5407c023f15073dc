import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { HighlightPressable } from '../../components/HighlightPressable';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useEditor, usePageStatus } from '../../context/EditorContext';
import { createStylesHook } from '../../context/ThemeContext';
import type { FormatName } from '../../editor/messages';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';

/** Nine buttons, the divider and the capsule's border. */
const FULL_WIDTH = 9 * MIN_TOUCH_SIZE + 3;
/** The part of the last visible button that an overflowing toolbar displays. */
const PARTIAL_BUTTON_WIDTH = 28;

/** The widest capsule that ends within an icon, which shows that the toolbar scrolls. */
function getCapsuleWidth(containerWidth: number): number {
  const availableWidth = containerWidth - 2 * SPACING.xs;
  if (availableWidth >= FULL_WIDTH) {
    return FULL_WIDTH;
  }
  return (
    availableWidth - ((availableWidth - PARTIAL_BUTTON_WIDTH) % MIN_TOUCH_SIZE)
  );
}

export function FormatToolbar(): ReactElement {
  const styles = useStyles();
  const [containerWidth, setContainerWidth] = useState(
    useWindowDimensions().width,
  );
  return (
    <View
      onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <View
        style={[styles.capsule, { width: getCapsuleWidth(containerWidth) }]}
      >
        <ScrollView
          horizontal
          role="toolbar"
          aria-label="Formatting"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.buttons}
        >
          <FormatButton format="heading" label="Heading">
            <Glyph style={styles.heading}>H</Glyph>
          </FormatButton>
          <FormatButton format="bold" label="Bold">
            <Glyph style={styles.bold}>B</Glyph>
          </FormatButton>
          <FormatButton format="italic" label="Italic">
            <Glyph style={styles.italic}>I</Glyph>
          </FormatButton>
          <FormatButton format="code" label="Code">
            <Icon name="code-slash-outline" />
          </FormatButton>
          <FormatButton format="link" label="Link">
            <Icon name="link-outline" />
          </FormatButton>
          <FormatButton format="list" label="List">
            <Icon name="list-outline" />
          </FormatButton>
          <FormatButton format="variable" label="Variable">
            <Glyph variant="rowTitle" color="accent">
              {'{{ }}'}
            </Glyph>
          </FormatButton>
          <View style={styles.divider} />
          <UndoButtons />
        </ScrollView>
      </View>
    </View>
  );
}

interface FormatButtonProps {
  format: FormatName;
  label: string;
  children: ReactNode;
}

function FormatButton({
  format,
  label,
  children,
}: FormatButtonProps): ReactElement {
  const styles = useStyles();
  const { bridge } = useEditor();
  return (
    <HighlightPressable
      aria-label={label}
      onPress={() => bridge.runCommand(format)}
      style={styles.button}
    >
      {children}
    </HighlightPressable>
  );
}

/** Text that serves as an icon, and so keeps its size. */
function Glyph(props: AppTextProps): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="title"
      allowFontScaling={false}
      selectable={false}
      {...props}
    />
  );
}

function UndoButtons(): ReactElement {
  const { bridge } = useEditor();
  const canUndo = usePageStatus(status => status?.canUndo);
  const canRedo = usePageStatus(status => status?.canRedo);
  return (
    <>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        color="text"
        isDisabled={!canUndo}
        onPress={() => bridge.runCommand('undo')}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        color="text"
        isDisabled={!canRedo}
        onPress={() => bridge.runCommand('redo')}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors, floatingSurface }) => ({
  container: { alignItems: 'center', paddingTop: SPACING.xs },
  capsule: floatingSurface,
  scroller: { flexGrow: 0, borderRadius: RADIUS.pill },
  buttons: { alignItems: 'center' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  divider: { width: 1, height: SPACING.xl, backgroundColor: colors.border },
  heading: { fontWeight: '600' },
  bold: { fontWeight: '900' },
  italic: {
    fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
    fontStyle: 'italic',
    fontWeight: '500',
    fontSize: 20,
    paddingHorizontal: SPACING.xs,
  },
}));
