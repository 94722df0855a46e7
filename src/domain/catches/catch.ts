import { object, type InferType } from 'yup';

import { entryFields, ROD_NUMBER_RANGE } from '../entries/entryFields';
import type { Range } from '../numbers/range';
import {
  defineBoolean,
  defineEnum,
  defineNote,
  defineOptionalId,
  defineOptionalInteger,
  defineOptionalNumber,
  defineOptionalText,
} from '../validation/fields';

export const SPECIES = [
  'common',
  'mirror',
  'leather',
  'grass',
  'bream',
  'roach',
  'rudd',
  'tench',
  'crucian',
  'f1',
  'barbel',
  'chub',
  'ide',
  'other',
] as const;
export type Species = (typeof SPECIES)[number];

export const FISH_WEIGHT_RANGE_KG: Range = { min: 0, max: 60 };

/** Excludes path separators, percent-encoding and a leading dot. */
const PLAIN_FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

export const catchSchema = object({
  ...entryFields,
  species: defineEnum(SPECIES),
  /** Null when the fish was not weighed. */
  weightKg: defineOptionalNumber(FISH_WEIGHT_RANGE_KG),
  rodNo: defineOptionalInteger(ROD_NUMBER_RANGE),
  hotspotId: defineOptionalId(),
  bait: defineOptionalText(),
  rig: defineOptionalText(),
  rigTemplateId: defineOptionalId(),
  /** Relative to the photo directory, because the iOS container path changes on update. */
  photoPath: defineOptionalText().matches(PLAIN_FILE_NAME_PATTERN, 'This is not a photo file name'),
  released: defineBoolean(true),
  /** True when the catch was logged from the tally pad. */
  isTallied: defineBoolean(false),
  note: defineNote(),
});

export type Catch = InferType<typeof catchSchema>;

/** True for a tallied catch that has not been given a weight, a photo or a note. */
export function isTallyWithoutDetails({ isTallied, weightKg, photoPath, note }: Catch): boolean {
  return isTallied && weightKg === null && photoPath === null && note === null;
}
