import { object, type InferType } from 'yup';

import { defineOptionalInteger, defineOptionalText, defineText } from '../validation/fields';
import { entryFields, ROD_NUMBER_RANGE } from './entryFields';

export const baitEntrySchema = object({
  ...entryFields,
  rodNo: defineOptionalInteger(ROD_NUMBER_RANGE),
  bait: defineText('Name the bait'),
  size: defineOptionalText(),
  flavour: defineOptionalText(),
});

export type BaitEntry = InferType<typeof baitEntrySchema>;
