import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useAppStateChange } from './useAppStateChange';

/** The time, updated each minute and on foreground, so that relative times stay true. */
export function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);
  useAppStateChange(() => setNow(Date.now()));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return now;
}
