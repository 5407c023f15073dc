import { memo, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import type { PromptListItem } from '../../../db/promptList';
import type { RowActions } from './useRowActions';

interface RowButtonsProps {
  isTrashed: boolean;
  isFavorite: boolean;
  actions: RowActions;
  /** A stable function, so that recycling a row for another prompt does not render its buttons. */
  getPrompt(): PromptListItem;
}

export const RowButtons = memo(
  ({
    isTrashed,
    isFavorite,
    actions,
    getPrompt,
  }: RowButtonsProps): ReactElement => {
    if (isTrashed) {
      return (
        <>
          <IconButton
            label="Restore"
            icon="arrow-undo-outline"
            onPress={() =>
              actions.ignoreDoubleTap(() =>
                actions.restorePrompts([getPrompt().id]),
              )
            }
          />
          <IconButton
            label="Delete forever"
            icon="trash-outline"
            color="danger"
            onPress={() =>
              actions.ignoreDoubleTap(() =>
                actions.deleteForever([getPrompt().id]),
              )
            }
          />
        </>
      );
    }
    return (
      <>
        <IconButton
          label="Favorite"
          isChecked={isFavorite}
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'accent' : 'mutedText'}
          onPress={() => actions.toggleFavorite(getPrompt())}
        />
        <IconButton
          label="Copy"
          icon="copy-outline"
          onPress={() => actions.copyPrompt(getPrompt().id)}
        />
      </>
    );
  },
);
