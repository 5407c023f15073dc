// Copies a database file into the preview's storage, which is far quicker than importing it on screen.
import type { Page } from '@playwright/test';
import path from 'node:path';
import { DATABASE_FILE_NAME } from '../src/device/opSqliteConnection';

const SQLITE_DIRECTORY = path.dirname(
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
);

// The pool's name is the one that op-sqlite's web build opens.
const WORKER_SOURCE = `
  import initSqlite from './sqlite3.mjs';
  onmessage = async ({ data: file }) => {
    const sqlite = await initSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'opsqlite-opfs-sahpool' });
    await pool.importDb('/${DATABASE_FILE_NAME}', await file.arrayBuffer());
    postMessage('done');
  };`;

export async function installLibraryFile(
  page: Page,
  previewUrl: string,
  libraryPath: string,
): Promise<void> {
  const context = page.context();
  await context.route('**/install/', route =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file">' }),
  );
  await context.route('**/install/worker.js', route =>
    route.fulfill({ contentType: 'text/javascript', body: WORKER_SOURCE }),
  );
  await context.route('**/install/sqlite3.*', route =>
    route.fulfill({
      path: path.join(SQLITE_DIRECTORY, path.basename(route.request().url())),
    }),
  );

  await page.goto(`${previewUrl}/install/`);
  await page.locator('input').setInputFiles(libraryPath);
  await page.locator('input').evaluate(async (input: HTMLInputElement) => {
    const worker = new Worker('./worker.js', { type: 'module' });
    await new Promise((resolve, reject) => {
      worker.onmessage = resolve;
      worker.onerror = reject;
      worker.postMessage(input.files?.[0]);
    });
    worker.terminate();
  });
  await context.unrouteAll();
}
