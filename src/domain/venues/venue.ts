import { object, type InferType } from 'yup';

import { defineId, defineNote, defineText, defineTimestamp } from '../validation/fields';

export const venueSchema = object({
  id: defineId(),
  name: defineText('Give the venue a name', 60),
  notes: defineNote(),
  createdAt: defineTimestamp(),
});

export type Venue = InferType<typeof venueSchema>;
