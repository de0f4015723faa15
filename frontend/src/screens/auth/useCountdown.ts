import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1_000;

/** Counts down from `durationSeconds` by the wall clock, so time in the background counts too. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.floor((currentTime - startTime) / MS_PER_SECOND);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restartCountdown() {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
