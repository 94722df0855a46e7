import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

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
/** The press continues while the touch is within this distance of the button. */
const PRESS_RETENTION_OFFSET = 200;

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
  const startMsRef = useRef(0);
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const shownSeconds = isHeld ? elapsedMs / MS_PER_SECOND : value;
  const foreground = isHeld ? 'onPrimary' : 'text';

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(
      () => setElapsedMs(clock.getTimeMs() - startMsRef.current),
      DISPLAY_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isHeld, clock]);

  function startTiming() {
    startMsRef.current = clock.getTimeMs();
    setElapsedMs(0);
    setIsHeld(true);
    playStepHaptic();
  }

  function stopTiming() {
    const sinkDurationSeconds = getSinkDurationSeconds(clock.getTimeMs() - startMsRef.current);
    setIsHeld(false);
    if (sinkDurationSeconds === null) return;
    playStepHaptic();
    onChange(sinkDurationSeconds);
  }

  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={startTiming}
      onPressOut={stopTiming}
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
      <Text variant="bodyStrong" color={foreground} selectable={false} style={layoutStyles.fill}>
        {isHeld ? 'Let go when it lands' : LABEL}
      </Text>
      {shownSeconds !== null && (
        <Text variant="stat" color={foreground} selectable={false}>
          {`${shownSeconds.toFixed(1)} s`}
        </Text>
      )}
    </Pressable>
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
