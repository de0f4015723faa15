import { useEffect, useState } from 'react';
import { getServerTime } from '../../shared/api/serverClock';

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
