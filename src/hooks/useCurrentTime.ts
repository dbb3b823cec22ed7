import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 60_000): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const scheduleUpdate = (): ReturnType<typeof setTimeout> =>
      setTimeout(updateTime, intervalMs - (Date.now() % intervalMs));
    let timer = scheduleUpdate();
    function updateTime(): void {
      setCurrentTimeMs(Date.now());
      clearTimeout(timer);
      timer = scheduleUpdate();
    }
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return currentTimeMs;
}
