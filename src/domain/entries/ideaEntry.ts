import { object, type InferType } from 'yup';

import { defineOptionalId, defineText, MAX_NOTE_LENGTH } from '../validation/fields';
import { entryFields } from './entryFields';

export const ideaEntrySchema = object({
  ...entryFields,
  sessionId: defineOptionalId(),
  text: defineText('Write your idea', MAX_NOTE_LENGTH),
});

export type IdeaEntry = InferType<typeof ideaEntrySchema>;
