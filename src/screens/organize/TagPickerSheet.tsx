// Adds and removes tags on one prompt or many, with a three-state box for each tag.
import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { CheckedState } from '../../components/Checkbox';
import { Sheet, type SheetVisibilityProps } from '../../components/Sheet';
import { SheetContent } from '../../components/SheetContent';
import { SkeletonRows } from '../../components/SkeletonRows';
import { TextField } from '../../components/TextField';
import { formatNumber } from '../../core/formatCount';
import type { Tag } from '../../core/records';
import { buildTag, getTagNameError, pickTagColor } from '../../core/tags';
import type { TagChanges } from '../../db/promptTags';
import { useTags } from '../../hooks/useTags';
import { SPACING } from '../../theme/layout';
import { TagChecklist } from './TagChecklist';

interface TagPickerSheetProps extends SheetVisibilityProps {
  title: string;
  promptCount: number;
  /** By tag id, how many of the prompts have the tag; undefined while loading. */
  coverage: Record<string, number> | undefined;
  /** The sheet closes itself afterwards. Added tags may not exist yet. */
  onApply(changes: Required<TagChanges>): void;
}

interface TagEdit {
  tag: Tag;
  isAdded: boolean;
}

export function TagPickerSheet(props: TagPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <TagPicker {...props} />
    </Sheet>
  );
}

function TagPicker({
  title,
  promptCount,
  coverage,
  onApply,
  onClose,
}: TagPickerSheetProps): ReactElement {
  const storedTags = useTags();
  const [edits, setEdits] = useState<TagEdit[]>([]);
  const [typedName, setTypedName] = useState('');

  const storedIds = new Set(storedTags?.map(tag => tag.id));
  const hasTypedName = typedName.trim() !== '';
  const nameError = hasTypedName ? getTagNameError(typedName) : null;
  const editedTags = edits.map(edit => edit.tag);
  const nextColor = pickTagColor([...(storedTags ?? []), ...editedTags]);
  const typedTags =
    hasTypedName && !nameError ? [buildTag(typedName, nextColor)] : [];
  const newTags = uniqBy([...editedTags, ...typedTags], tag => tag.id).filter(
    tag => !storedIds.has(tag.id),
  );

  function getInitialState(tag: Tag): CheckedState {
    const count = coverage?.[tag.id] ?? 0;
    return count > 0 && count < promptCount ? 'mixed' : count > 0;
  }

  function getCheckedState(tag: Tag): CheckedState {
    return (
      edits.find(edit => edit.tag.id === tag.id)?.isAdded ??
      getInitialState(tag)
    );
  }

  function getDetail(tag: Tag): string {
    const state = getCheckedState(tag);
    if (!storedIds.has(tag.id)) {
      return 'New tag';
    }
    if (promptCount === 1) {
      return '';
    }
    if (state === 'mixed') {
      return `${formatNumber(coverage?.[tag.id] ?? 0)} of ${formatNumber(promptCount)}`;
    }
    return state ? `All ${formatNumber(promptCount)}` : 'None';
  }

  function setCheckedState(tag: Tag, state: CheckedState): void {
    const otherEdits = edits.filter(edit => edit.tag.id !== tag.id);
    setEdits(
      state === getInitialState(tag)
        ? otherEdits
        : [...otherEdits, { tag, isAdded: state === true }],
    );
    setTypedName('');
  }

  /** Cycles through some, all and none; "some" only where the selection began that way. */
  function toggleTag(tag: Tag): void {
    const state = getCheckedState(tag);
    setCheckedState(
      tag,
      state === false && getInitialState(tag) === 'mixed'
        ? 'mixed'
        : state !== true,
    );
  }

  function applyEdits(): void {
    onClose();
    onApply({
      // A name that was typed but not yet checked is added too.
      add: uniqBy(
        [
          ...edits.filter(edit => edit.isAdded).map(edit => edit.tag),
          ...typedTags,
        ],
        tag => tag.id,
      ),
      removeIds: edits.filter(edit => !edit.isAdded).map(edit => edit.tag.id),
    });
  }

  return (
    <SheetContent
      title={title}
      action={
        <Button
          label="Apply"
          size="small"
          isDisabled={nameError !== null}
          onPress={applyEdits}
        />
      }
    >
      <TextField
        label="Find or create tag"
        isLabelHidden
        icon="search-outline"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={typedName}
        error={nameError}
        onChangeText={setTypedName}
        onSubmitEditing={() =>
          typedTags.forEach(tag => setCheckedState(tag, true))
        }
        containerStyle={styles.field}
      />
      {storedTags && coverage ? (
        <TagChecklist
          // While typing, existing tags are suggested ahead of the new one.
          tags={
            hasTypedName
              ? [...storedTags, ...newTags]
              : [...newTags, ...storedTags]
          }
          filter={typedName}
          emptyMessage="Type a name to create a tag."
          getCheckedState={getCheckedState}
          getDetail={getDetail}
          onToggle={toggleTag}
        />
      ) : (
        <SkeletonRows />
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
