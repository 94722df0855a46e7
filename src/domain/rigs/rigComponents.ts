import { object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import {
  defineOptionalEnum,
  defineOptionalInteger,
  defineOptionalNumber,
  defineOptionalText,
} from '../validation/fields';

export const RIG_PATTERNS = [
  'hair',
  'blowback',
  'ronnie',
  'german',
  'multi',
  'hinged_stiff',
  'chod',
  'zig',
  'solid_pva_bag',
  'method',
  'hybrid',
  'running_cage',
  'paternoster',
  'helicopter_feeder',
] as const;
export type RigPattern = (typeof RIG_PATTERNS)[number];

export const HOOK_BARBS = ['barbed', 'micro_barbed', 'barbless'] as const;
export const LEAD_SYSTEMS = [
  'lead_clip',
  'helicopter',
  'inline',
  'running',
  'paternoster',
] as const;
export const LEAD_TYPES = [
  'pear',
  'flat_pear',
  'distance',
  'gripper',
  'method_feeder',
  'hybrid_feeder',
  'cage_feeder',
  'maggot_feeder',
] as const;
export const PRESENTATIONS = ['bottom_bait', 'wafter', 'pop_up', 'snowman'] as const;

export const HOOK_SIZE_RANGE: Range = { min: 1, max: 26 };
/** A zig hooklink can be several metres long. */
export const HOOKLINK_LENGTH_RANGE_CM: Range = { min: 1, max: 1000 };
export const BREAKING_STRAIN_RANGE_LB: Range = { min: 0.5, max: 100 };
export const HOOKLINK_DIAMETER_RANGE_MM: Range = { min: 0.05, max: 1.5 };
export const LEAD_WEIGHT_RANGE_G: Range = { min: 1, max: 500 };

/** The components that a RigTemplate describes and a RigEntry copies. */
export const rigComponentsSchema = object({
  pattern: defineOptionalEnum(RIG_PATTERNS),
  hookPattern: defineOptionalText(),
  hookSize: defineOptionalInteger(HOOK_SIZE_RANGE),
  hookBarb: defineOptionalEnum(HOOK_BARBS),
  /** The hooklink material. */
  hooklink: defineOptionalText(),
  hooklinkLengthCm: defineOptionalNumber(HOOKLINK_LENGTH_RANGE_CM),
  /** Stored in lb, the only unit in which it is entered and shown. */
  breakingStrainLb: defineOptionalNumber(BREAKING_STRAIN_RANGE_LB),
  hooklinkDiameterMm: defineOptionalNumber(HOOKLINK_DIAMETER_RANGE_MM),
  leadSystem: defineOptionalEnum(LEAD_SYSTEMS),
  leadType: defineOptionalEnum(LEAD_TYPES),
  leadWeightG: defineOptionalNumber(LEAD_WEIGHT_RANGE_G),
  leader: defineOptionalText(),
  presentation: defineOptionalEnum(PRESENTATIONS),
});

export type RigComponents = InferType<typeof rigComponentsSchema>;
