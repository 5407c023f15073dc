// The document that the widgets display. WidgetSnapshot.swift and SnapshotFile.kt parse it.
import { createCopyLink } from '../core/promptLink';
import { getDisplayTitle } from '../core/promptSummary';
import type { LibraryDatabase } from '../db/LibraryDatabase';
import { getQuickAccessLists, type QuickAccessPrompt } from '../db/quickAccess';
import { getShortPromptBodies } from '../db/shortPromptBodies';

export const MAX_WIDGET_FAVORITE_COUNT = 20;
export const MAX_WIDGET_BODY_LENGTH = 20_000;

interface WidgetPrompt {
  id: string;
  title: string;
  /** What Android copies. Null for a long body, which it copies through `copyLink` as iOS does. */
  body: string | null;
  copyLink: string;
}

interface WidgetSnapshot {
  formatVersion: 1;
  favorites: WidgetPrompt[];
  recent: WidgetPrompt[];
}

export async function buildWidgetSnapshot(
  db: LibraryDatabase,
  copySecret: string,
): Promise<WidgetSnapshot> {
  const { favorites, recent } = await getQuickAccessLists(
    db,
    MAX_WIDGET_FAVORITE_COUNT,
  );
  const bodiesById = await getShortPromptBodies(
    db,
    [...favorites, ...recent].map(prompt => prompt.id),
    MAX_WIDGET_BODY_LENGTH,
  );

  function buildWidgetPrompt({
    id,
    title,
    firstLine,
  }: QuickAccessPrompt): WidgetPrompt {
    return {
      id,
      // A widget row has no second line that would distinguish untitled prompts.
      title: getDisplayTitle(title.trim() || firstLine),
      body: bodiesById.get(id) ?? null,
      copyLink: createCopyLink(id, copySecret),
    };
  }

  return {
    formatVersion: 1,
    favorites: favorites.map(buildWidgetPrompt),
    recent: recent.map(buildWidgetPrompt),
  };
}
