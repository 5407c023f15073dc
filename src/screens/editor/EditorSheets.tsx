import { countBy } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '../../context/EditorContext';
import { useToast } from '../../context/ToastContext';
import {
  changeDocumentTags,
  setDocumentCategory,
} from '../../editor/organizeDocument';
import { ImproveSheet } from '../improve/ImproveSheet';
import { CategoryPickerSheet } from '../organize/CategoryPickerSheet';
import { TagPickerSheet } from '../organize/TagPickerSheet';
import { FindSheet } from './FindSheet';
import { usePromptFields } from './usePromptFields';

export function EditorSheets({ promptId }: { promptId: string }): ReactElement {
  const { session, bridge, sheetStore } = useEditor();
  const { showError } = useToast();
  const openSheet = useStore(sheetStore);
  const fields = usePromptFields(promptId);
  const closeSheet = (): void => sheetStore.setState(null);

  useEffect(() => {
    // `Keyboard.dismiss` does not reach a keyboard that the web view opened.
    if (openSheet !== null && openSheet !== 'find') {
      bridge.setFocus(false);
    }
  }, [bridge, openSheet]);

  return (
    <>
      <FindSheet
        isOpen={openSheet === 'find'}
        onClose={() => {
          closeSheet();
          bridge.setFocus(true);
        }}
      />
      <ImproveSheet
        isOpen={openSheet === 'improve'}
        onClose={closeSheet}
        promptId={promptId}
      />
      <CategoryPickerSheet
        isOpen={openSheet === 'category'}
        onClose={closeSheet}
        title="Category"
        currentId={fields?.categoryId ?? null}
        onSelect={categoryId =>
          setDocumentCategory(session, promptId, categoryId).catch(showError)
        }
      />
      <TagPickerSheet
        isOpen={openSheet === 'tags'}
        onClose={closeSheet}
        title="Tags"
        promptCount={1}
        coverage={fields && countBy(fields.tagIds ?? [], tagId => tagId)}
        onApply={changes =>
          changeDocumentTags(session, promptId, changes).catch(showError)
        }
      />
    </>
  );
}
