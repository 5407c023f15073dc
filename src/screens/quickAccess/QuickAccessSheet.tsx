import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  getQuickAccessLists,
  type QuickAccessPrompt,
} from '../../db/quickAccess';
import { useCopyPrompt } from '../../hooks/useCopyPrompt';
import { useLibraryQuery } from '../../hooks/useLibraryQuery';
import { SPACING } from '../../theme/layout';
import { QuickAccessRow } from './QuickAccessRow';

type ListItem =
  | { type: 'header'; key: string; title: string }
  | { type: 'prompt'; key: string; prompt: QuickAccessPrompt };

function buildSectionItems(
  title: string,
  prompts: QuickAccessPrompt[],
): ListItem[] {
  if (prompts.length === 0) {
    return [];
  }
  return [
    { type: 'header', key: title, title },
    // A prompt can be in both sections.
    ...prompts.map((prompt): ListItem => ({
      type: 'prompt',
      key: `${title}-${prompt.id}`,
      prompt,
    })),
  ];
}

export function QuickAccessSheet({
  isOpen,
  onClose,
}: SheetVisibilityProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetContent title="Quick access">
        <QuickAccessList onClose={onClose} />
      </SheetContent>
    </Sheet>
  );
}

function QuickAccessList({ onClose }: { onClose(): void }): ReactElement {
  const copyPrompt = useCopyPrompt();
  const {
    data: items,
    error,
    refetch,
  } = useLibraryQuery(['prompts'], ['quickAccess'], async db => {
    const { favorites, recent } = await getQuickAccessLists(db);
    return [
      ...buildSectionItems('Favorites', favorites),
      ...buildSectionItems('Recent', recent),
    ];
  });

  // Closing keeps Recent from reordering under the finger, and uncovers the screen that "Fill in" opens.
  function copyAndClose(promptId: string): void {
    onClose();
    copyPrompt(promptId);
  }

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!items) {
    return <SkeletonRows />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon="flash-outline"
        message="Prompts you star or copy appear here"
      >
        <Button label="Browse prompts" onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <AppText
            role="heading"
            variant="listHeading"
            color="mutedText"
            style={styles.header}
          >
            {item.title}
          </AppText>
        ) : (
          <QuickAccessRow prompt={item.prompt} onCopy={copyAndClose} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
});
