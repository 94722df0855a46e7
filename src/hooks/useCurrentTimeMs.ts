import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { MS_PER_SECOND } from '../domain/time/timestamp';
import { useServices } from './useServices';

/** Re-renders the caller every second while its screen is focused. Use it in leaf components. */
export function useCurrentTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(clock.getTimeMs());
      updateTime();
      const intervalId = setInterval(updateTime, MS_PER_SECOND);
      return () => clearInterval(intervalId);
    }, [clock]),
  );
  return timeMs;
}
