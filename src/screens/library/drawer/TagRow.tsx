import type { ReactElement } from 'react';
import { TagDot } from '../../../components/TagDot';
import { useDialogs } from '../../../context/DialogContext';
import { useLibraryDatabase } from '../../../context/LibraryContext';
import { usePreferenceStore } from '../../../context/PreferencesContext';
import { formatCount } from '../../../core/formatCount';
import { DEFAULT_LIBRARY_QUERY } from '../../../core/libraryQuery';
import type { Tag } from '../../../core/records';
import { deriveTagId } from '../../../core/tags';
import {
  deleteTag,
  listTags,
  mergeTags,
  renameTag,
  type TagWithCount,
} from '../../../db/tags';
import { useUndoableAction } from '../../../hooks/useUndoableAction';
import { TAG_FILTER_PREFERENCE } from '../libraryView';
import { useDrawerNavigation } from './DrawerNavigation';
import { DrawerRow } from './DrawerRow';

export function TagRow({
  tag,
  isCurrent,
}: {
  tag: TagWithCount;
  isCurrent: boolean;
}): ReactElement {
  const db = useLibraryDatabase();
  const preferences = usePreferenceStore();
  const { openView, showColorSheet } = useDrawerNavigation();
  const { requestName, requestConfirmation, confirmDestructiveAction } =
    useDialogs();
  const runUndoableAction = useUndoableAction();

  async function confirmAndMerge(target: Tag): Promise<void> {
    const message = `There is already a tag named “${target.name}”. Prompts tagged “${tag.name}” will get that tag instead.`;
    if (
      await requestConfirmation({
        title: 'Merge tags?',
        message,
        confirmLabel: 'Merge',
      })
    ) {
      await runUndoableAction({
        name: 'merge tags',
        perform: () => mergeTags(db, tag.id, target.id),
        getMessage: () => `Merged “${tag.name}” into “${target.name}”`,
      });
    }
  }

  async function renameOrMerge(newName: string): Promise<void> {
    const newId = deriveTagId(newName);
    const existingTag = (await listTags(db)).find(
      other => other.id === newId && other.id !== tag.id,
    );
    if (existingTag) {
      // Not awaited, so that the name dialog closes as the confirmation opens.
      confirmAndMerge(existingTag);
      return;
    }
    await renameTag(db, tag.id, newName);
    // A tag's id follows its name, so an active filter needs the new id.
    const { mode, tagIds } = preferences.getValue(TAG_FILTER_PREFERENCE);
    await preferences.setValue(TAG_FILTER_PREFERENCE, {
      mode,
      tagIds: tagIds.map(tagId => (tagId === tag.id ? newId : tagId)),
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const message = `The tag will be removed from ${formatCount(tag.promptCount, 'prompt')}. No prompts will be deleted.`;
    if (
      await confirmDestructiveAction({
        title: `Delete “${tag.name}”?`,
        message,
        confirmLabel: 'Delete',
      })
    ) {
      await runUndoableAction({
        name: 'delete tag',
        perform: () => deleteTag(db, tag.id),
        getMessage: () => `Deleted “${tag.name}”`,
      });
    }
  }

  return (
    <DrawerRow
      name={tag.name}
      promptCount={tag.promptCount}
      isCurrent={isCurrent}
      icon={<TagDot color={tag.color} />}
      onPress={() => openView(DEFAULT_LIBRARY_QUERY.scope, [tag.id])}
      menuItems={[
        {
          label: 'Rename',
          onSelect: () =>
            requestName({
              title: 'Rename tag',
              initialValue: tag.name,
              submitLabel: 'Rename',
              onSubmit: renameOrMerge,
            }),
        },
        { label: 'Color', onSelect: () => showColorSheet(tag) },
        { label: 'Delete', isDestructive: true, onSelect: confirmAndDelete },
      ]}
    />
  );
}
