export const LINK_SCHEME = 'app';
export const LINK_PREFIX = `${LINK_SCHEME}://`;

/** The deep link that opens a prompt in the editor. */
export function createPromptLink(promptId: string): string {
  return `${LINK_PREFIX}prompt/${encodeURIComponent(promptId)}`;
}

/** The widget's link, which copies the prompt if `copySecret` is this installation's. */
export function createCopyLink(promptId: string, copySecret: string): string {
  return `${createPromptLink(promptId)}?copySecret=${encodeURIComponent(copySecret)}`;
}
