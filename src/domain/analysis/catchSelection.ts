import { array, object, string, type InferType } from 'yup';

import { defineEnum } from '../validation/fields';
import { analysisFilterSchema } from './analysisFilter';

/** The parts of a rod's set-up. A catch records each of them, and so does its rod's state. */
const SETUP_DIMENSIONS = ['bait', 'rig', 'hotspot'] as const;
export type SetupDimension = (typeof SETUP_DIMENSIONS)[number];

/** The dimensions whose value is stored in the row of a catch. */
const STORED_DIMENSIONS = [...SETUP_DIMENSIONS, 'id', 'session', 'species', 'hour'] as const;
export type StoredDimension = (typeof STORED_DIMENSIONS)[number];

/** The dimensions that take a set-up from the rod's state instead of the row of the catch. */
export const ROD_DIMENSIONS = { bait: 'rodBait', rig: 'rodRig', hotspot: 'rodHotspot' } as const;

/** Selects the catches whose value of `dimension` is one of `values`. */
const catchSelectionSchema = object({
  dimension: defineEnum([...STORED_DIMENSIONS, ...Object.values(ROD_DIMENSIONS), 'pressureTrend']),
  values: array(string().defined()).required(),
});

export type CatchSelection = InferType<typeof catchSelectionSchema>;
export type StoredSelection = CatchSelection & { dimension: StoredDimension };

const catchListRequestSchema = object({
  title: string().required(),
  filter: analysisFilterSchema,
  selection: catchSelectionSchema,
}).json();

export type CatchListRequest = InferType<typeof catchListRequestSchema>;

/** Returns null when `json` is not a serialised CatchListRequest. */
export function parseCatchListRequest(json: string | undefined): CatchListRequest | null {
  return catchListRequestSchema.isValidSync(json) ? catchListRequestSchema.cast(json) : null;
}
