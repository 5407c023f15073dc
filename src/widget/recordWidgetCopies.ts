import type { LibraryDatabase } from '../db/LibraryDatabase';
import { recordPromptUse } from '../db/quickAccess';
import type { WidgetService } from '../device/DeviceServices';

/** Records each copy that the widget made without opening the app as a use of its prompt. */
export async function recordWidgetCopies(
  db: LibraryDatabase,
  widget: Pick<WidgetService, 'takeCopyEvents'>,
): Promise<void> {
  for (const { promptId, copiedAt } of await widget.takeCopyEvents()) {
    await recordPromptUse(db, promptId, copiedAt);
  }
}
