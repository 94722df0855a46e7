import { object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import {
  defineEnum,
  defineId,
  defineNumber,
  defineOptionalText,
  defineText,
  defineTimestamp,
} from '../validation/fields';

export const WRAP_LENGTH_RANGE_M: Range = { min: 1, max: 10 };
export const DEFAULT_WRAP_LENGTH_M = 3.6;

/** Whether distances are entered and shown in wraps or in the length unit. Storage is in wraps. */
export const DISTANCE_MODES = ['wraps', 'length'] as const;
export type DistanceMode = (typeof DISTANCE_MODES)[number];

export const swimSchema = object({
  id: defineId(),
  venueId: defineId(),
  name: defineText('Give the swim a name', 40),
  landmark: defineOptionalText(),
  wrapLengthM: defineNumber(WRAP_LENGTH_RANGE_M).default(DEFAULT_WRAP_LENGTH_M),
  distanceMode: defineEnum(DISTANCE_MODES).default('wraps'),
  createdAt: defineTimestamp(),
});

export type Swim = InferType<typeof swimSchema>;
