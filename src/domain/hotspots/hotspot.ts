import { object, type InferType } from 'yup';

import { ANGLE_RANGE_DEG, WRAPS_RANGE } from '../geometry/position';
import type { Range } from '../numbers/range';
import {
  defineEnum,
  defineId,
  defineNote,
  defineNumber,
  defineOptionalNumber,
  defineOptionalText,
  defineText,
} from '../validation/fields';

export const HOTSPOT_TYPES = ['feeding', 'feature', 'snag', 'other'] as const;
export type HotspotType = (typeof HOTSPOT_TYPES)[number];

/** A rod is clipped past its spot by depth ÷ 3: at most 10 wraps, at 30 m with 1 m sticks. */
export const CLIP_WRAPS_RANGE: Range = { min: WRAPS_RANGE.min, max: WRAPS_RANGE.max + 10 };

export const hotspotSchema = object({
  id: defineId(),
  swimId: defineId(),
  label: defineText('Give the hotspot a label', 40),
  type: defineEnum(HOTSPOT_TYPES),
  angleDeg: defineNumber(ANGLE_RANGE_DEG),
  wraps: defineNumber(WRAPS_RANGE),
  landmark: defineOptionalText(),
  rodClipWraps: defineOptionalNumber(CLIP_WRAPS_RANGE),
  spodClipWraps: defineOptionalNumber(CLIP_WRAPS_RANGE),
  note: defineNote(),
});

export type Hotspot = InferType<typeof hotspotSchema>;
