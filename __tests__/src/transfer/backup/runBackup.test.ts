import { millisecondsInHour } from 'date-fns/constants';
import { openNodeLibrary } from '../../../../dev/nodeLibrary';
import { createPrompt } from '../../../../src/db/savePrompt';
import {
  getSettingPreference,
  loadPreferenceStore,
} from '../../../../src/device/preferenceStore';
import { listBackups } from '../../../../src/transfer/backup/backupFiles';
import {
  LAST_BACKUP_ATTEMPT,
  runBackup,
  runBackupIfDue,
} from '../../../../src/transfer/backup/runBackup';
import {
  createRecords,
  createTemporaryFileStore,
  importRecords,
  limitFileStore,
} from '../../../support/transfer';

let now;
let db;
let files;
let preferences;

beforeEach(async () => {
  now = Date.UTC(2026, 5, 1);
  db = await openNodeLibrary({ getTime: () => now });
  files = createTemporaryFileStore();
  preferences = await loadPreferenceStore({
    getAllItems: async () => ({}),
    setItem: async () => {},
  });
});
afterEach(() => db.close());

function addPrompt() {
  return createPrompt(db, { title: 'A', body: 'Some text' });
}

function backUp(fileStore = files) {
  now += 1000;
  return runBackup({ db, files: fileStore, preferences });
}

function launchAfterHours(hours) {
  now += hours * millisecondsInHour;
  return runBackupIfDue({ db, files, preferences });
}

async function listPromptCounts() {
  return (await listBackups(files)).map(backup => backup.promptCount);
}

test('an empty library is not backed up', async () => {
  expect(await backUp()).toBe('empty');
  expect(await files.listFiles('backups')).toEqual([]);
});

test('the first backup is due at once', async () => {
  await addPrompt();

  await launchAfterHours(0);

  expect(await listBackups(files)).toMatchObject([
    { createdAt: now, promptCount: 1 },
  ]);
});

test('a backup waits for a running import', async () => {
  await Promise.all([
    importRecords(db, createRecords(600)),
    launchAfterHours(0),
  ]);

  expect(await listPromptCounts()).toEqual([600]);
});

test('an interval of 0 turns automatic backups off', async () => {
  await preferences.setValue(getSettingPreference('backupHours'), 0);
  await addPrompt();

  await launchAfterHours(1000);

  expect(await listPromptCounts()).toEqual([]);
});

describe('after one backup', () => {
  beforeEach(async () => {
    await addPrompt();
    await backUp();
  });

  test('an unchanged library is not backed up again', async () => {
    expect(await backUp()).toBe('unchanged');
    expect(await files.listFiles('backups')).toHaveLength(1);
  });

  test('an unchanged library is backed up again if that backup is damaged', async () => {
    const [{ file }] = await listBackups(files);
    await files.appendText({ directory: 'backups', name: file.name }, 'x');

    expect(await backUp()).toBe('created');
  });

  test('the newest five are kept', async () => {
    for (let count = 2; count <= 7; count++) {
      await addPrompt();
      await backUp();
    }

    expect(await listPromptCounts()).toEqual([7, 6, 5, 4, 3]);
  });

  test('the next one waits for the configured interval', async () => {
    await preferences.setValue(getSettingPreference('backupHours'), 6);
    await addPrompt();

    await launchAfterHours(5);
    expect(await listPromptCounts()).toEqual([1]);
    await launchAfterHours(1);
    expect(await listPromptCounts()).toEqual([2, 1]);
  });

  test('a clock that was set back does not suspend backups', async () => {
    await addPrompt();

    await launchAfterHours(-1000);

    expect(await listPromptCounts()).toContain(2);
  });

  test('a full disk keeps the earlier backup and records the cause', async () => {
    await addPrompt();

    await expect(backUp(limitFileStore(files, 100))).rejects.toThrow('ENOSPC');

    expect(await files.listFiles('backups')).toHaveLength(1);
    expect(await listPromptCounts()).toEqual([1]);
    expect(preferences.getValue(LAST_BACKUP_ATTEMPT).errorMessage).toContain(
      'out of storage',
    );
  });

  test('a failed backup is retried at the next launch', async () => {
    await addPrompt();
    await backUp(limitFileStore(files, 100)).catch(() => {});

    await launchAfterHours(0);

    expect(await listPromptCounts()).toEqual([2, 1]);
    expect(preferences.getValue(LAST_BACKUP_ATTEMPT).errorMessage).toBeNull();
  });

  test('a write that silently corrupts the text is not kept', async () => {
    await addPrompt();
    const appendText = (location, text) =>
      files.appendText(location, text.replace('Some text"', ''));

    await expect(backUp({ ...files, appendText })).rejects.toThrow(
      'couldn’t be read back',
    );
    expect(await listPromptCounts()).toEqual([1]);
  });

  test('the partial file of a killed backup is replaced', async () => {
    await files.appendText(
      { directory: 'backups', name: 'backup.partial' },
      '{"format":',
    );
    await addPrompt();

    expect(await backUp()).toBe('created');
    expect(await files.listFiles('backups')).toHaveLength(2);
  });
});
