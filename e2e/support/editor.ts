// Steps and locators for the editor.
import { getButton, getTextbox, selectMenuItem } from './app';
import { expect } from './test';

const SAVED_PATTERN = /^(Saved|Offline — queued)$/;

export function getEditorFrame(page) {
  return page.frameLocator('iframe[title="Prompt editor"]');
}

export function getBody(page) {
  return getTextbox(getEditorFrame(page), 'Prompt body');
}

export function getTitle(page) {
  return getTextbox(page, 'Title');
}

export function getTabs(page) {
  return page
    .getByRole('navigation', { name: 'Open prompts' })
    .getByRole('tab');
}

export function getTab(page, title) {
  return page.getByRole('tab', { name: title, exact: true });
}

/** Reads the rendered lines, which for a long body are only those near the viewport. */
export function readBody(page) {
  return getBody(page).evaluate(content =>
    content.querySelector('.cm-placeholder')
      ? ''
      : Array.from(
          content.querySelectorAll('.cm-line'),
          line => line.textContent,
        ).join('\n'),
  );
}

export async function expectBody(page, expected) {
  await expect(async () => expect(await readBody(page)).toBe(expected)).toPass({
    timeout: 20_000,
  });
}

export async function expectSaveState(page, state) {
  await expect(page.getByText(state, { exact: true })).toBeVisible();
}

/** Replaces the selection, without touching the system's clipboard, which parallel tests share. */
export async function pasteText(page, text) {
  await getBody(page).evaluate((content, pastedText) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pastedText);
    content.dispatchEvent(
      new ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, text);
}

/** Replaces the body and leaves the caret at its end. The text is not saved yet. */
export async function setBody(page, body) {
  await getBody(page).click();
  await page.keyboard.press('ControlOrMeta+a');
  await pasteText(page, body);
}

/** Saves at once with the keyboard shortcut, and waits for the commit. */
export async function saveNow(page) {
  await getBody(page).press('ControlOrMeta+s');
  await expectSaveState(page, SAVED_PATTERN);
}

/** Writes one version. */
export async function saveBody(page, body) {
  await setBody(page, body);
  await saveNow(page);
}

export async function openNewPrompt(page) {
  await getButton(page, 'New prompt').click();
  await expect(getTitle(page)).toHaveValue('');
  await expectBody(page, '');
  await expect(getBody(page)).toHaveAttribute('contenteditable', 'true');
}

/** Starts in the library, and ends in the editor with the prompt saved as one version. */
export async function createPrompt(page, { title = '', body = '' }) {
  await openNewPrompt(page);
  await getTitle(page).fill(title);
  await saveBody(page, body);
}

export function selectPromptMenuItem(page, itemName) {
  return selectMenuItem(page, 'Prompt menu', itemName);
}

export async function leaveEditor(page) {
  await getButton(page, 'Back').click();
  await expect(getTitle(page)).toBeHidden();
}
