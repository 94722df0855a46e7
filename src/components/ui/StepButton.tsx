import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 350;
const INITIAL_REPEAT_INTERVAL_MS = 170;
const MIN_REPEAT_INTERVAL_MS = 40;
const REPEAT_INTERVAL_DECAY = 0.88;

interface StepButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly at an increasing rate while held. */
export function StepButton({ icon, label, onStep }: StepButtonProps) {
  const { colors } = useTheme();
  const [isRepeating, setIsRepeating] = useState(false);
  const emitStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isRepeating) return;
    let timeoutId: ReturnType<typeof setTimeout>;
    function repeatStep(intervalMs: number) {
      emitStep();
      const nextIntervalMs = Math.max(MIN_REPEAT_INTERVAL_MS, intervalMs * REPEAT_INTERVAL_DECAY);
      timeoutId = setTimeout(() => repeatStep(nextIntervalMs), intervalMs);
    }
    repeatStep(INITIAL_REPEAT_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name={icon} size={SIZES.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.largeTouchTarget + SPACING.md,
    height: SIZES.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
