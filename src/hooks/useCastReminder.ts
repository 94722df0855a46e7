import { useEffect } from 'react';
import { AppState, Vibration } from 'react-native';

import { getRecastDueMs } from '../domain/feeder/getRecastDueMs';
import { getRodEventTimeline } from '../services/database/rodRepository';
import { useActiveSession } from './useActiveSession';
import { useServices } from './useServices';
import { useSetting } from './useSetting';
import { useStores } from './useStores';

/** A haptic tick is too weak to notice on a side tray. iOS uses its own fixed duration. */
const VIBRATION_DURATION_MS = 700;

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
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const scheduleVibration = () => {
      clearTimeout(timeoutId);
      const dueMs = getRecastDueMs(getRodEventTimeline(database, session.id), intervalMinutes);
      const nowMs = clock.getTimeMs();
      if (dueMs === null || dueMs <= nowMs) return;
      timeoutId = setTimeout(() => Vibration.vibrate(VIBRATION_DURATION_MS), dueMs - nowMs);
    };

    scheduleVibration();
    const unsubscribeFromWrites = revisionStore.subscribe(scheduleVibration);
    // A timeout does not advance while the device sleeps.
    const appStateSubscription = AppState.addEventListener('change', scheduleVibration);
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromWrites();
      appStateSubscription.remove();
    };
  }, [session, intervalMinutes, database, clock, revisionStore]);
}
