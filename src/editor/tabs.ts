// The open tabs: their order, and which one is active.
import { intersection, union, without } from 'es-toolkit';
import { z } from 'zod';
import type { Preference } from '../device/preferenceStore';

export const MAX_OPEN_TABS = 10;

export interface Tabs {
  /** In the order of the tab strip. */
  promptIds: string[];
  /** The same ids, most recently active first. The first is the active tab. */
  recentIds: string[];
}

export const NO_TABS: Tabs = { promptIds: [], recentIds: [] };

export const TABS_PREFERENCE: Preference<Tabs> = {
  key: 'editor.tabs',
  schema: z
    .object({ promptIds: z.array(z.string()), recentIds: z.array(z.string()) })
    .catch(NO_TABS),
};

/** Adds the tab at the end of the strip if it is not open. */
export function activateTab(tabs: Tabs, promptId: string): Tabs {
  return {
    promptIds: union(tabs.promptIds, [promptId]),
    recentIds: union([promptId], tabs.recentIds),
  };
}

export function removeTab(tabs: Tabs, promptId: string): Tabs {
  return {
    promptIds: without(tabs.promptIds, promptId),
    recentIds: without(tabs.recentIds, promptId),
  };
}

/** Returns tabs for exactly `promptIds`, keeping the order of those that `tabs` has. */
export function reconcileTabs(tabs: Tabs, promptIds: string[]): Tabs {
  return {
    promptIds: union(intersection(tabs.promptIds, promptIds), promptIds),
    recentIds: union(intersection(tabs.recentIds, promptIds), promptIds),
  };
}
