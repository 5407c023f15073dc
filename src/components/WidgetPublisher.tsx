import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLibraryDatabase } from '../context/LibraryContext';
import { useServices } from '../context/ServicesContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useLibraryQuery } from '../hooks/useLibraryQuery';
import { getOrCreateCopySecret } from '../widget/copySecret';
import { recordWidgetCopies } from '../widget/recordWidgetCopies';
import { buildWidgetSnapshot } from '../widget/widgetSnapshot';

function useSnapshotJson(): string | undefined {
  const { keychain, crypto } = useServices();
  const { data: copySecret = '' } = useQuery({
    queryKey: ['widgetCopySecret'],
    queryFn: () => getOrCreateCopySecret(keychain, crypto),
  });
  return useLibraryQuery(
    ['prompts'],
    ['widgetSnapshot', copySecret],
    async db => JSON.stringify(await buildWidgetSnapshot(db, copySecret)),
    { enabled: copySecret !== '' },
  ).data;
}

/** Keeps the home-screen widgets current. A failure is silent; the next change publishes again. */
export function WidgetPublisher(): null {
  const { widget } = useServices();
  const db = useLibraryDatabase();
  const snapshotJson = useSnapshotJson();
  const { mutate: publishSnapshot } = useMutation({
    mutationFn: (json: string) => widget.publishSnapshot(json),
  });
  const { mutate: recordCopies } = useMutation({
    mutationFn: () => recordWidgetCopies(db, widget),
  });

  useEffect(() => {
    if (snapshotJson !== undefined) {
      publishSnapshot(snapshotJson);
    }
  }, [publishSnapshot, snapshotJson]);

  useEffect(() => recordCopies(), [recordCopies]);
  useAppStateChange(isForeground => {
    if (isForeground) {
      recordCopies();
    }
  });

  return null;
}
