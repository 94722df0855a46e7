import {
  HOOK_BARB_LABELS,
  LEAD_SYSTEM_LABELS,
  LEAD_TYPE_LABELS,
  PRESENTATION_LABELS,
} from '../../data/rigLabels';
import { RIG_PATTERN_GUIDES } from '../../data/rigPatterns';
import { getTackleUnits, type NumericComponentName } from '../../domain/rigs/getTackleUnits';
import type { RigComponents } from '../../domain/rigs/rigComponents';
import { formatQuantity } from '../../domain/units/formatQuantity';
import type { UnitSettings } from '../../domain/units/units';

/** The display text of each component of `rig`, or null where it has no value. */
export function formatRigComponents(
  rig: RigComponents,
  unitSettings: UnitSettings,
): Record<keyof RigComponents, string | null> {
  const units = getTackleUnits(unitSettings);

  function formatNumber(name: NumericComponentName) {
    const value = rig[name];
    // A form holds NaN while its text is not a number.
    return value === null || Number.isNaN(value) ? null : formatQuantity(value, units[name]);
  }

  return {
    pattern: rig.pattern && RIG_PATTERN_GUIDES[rig.pattern].label,
    hookPattern: rig.hookPattern,
    hookSize: formatNumber('hookSize'),
    hookBarb: rig.hookBarb && HOOK_BARB_LABELS[rig.hookBarb],
    hooklink: rig.hooklink,
    hooklinkLengthCm: formatNumber('hooklinkLengthCm'),
    breakingStrainLb: formatNumber('breakingStrainLb'),
    hooklinkDiameterMm: formatNumber('hooklinkDiameterMm'),
    leadSystem: rig.leadSystem && LEAD_SYSTEM_LABELS[rig.leadSystem],
    leadType: rig.leadType && LEAD_TYPE_LABELS[rig.leadType],
    leadWeightG: formatNumber('leadWeightG'),
    leader: rig.leader,
    presentation: rig.presentation && PRESENTATION_LABELS[rig.presentation],
  };
}
