import { RIG_PATTERN_GUIDES } from '../../../data/rigPatterns';
import { TYPICAL_RIG_COMPONENTS } from '../../../data/typicalRigComponents';
import { clampToRange, type Range } from '../../numbers/range';
import type { Discipline } from '../../session/session';
import type { RigComponents, RigPattern } from '../rigComponents';
import { isFeederType, type FeederType } from '../tackle';

/** A template has a `discipline`; an entry has none. */
export type DrawableRig = RigComponents & { discipline?: Discipline };

export type HookShapeName = 'wide_gape' | 'curve_shank' | 'long_shank' | 'out_turned_eye';

const HOOK_SCALE_RANGE: Range = { min: 0.62, max: 1.1 };
const UNIT_SCALE_HOOK_SIZE = 4;
const HOOK_SCALE_PER_SIZE = 0.028;
const LEAD_SCALE_RANGE: Range = { min: 0.78, max: 1.18 };
const UNIT_SCALE_LEAD_WEIGHT_G = 85;
const UNIT_SCALE_FEEDER_WEIGHT_G = 30;
/** Smaller than the true 1/3, so that a light lead stays legible. */
const LEAD_SCALE_EXPONENT = 0.2;

const PATTERNS_BY_FEEDER: Record<FeederType, RigPattern> = {
  method_feeder: 'method',
  hybrid_feeder: 'hybrid',
  cage_feeder: 'running_cage',
  maggot_feeder: 'running_cage',
};

function inferPattern({ leadType, discipline }: DrawableRig): RigPattern {
  if (isFeederType(leadType)) return PATTERNS_BY_FEEDER[leadType];
  return discipline === 'feeder' ? 'running_cage' : 'hair';
}

function parseHookShape(hookPattern: string): HookShapeName {
  if (/curv|[ck]rank/i.test(hookPattern)) return 'curve_shank';
  if (/out\W*turn|chod|stiff/i.test(hookPattern)) return 'out_turned_eye';
  return /long|fine/i.test(hookPattern) ? 'long_shank' : 'wide_gape';
}

/** Chooses the parts to draw. A component without a value is drawn as the pattern's typical one. */
export function resolveRigParts(rig: DrawableRig) {
  const pattern = rig.pattern ?? inferPattern(rig);
  const typical = TYPICAL_RIG_COMPONENTS[pattern];
  const { discipline, bottoms } = RIG_PATTERN_GUIDES[pattern];
  const hooklink = rig.hooklink ?? typical.hooklink;
  const leadType = rig.leadType ?? typical.leadType;
  const unitWeightG = isFeederType(leadType)
    ? UNIT_SCALE_FEEDER_WEIGHT_G
    : UNIT_SCALE_LEAD_WEIGHT_G;
  const hookSize = getPositiveNumber(rig.hookSize, typical.hookSize);
  const leadWeightG = getPositiveNumber(rig.leadWeightG, unitWeightG);
  return {
    pattern,
    isCarpRig: discipline === 'carp',
    bottom: bottoms[0],
    hookShape: parseHookShape(rig.hookPattern ?? typical.hookPattern),
    hookScale: clampToRange(
      1 - (hookSize - UNIT_SCALE_HOOK_SIZE) * HOOK_SCALE_PER_SIZE,
      HOOK_SCALE_RANGE,
    ),
    hookBarb: rig.hookBarb,
    hooklinkLengthCm: getPositiveNumber(rig.hooklinkLengthCm, typical.hooklinkLengthCm),
    isHooklinkStiff: /stiff|boom|fluoro/i.test(hooklink),
    isHooklinkBraided: /braid/i.test(hooklink),
    leadSystem: rig.leadSystem ?? typical.leadSystem,
    leadType,
    leadScale: clampToRange((leadWeightG / unitWeightG) ** LEAD_SCALE_EXPONENT, LEAD_SCALE_RANGE),
    hasLeader: rig.leader !== null,
    presentation: rig.presentation ?? typical.presentation,
  };
}

export type RigParts = ReturnType<typeof resolveRigParts>;

/** A form that is being edited can hold NaN, zero or a negative `value`. */
function getPositiveNumber(value: number | null, defaultValue: number): number {
  return value !== null && value > 0 ? value : defaultValue;
}
