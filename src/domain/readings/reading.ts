import { object, type InferType } from 'yup';

import { ANGLE_RANGE_DEG, WRAPS_RANGE } from '../geometry/position';
import type { Range } from '../numbers/range';
import {
  defineEnum,
  defineId,
  defineNote,
  defineNumber,
  defineOptionalNumber,
  defineTimestamp,
} from '../validation/fields';

export const MAX_READINGS_PER_SWIM = 500;
export const DEPTH_RANGE_M: Range = { min: 0.1, max: 30 };
export const SINK_DURATION_RANGE_SECONDS: Range = { min: 0.1, max: 300 };

export const BOTTOM_TYPES = ['silt', 'clay', 'gravel', 'sand', 'weed', 'rock'] as const;
export type BottomType = (typeof BOTTOM_TYPES)[number];

export const readingSchema = object({
  id: defineId(),
  swimId: defineId(),
  angleDeg: defineNumber(ANGLE_RANGE_DEG),
  wraps: defineNumber(WRAPS_RANGE),
  depthM: defineNumber(DEPTH_RANGE_M),
  bottom: defineEnum(BOTTOM_TYPES),
  /** Set when depthM was derived from a count-down, which makes it approximate. */
  sinkDurationSeconds: defineOptionalNumber(SINK_DURATION_RANGE_SECONDS),
  note: defineNote(),
  createdAt: defineTimestamp(),
});

export type Reading = InferType<typeof readingSchema>;
