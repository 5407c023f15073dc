// A small library for trying the app. The preview loads it at /?sample.
import { millisecondsInHour } from 'date-fns/constants';
import type { DeviceServices } from '../src/device/DeviceServices';
import { openLibraryDatabase } from '../src/db/openLibraryDatabase';
import { FIRST_LAUNCH_COMPLETED_PREFERENCE } from '../src/screens/signIn/firstLaunch';
import { importFile } from '../src/transfer/importFile';
import { createMemoryFile } from './memoryFiles';
import samplePrompts from './samplePrompts.json';

/** Runs before the app opens the database. The importer skips duplicates, so it can run again. */
export async function loadSampleLibrary({
  openSqlConnection,
  crypto,
  identity,
  preferences,
}: DeviceServices): Promise<void> {
  const records = samplePrompts.map((prompt, index) => {
    const updatedAt = new Date(
      Date.now() - (index ** 2.5 + 0.1) * millisecondsInHour,
    );
    return { ...prompt, createdAt: updatedAt, updatedAt };
  });
  const db = await openLibraryDatabase({
    connection: await openSqlConnection(),
    crypto,
    identity,
  });
  await importFile(
    db,
    createMemoryFile('sample.json', JSON.stringify(records)),
  );
  await db.close();
  await preferences.setItem(FIRST_LAUNCH_COMPLETED_PREFERENCE.key, 'true');
}
