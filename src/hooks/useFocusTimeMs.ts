import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../domain/time/timestamp';
import { useServices } from './useServices';

/**
 * The last instant of the minute in which the screen gained focus or the app was resumed. It is
 * later than every entry, and a quick return to the screen does not invalidate a query that uses it.
 */
export function useFocusTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(clock.getTimeMs());
      updateTime();
      const subscription = AppState.addEventListener('change', updateTime);
      return () => subscription.remove();
    }, [clock]),
  );
  return (Math.floor(timeMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE - 1;
}
