import type { InferType } from 'yup';

import { DISCIPLINES } from '../session/session';
import {
  defineEnum,
  defineId,
  defineNote,
  defineText,
  defineTimestamp,
} from '../validation/fields';
import { rigComponentsSchema } from './rigComponents';

export const rigTemplateSchema = rigComponentsSchema.shape({
  id: defineId(),
  name: defineText('Give the rig a name'),
  discipline: defineEnum(DISCIPLINES).default('carp'),
  note: defineNote(),
  createdAt: defineTimestamp(),
});

export type RigTemplate = InferType<typeof rigTemplateSchema>;
