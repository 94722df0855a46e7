import { object, type InferType } from 'yup';

import type { Range } from '../numbers/range';
import {
  defineEnum,
  defineOptionalId,
  defineOptionalInteger,
  defineOptionalNumber,
  defineText,
} from '../validation/fields';
import { entryFields } from './entryFields';

const FEEDING_METHODS = [
  'spod',
  'spomb',
  'pva',
  'throwing_stick',
  'catapult',
  'method_feeder',
  'cage_feeder',
  'bait_boat',
  'hand',
  'other',
] as const;
export type FeedingMethod = (typeof FEEDING_METHODS)[number];

export const FEED_QUANTITY_RANGE_KG: Range = { min: 0, max: 100 };
export const FEED_CAST_COUNT_RANGE: Range = { min: 1, max: 500 };

export const feedingEntrySchema = object({
  ...entryFields,
  hotspotId: defineOptionalId(),
  method: defineEnum(FEEDING_METHODS),
  baitDesc: defineText('Say what you fed', 200),
  quantityKg: defineOptionalNumber(FEED_QUANTITY_RANGE_KG),
  feedCastCount: defineOptionalInteger(FEED_CAST_COUNT_RANGE),
});

export type FeedingEntry = InferType<typeof feedingEntrySchema>;
