import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useEditor } from '../../context/EditorContext';
import { COUNT_DEBOUNCE_MS } from '../../hooks/useTextCounts';

/** The body, or null while the user is typing, so that a burst of keystrokes renders only twice. */
export function useSettledBody(promptId: string): string | null {
  const { session } = useEditor();
  const [settledBody, setSettledBody] = useState<string | null>(null);

  useEffect(() => {
    const readBody = (): string =>
      session.getDocument(promptId)?.text.body ?? '';
    let latestBody = readBody();
    const scheduleUpdate = debounce(
      () => setSettledBody(latestBody),
      COUNT_DEBOUNCE_MS,
    );
    setSettledBody(latestBody);

    const unsubscribe = session.store.subscribe(() => {
      if (readBody() !== latestBody) {
        latestBody = readBody();
        setSettledBody(null);
        scheduleUpdate();
      }
    });
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [session, promptId]);

  return settledBody;
}
