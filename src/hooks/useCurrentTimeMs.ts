import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { MS_PER_SECOND } from '../domain/time/timestamp';
import { useServices } from './useServices';

function truncateTime(timeMs: number, resolutionMs: number): number {
  return timeMs - (timeMs % resolutionMs);
}

/**
 * The time truncated to `resolutionMs`, polled every second while the screen is focused.
 * The caller re-renders on each change, so use a fine resolution in leaf components only.
 */
export function useCurrentTimeMs(resolutionMs = 1): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => truncateTime(clock.getTimeMs(), resolutionMs));
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(truncateTime(clock.getTimeMs(), resolutionMs));
      updateTime();
      const intervalId = setInterval(updateTime, MS_PER_SECOND);
      return () => clearInterval(intervalId);
    }, [clock, resolutionMs]),
  );
  return timeMs;
}
