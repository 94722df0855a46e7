import type { InferType } from 'yup';

import { entryFields, ROD_NUMBER_RANGE } from '../entries/entryFields';
import { defineInteger, defineOptionalId, defineText } from '../validation/fields';
import { rigComponentsSchema } from './rigComponents';

/** Holds a snapshot of the components, so that a change to the template leaves it unchanged. */
export const rigEntrySchema = rigComponentsSchema.shape({
  ...entryFields,
  rodNo: defineInteger(ROD_NUMBER_RANGE),
  rigName: defineText('Name the rig'),
  rigTemplateId: defineOptionalId(),
});

export type RigEntry = InferType<typeof rigEntrySchema>;
