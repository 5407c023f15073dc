// Background upkeep: the search index and the Trash retention period.
import { delay, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useLibraryDatabase } from '../context/LibraryContext';
import { indexPendingPrompts } from '../db/searchIndex';
import { purgeExpiredPrompts } from '../db/trash';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useAsyncAction } from '../hooks/useAsyncAction';

const IDLE_DELAY_MS = 1_500;
/** Leaves the connection free between batches for the user's queries. */
const BATCH_INTERVAL_MS = 30;

export function LibraryMaintenance(): null {
  const db = useLibraryDatabase();

  // A failure is not reported: results are exact without either step, and the next change retries.
  const maintenance = useAsyncAction(async () => {
    await purgeExpiredPrompts(db);
    while ((await indexPendingPrompts(db)) > 0) {
      await delay(BATCH_INTERVAL_MS);
    }
  }, noop);
  const scheduleMaintenance = useDebouncedCallback(
    () => maintenance.run(),
    IDLE_DELAY_MS,
  );

  useAppStateChange(scheduleMaintenance);
  useEffect(() => {
    scheduleMaintenance();
    const unsubscribe = db.subscribe(
      topics => topics.includes('prompts') && scheduleMaintenance(),
    );
    return () => {
      unsubscribe();
      scheduleMaintenance.cancel();
    };
  }, [db, scheduleMaintenance]);

  return null;
}
