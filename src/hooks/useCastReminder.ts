import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getRecastDueMs } from '../domain/feeder/getRecastDueMs';
import { createVibrationTimer } from '../services/createVibrationTimer';
import { getRodEventTimeline } from '../services/database/rodRepository';
import { useActiveSession } from './useActiveSession';
import { useServices } from './useServices';
import { useSetting } from './useSetting';
import { useStores } from './useStores';

/**
 * Vibrates once, `castIntervalMinutes` after the latest cast of an active feeder session.
 * It does not depend on screen focus: mount it once, in a layout that stays mounted.
 */
export function useCastReminder(): void {
  const { database, clock } = useServices();
  const { revisionStore } = useStores();
  const session = useActiveSession();
  const intervalMinutes = useSetting('castIntervalMinutes');

  useEffect(() => {
    if (session?.discipline !== 'feeder' || intervalMinutes === null) return;
    const { scheduleVibration, cancelVibration } = createVibrationTimer();

    const updateTimer = () => {
      const dueMs = getRecastDueMs(getRodEventTimeline(database, session.id), intervalMinutes);
      const nowMs = clock.getTimeMs();
      if (dueMs === null || dueMs <= nowMs) cancelVibration();
      else scheduleVibration(dueMs - nowMs);
    };

    updateTimer();
    const unsubscribeFromWrites = revisionStore.subscribe(updateTimer);
    // A timeout does not advance while the device sleeps.
    const appStateSubscription = AppState.addEventListener('change', updateTimer);
    return () => {
      cancelVibration();
      unsubscribeFromWrites();
      appStateSubscription.remove();
    };
  }, [session, intervalMinutes, database, clock, revisionStore]);
}
