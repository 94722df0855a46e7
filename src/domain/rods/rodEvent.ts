import { object, type InferType } from 'yup';

import { entryFields, ROD_NUMBER_RANGE } from '../entries/entryFields';
import { defineEnum, defineInteger, defineNote, defineOptionalId } from '../validation/fields';

export const ROD_EVENT_TYPES = ['cast', 'retrieve', 'lost_fish'] as const;
export type RodEventType = (typeof ROD_EVENT_TYPES)[number];

export const rodEventSchema = object({
  ...entryFields,
  rodNo: defineInteger(ROD_NUMBER_RANGE),
  type: defineEnum(ROD_EVENT_TYPES),
  hotspotId: defineOptionalId(),
  note: defineNote(),
});

export type RodEvent = InferType<typeof rodEventSchema>;
