import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { getSinkDurationSeconds } from '../../domain/readings/countdown';
import { MS_PER_SECOND } from '../../domain/time/timestamp';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { playStepHaptic } from '../../services/haptics';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layout';
import { Text } from '../ui/Text';

const LABEL = 'Hold from splash to landing';
const DISPLAY_INTERVAL_MS = 100;
/** The hold continues while the touch is within this distance of where it began. */
const MAX_TOUCH_DISTANCE = 200;

interface CountdownButtonProps {
  /** The last measured sink duration, in seconds. */
  value: number | null;
  style?: StyleProp<ViewStyle>;
  onChange: (sinkDurationSeconds: number) => void;
}

/** Measures how long it is held. */
export function CountdownButton({ value, style, onChange }: CountdownButtonProps) {
  const { colors } = useTheme();
  const { clock } = useServices();
  const [startMs, setStartMs] = useState<number | null>(null);
  const [elapsedMs, setElapsedMs] = useState(0);
  const isHeld = startMs !== null;
  const shownSeconds = isHeld ? elapsedMs / MS_PER_SECOND : value;
  const foreground = isHeld ? 'onPrimary' : 'text';

  useEffect(() => {
    if (startMs === null) return;
    const intervalId = setInterval(
      () => setElapsedMs(clock.getTimeMs() - startMs),
      DISPLAY_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [startMs, clock]);

  function startTiming() {
    setStartMs(clock.getTimeMs());
    setElapsedMs(0);
    playStepHaptic();
  }

  /** `holdDurationMs` is measured natively, so a busy JavaScript thread does not alter it. */
  function stopTiming(holdDurationMs: number, isReleased: boolean) {
    const sinkDurationSeconds = getSinkDurationSeconds(holdDurationMs);
    setStartMs(null);
    if (!isReleased || sinkDurationSeconds === null) return;
    playStepHaptic();
    onChange(sinkDurationSeconds);
  }

  // Pressable's onPressOut cannot distinguish a release from a touch that a scroll has cancelled.
  const holdGesture = Gesture.LongPress()
    .runOnJS(true)
    .withTestId('countdown-hold')
    .minDuration(0)
    .maxDistance(MAX_TOUCH_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onStart(startTiming)
    .onEnd((event, isReleased) => stopTiming(event.duration, isReleased));

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label={LABEL}
        style={[
          styles.button,
          {
            backgroundColor: isHeld ? colors.primary : colors.primaryTint,
            borderColor: colors.primary,
          },
          style,
        ]}
      >
        <Icon name="timer-outline" size={SIZES.iconLarge} color={isHeld ? foreground : 'primary'} />
        <Text variant="bodyStrong" color={foreground} style={layoutStyles.fill}>
          {isHeld ? 'Let go when it lands' : LABEL}
        </Text>
        {shownSeconds !== null && (
          <Text variant="stat" color={foreground}>
            {`${shownSeconds.toFixed(1)} s`}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.largeTouchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
});
