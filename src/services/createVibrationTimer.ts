import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

/** A haptic tick is too weak to notice on a side tray. iOS uses its own fixed duration. */
const VIBRATION_DURATION_MS = 700;
const KEEP_AWAKE_TAG = 'vibrationTimer';

function logKeepAwakeError(error: unknown): void {
  console.warn(`Cannot change the wake lock ${KEEP_AWAKE_TAG}`, error);
}

/** A one-shot timer that holds a wake lock while it is pending, because auto-lock stops timeouts. */
export function createVibrationTimer() {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  function cancelVibration(): void {
    if (timeoutId === null) return;
    clearTimeout(timeoutId);
    timeoutId = null;
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logKeepAwakeError);
  }

  /** Replaces any pending vibration. */
  function scheduleVibration(delayMs: number): void {
    if (timeoutId === null) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logKeepAwakeError);
    else clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      Vibration.vibrate(VIBRATION_DURATION_MS);
      cancelVibration();
    }, delayMs);
  }

  return { scheduleVibration, cancelVibration };
}
