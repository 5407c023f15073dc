import { PROVIDER_NAMES } from '../../src/ai/providerMetadata';
import { VENDOR_KINDS } from '../../src/core/records';
import { launchSignedIn } from '../support/accounts';
import { addProviderKey } from '../support/aiSettings';
import {
  getButton,
  getSheet,
  openSettings,
  selectMenuItem,
} from '../support/app';
import { createPrompt, leaveEditor } from '../support/editor';
import {
  acceptSuggestion,
  getAcceptButton,
  openImproveSheet,
  submitChoice,
} from '../support/improve';
import { expect, getDevAddresses, test } from '../support/test';
import { exportLibrary } from '../support/transfer';

/** A part of every key in this test. */
const SECRET = 'Zq8LeakCheck3Xv';
/** Finding this title shows that a search reached real data. */
const TITLE = 'Confinement control';

/** Collects the page's HTTP requests, socket frames and console messages. */
function recordOutput(page) {
  const output = { requests: [], frames: [], consoleMessages: [] };
  page.on('request', request =>
    output.requests.push({
      url: request.url(),
      headers: request.headers(),
      body: request.postData(),
    }),
  );
  page.on('websocket', socket =>
    socket.on('framesent', frame => output.frames.push(String(frame.payload))),
  );
  page.on('console', message => output.consoleMessages.push(message.text()));
  return output;
}

/** Returns the request without the header that carries its own vendor's key. */
function removeOwnKeyHeader({ url, headers, body }) {
  const { vendorUrls } = getDevAddresses();
  const kind = VENDOR_KINDS.find(name => url.startsWith(vendorUrls[name]));
  const [keyName, keyValue] =
    kind === 'google'
      ? ['x-goog-api-key', `test-google-${SECRET}`]
      : ['authorization', `Bearer test-${kind}-${SECRET}`];
  const otherHeaders = Object.entries(headers).filter(
    ([name, value]) => name !== keyName || value !== keyValue,
  );
  return { url, otherHeaders, body };
}

/** Leaves the app, which releases the database file, and returns everything that it has stored. */
async function readDeviceStorage(page) {
  await page.route('**/blank', route =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await page.goto('/blank');
  const filesByPath = await page.evaluate(async () => {
    const texts = {};
    async function readDirectory(directory, path) {
      for await (const [name, handle] of directory) {
        if (handle.kind === 'directory') {
          await readDirectory(handle, `${path}${name}/`);
        } else {
          texts[path + name] = await (await handle.getFile()).text();
        }
      }
    }
    await readDirectory(await navigator.storage.getDirectory(), '');
    return texts;
  });
  const storageState = await page.context().storageState({ indexedDB: true });
  return { filesByPath, preferencesAndKeychain: JSON.stringify(storageState) };
}

test('a key is found only in the keychain and in its own vendor’s header', async ({
  page,
}) => {
  const output = recordOutput(page);
  await launchSignedIn(page);
  for (const kind of VENDOR_KINDS) {
    await addProviderKey(page, kind, `test-${kind}-${SECRET}`);
  }

  await createPrompt(page, { title: TITLE, body: 'Write to {{who}}.' });
  await openImproveSheet(page);
  // This error response contains the whole key.
  await submitChoice(page, {
    provider: 'Google',
    instruction: '[stand-in:forbidden]',
  });
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  const errorPageHtml = await page.content();
  for (const kind of VENDOR_KINDS) {
    await submitChoice(page, {
      provider: PROVIDER_NAMES[kind],
      instruction: '',
    });
    await expect(getAcceptButton(page)).toBeVisible();
    await selectMenuItem(page, 'Suggestion menu', 'Try again');
  }
  await submitChoice(page, { provider: 'Built-in' });
  const versionPush = page.waitForRequest(
    request =>
      request.url().endsWith('/sync/push') &&
      request.postData().includes('Draft to'),
  );
  await acceptSuggestion(page);
  await versionPush;
  await leaveEditor(page);

  const exportedTexts = [];
  for (const format of ['JSON', 'CSV', 'HTML', 'Text']) {
    exportedTexts.push((await exportLibrary(page, format)).text);
  }
  await openSettings(page, 'Backup');
  await getButton(page, 'Back up now').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  const { filesByPath, preferencesAndKeychain } = await readDeviceStorage(page);

  const pathsWithPrompt = Object.keys(filesByPath).filter(path =>
    filesByPath[path].includes(TITLE),
  );
  expect(pathsWithPrompt.some(path => path.startsWith('backups/'))).toBe(true);
  expect(pathsWithPrompt.some(path => !/^(backups|exports)\//.test(path))).toBe(
    true,
  );
  expect(exportedTexts.every(text => text.includes(TITLE))).toBe(true);
  expect(preferencesAndKeychain).toContain('key.google');
  expect(JSON.stringify(output.requests)).toContain(SECRET);

  const locations = {
    ...output,
    ...filesByPath,
    requests: output.requests.map(removeOwnKeyHeader),
    errorPageHtml,
    exportedTexts,
    preferencesAndKeychain,
  };
  expect(
    Object.keys(locations).filter(name =>
      JSON.stringify(locations[name]).includes(SECRET),
    ),
  ).toEqual([]);
});
