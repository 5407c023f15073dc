// Steps for import, export and backups.
import { readFile } from 'node:fs/promises';
import { getButton, getSheet, selectMenuItem } from './app';
import { expect } from './test';

/** Runs `openPicker`, and answers the file picker that it opens. */
export async function pickFile(page, openPicker, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await openPicker();
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Starts an import from the Library's menu, and leaves its sheet open. */
export function startImport(page, name, content) {
  const openPicker = () => selectMenuItem(page, 'Library menu', 'Import');
  return pickFile(page, openPicker, name, content);
}

/** Waits for an import or a restore to end, closes its sheet and returns its summary. */
export async function finishImport(page) {
  const summary = await getSheet(page)
    .getByText(/ added · /)
    .textContent();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(
    0,
  );
  return summary;
}

/** Imports from the Library, and returns a summary such as "2 added · 0 skipped · 0 errors". */
export async function importFile(page, name, content) {
  await startImport(page, name, content);
  return finishImport(page);
}

/** Seeds the library. A record is `{title, body, tags, category: 'Work/Email', favorite, createdAt, …}`. */
export async function importPrompts(page, records) {
  const summary = await importFile(
    page,
    'prompts.json',
    JSON.stringify(records),
  );
  expect(summary).toContain(' added · 0 skipped · 0 errors');
}

/** Runs `share`, and returns the file that it hands to the share sheet. */
export async function captureSharedFile(page, share) {
  const downloadEvent = page.waitForEvent('download');
  await share();
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text };
}

/** Submits the open Export sheet, and returns the exported file. */
export async function submitExport(page, format) {
  const sheet = getSheet(page);
  await sheet.getByRole('radio', { name: format, exact: true }).click();
  return captureSharedFile(page, () => getButton(sheet, 'Export').click());
}

/** Exports the Library's current view. */
export async function exportLibrary(page, format) {
  await selectMenuItem(page, 'Library menu', 'Export');
  return submitExport(page, format);
}
