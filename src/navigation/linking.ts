// Parses the links that core/promptLink.ts creates.
import { getStateFromPath } from '@react-navigation/native';
import { z } from 'zod';
import { LINK_PREFIX } from '../core/promptLink';

// NavigationContainer does not receive this configuration, because a link maps to no fixed route:
// it opens a tab, and a wide layout has no Editor screen.
const LINKING_CONFIG = { screens: { Prompt: 'prompt/:promptId' } };

const promptLinkSchema = z.object({
  promptId: z.string(),
  copySecret: z.string().optional().catch(undefined),
});

export type PromptLink = z.infer<typeof promptLinkSchema>;

/** False for the other URLs that reach the app, such as Google's sign-in redirect. */
export function isAppLink(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX);
}

/** Returns null for a malformed link. */
export function parsePromptLink(appLink: string): PromptLink | null {
  const pathAndQuery = appLink.slice(LINK_PREFIX.length).replace(/#.*/, '');
  const state = getStateFromPath(pathAndQuery, LINKING_CONFIG);
  return promptLinkSchema.safeParse(state?.routes[0]?.params).data ?? null;
}
