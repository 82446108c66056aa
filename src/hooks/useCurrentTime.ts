import type { Timestamp } from '@tap-in/golf-rules';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated once a minute. */
export function useCurrentTime(): Timestamp {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
