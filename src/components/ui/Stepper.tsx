import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SIZES, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { applySteps, type StepResult } from '../../domain/numbers/applySteps';
import { clampToRange, type Range } from '../../domain/numbers/range';
import { playStepHaptic } from '../../services/haptics';
import type { IconName } from './Icon';
import { Row } from './layout';
import { StepButton } from './StepButton';
import { Text } from './Text';

const SCRUB_ACTIVATION_DISTANCE = 8;
const SCRUB_DISTANCE_PER_STEP = 12;
/** A drag of this length, which fits on a 360 dp screen, crosses the whole range. */
const SCRUB_FULL_RANGE_DISTANCE = 170;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface StepperProps {
  label: string;
  /** `value` and `range` are in the stored unit. */
  value: number;
  range: Range;
  /** In the displayed unit, so that steps fall on round displayed values. */
  step: number;
  /** displayed value = stored value × displayFactor */
  displayFactor?: number;
  /** The large figure: "18". */
  valueText: string;
  /** The small text after it, one line per part: "wraps · 64.8 m". */
  unitText: string;
  /** Replaces the label with a red hint. */
  hint?: string | null;
  icons?: readonly [decrease: IconName, increase: IconName];
  /** Puts the buttons on the left. */
  isMirrored?: boolean;
  onChange: (value: number) => void;
}

/** "Maximum distance" */
export function formatLimitHint(limit: keyof Range, label: string): string {
  return `${limit === 'max' ? 'Maximum' : 'Minimum'} ${label.toLowerCase()}`;
}

export function Stepper({
  label,
  value,
  range,
  step,
  displayFactor = 1,
  valueText,
  unitText,
  hint,
  icons = ['minus', 'plus'],
  isMirrored,
  onChange,
}: StepperProps) {
  const [lastResult, setLastResult] = useState<StepResult | null>(null);
  const [scrubStartValue, setScrubStartValue] = useState(value);
  const displayRange = { min: range.min * displayFactor, max: range.max * displayFactor };

  function moveValue(startValue: number, stepCount: number) {
    const { value: displayValue, limit } = applySteps(
      startValue * displayFactor,
      stepCount,
      step,
      displayRange,
    );
    const nextValue =
      stepCount === 0 ? startValue : clampToRange(displayValue / displayFactor, range);
    setLastResult({ value: nextValue, limit });
    if (nextValue === value) return;
    playStepHaptic();
    onChange(nextValue);
  }

  function scrubValue(distance: number) {
    // The linear term gives fine control; the cubic term reaches either end in one drag.
    const rangeStepCount = (displayRange.max - displayRange.min) / step;
    const stepCount =
      distance / SCRUB_DISTANCE_PER_STEP +
      rangeStepCount * (distance / SCRUB_FULL_RANGE_DISTANCE) ** 3;
    moveValue(scrubStartValue, Math.trunc(stepCount));
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`scrub-${label}`)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onBegin(() => setScrubStartValue(value))
    .onUpdate((event) => scrubValue(event.translationX));

  const limit = lastResult?.value === value ? lastResult.limit : null;
  const shownHint = limit ? formatLimitHint(limit, label) : hint;

  return (
    <Row style={isMirrored && styles.mirrored}>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={`${valueText} ${unitText}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveValue(value, nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={[styles.readout, isMirrored && styles.mirroredReadout]}
        >
          <Text variant="label" color={shownHint ? 'danger' : 'textMuted'}>
            {shownHint ?? label}
          </Text>
          <View style={styles.valueLine}>
            <Text variant="value" color={shownHint ? 'danger' : 'text'} maxFontSizeMultiplier={1.2}>
              {valueText}
            </Text>
            <View style={styles.unitParts}>
              {unitText.split(' · ').map((part) => (
                <Text key={part} variant="secondary" color="textMuted" style={styles.unitPart}>
                  {part}
                </Text>
              ))}
            </View>
          </View>
        </View>
      </GestureDetector>
      <Row>
        <StepButton
          icon={icons[0]}
          label={`Decrease ${label.toLowerCase()}`}
          onStep={() => moveValue(value, -1)}
        />
        <StepButton
          icon={icons[1]}
          label={`Increase ${label.toLowerCase()}`}
          onStep={() => moveValue(value, 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
  readout: { flex: 1, minHeight: SIZES.largeTouchTarget, justifyContent: 'center' },
  mirroredReadout: { alignItems: 'flex-end' },
  valueLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  unitParts: { flexShrink: 1, paddingBottom: SPACING.xs },
  // Two parts fit in the height of the figure, so the buttons never move.
  unitPart: { lineHeight: TYPOGRAPHY.caption.lineHeight },
});
