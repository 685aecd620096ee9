import { useCallback, useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down to a deadline, so that time spent in another app is counted. */
export function useCountdown(initialSeconds: number) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * SECOND_MS);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.round((deadline - Date.now()) / SECOND_MS));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [deadline]);

  const restartCountdown = useCallback((seconds: number) => {
    setDeadline(Date.now() + seconds * SECOND_MS);
    setRemainingSeconds(seconds);
  }, []);

  return { remainingSeconds, restartCountdown };
}
