import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADII, SIZES, SPACING } from '../../constants/theme';
import { CAST_ANGLE_STEP_DEG, CAST_DISTANCE_STEP_WRAPS } from '../../domain/readings/stepScales';
import type { Swim } from '../../domain/venues/swim';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useSetting } from '../../hooks/useSetting';
import { useTheme } from '../../hooks/useTheme';
import { BottomPicker } from '../readings/BottomPicker';
import { DepthStepper } from '../readings/DepthStepper';
import { DirectionStepper } from '../readings/DirectionStepper';
import { DistanceStepper } from '../readings/DistanceStepper';
import { Column } from '../ui/layout';
import { formatLimitHint } from '../ui/Stepper';
import { CountdownControl } from './CountdownControl';
import type { CastDraft } from './useCastEntry';

/** Three steppers, two rows of chips and the buttons. */
const SIX_ROW_PANEL_HEIGHT = 6 * (SIZES.largeTouchTarget + SPACING.sm);

interface CastPanelProps {
  swim: Swim;
  draft: CastDraft;
  onChange: (changes: Partial<CastDraft>) => void;
  /** The bottom row of buttons. */
  children: ReactNode;
}

/** The controls of Cast entry, sized for the lower half of the window. */
export function CastPanel({ swim, draft, onChange, children }: CastPanelProps) {
  const { colors } = useTheme();
  const isCountdown = useSetting('depthEntryMode') === 'countdown';
  const gap = useIsCompactWindow() ? 'xs' : 'sm';
  const availableHeight = useWindowDimensions().height / 2 - useSafeAreaInsets().bottom;
  // An adjusted count-down stays approximate; a depth stepped in float mode is measured.
  const sinkDurationSeconds = isCountdown ? draft.sinkDurationSeconds : null;

  return (
    <Column gap={gap} style={[styles.panel, { borderColor: colors.border }]}>
      <DirectionStepper
        value={draft.angleDeg}
        step={CAST_ANGLE_STEP_DEG}
        onChange={(angleDeg) => onChange({ angleDeg })}
      />
      <DistanceStepper
        swim={swim}
        value={draft.wraps}
        stepWraps={CAST_DISTANCE_STEP_WRAPS}
        hint={draft.distanceLimit && formatLimitHint(draft.distanceLimit, 'distance')}
        onChange={(wraps) => onChange({ wraps, distanceLimit: null })}
      />
      {isCountdown && (
        <CountdownControl sinkDurationSeconds={draft.sinkDurationSeconds} onChange={onChange} />
      )}
      <DepthStepper
        value={draft.depthM}
        isApproximate={draft.sinkDurationSeconds !== null}
        hint={draft.depthLimit && formatLimitHint(draft.depthLimit, 'depth')}
        onChange={(depthM) => onChange({ depthM, sinkDurationSeconds, depthLimit: null })}
      />
      <BottomPicker
        value={draft.bottom}
        isSingleRow={isCountdown || availableHeight < SIX_ROW_PANEL_HEIGHT}
        onChange={(bottom) => onChange({ bottom })}
      />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
