import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/theme';
import { isInRange, type Range } from '../../domain/numbers/range';
import { useServices } from '../../hooks/useServices';

const DOUBLE_TAP_RANGE_MS: Range = { min: 0, max: DOUBLE_TAP_INTERVAL_MS };

/**
 * Detects the second press of a double tap. The guard also starts on focus, because the button
 * that left the previous screen can be at the same position as the guarded one.
 */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const startTimeMsRef = useRef<number | null>(null);

  const startGuard = useCallback(() => {
    startTimeMsRef.current = clock.getTimeMs();
  }, [clock]);

  function cancelGuard() {
    startTimeMsRef.current = null;
  }

  function isGuardActive(): boolean {
    const startTimeMs = startTimeMsRef.current;
    return startTimeMs !== null && isInRange(clock.getTimeMs() - startTimeMs, DOUBLE_TAP_RANGE_MS);
  }

  useFocusEffect(startGuard);
  return { startGuard, cancelGuard, isGuardActive };
}
