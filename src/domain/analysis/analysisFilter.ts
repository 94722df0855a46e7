import { object, string, type InferType } from 'yup';

import { DISCIPLINES } from '../session/session';
import { defineOptionalEnum, defineOptionalId } from '../validation/fields';

/** A null field does not restrict the analysis. */
export const analysisFilterSchema = object({
  venueId: defineOptionalId(),
  discipline: defineOptionalEnum(DISCIPLINES),
  dateRange: object({ firstDate: string().required(), lastDate: string().required() })
    .nullable()
    .default(null),
});

export type AnalysisFilter = InferType<typeof analysisFilterSchema>;

export const EMPTY_FILTER: AnalysisFilter = { venueId: null, discipline: null, dateRange: null };

export function isFilterActive(filter: AnalysisFilter): boolean {
  return Object.values(filter).some((value) => value !== null);
}
