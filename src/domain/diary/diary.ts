import type { InferType, ObjectSchema, Schema } from 'yup';

import { catchSchema } from '../catches/catch';
import { baitEntrySchema } from '../entries/baitEntry';
import { feedingEntrySchema } from '../entries/feedingEntry';
import { ideaEntrySchema } from '../entries/ideaEntry';
import { weatherEntrySchema } from '../entries/weatherEntry';
import { hotspotSchema } from '../hotspots/hotspot';
import { readingSchema } from '../readings/reading';
import { rigEntrySchema } from '../rigs/rigEntry';
import { rigTemplateSchema } from '../rigs/rigTemplate';
import { rodEventSchema } from '../rods/rodEvent';
import { sessionSchema } from '../session/session';
import { swimSchema } from '../venues/swim';
import { venueSchema } from '../venues/venue';

const SCHEMAS = {
  venues: venueSchema,
  swims: swimSchema,
  readings: readingSchema,
  hotspots: hotspotSchema,
  rigTemplates: rigTemplateSchema,
  sessions: sessionSchema,
  feedingEntries: feedingEntrySchema,
  rigEntries: rigEntrySchema,
  baitEntries: baitEntrySchema,
  catches: catchSchema,
  weatherEntries: weatherEntrySchema,
  ideaEntries: ideaEntrySchema,
  rodEvents: rodEventSchema,
};

export type TableName = keyof typeof SCHEMAS;
export type RowByTable = { [Name in TableName]: InferType<(typeof SCHEMAS)[Name]> };

/** Every row of every diary table, in insertion order. */
export type Diary = { [Name in TableName]: RowByTable[Name][] };

/** A table's columns are the fields of its schema. */
export const TABLE_SCHEMAS: { [Name in TableName]: ObjectSchema<RowByTable[Name]> } = SCHEMAS;

/** Each table follows the tables that it references. */
export const TABLE_NAMES = Object.keys(SCHEMAS) as TableName[];

/** Validates `values` and fills each omitted field with its default. Throws ValidationError. */
export function createRow<Name extends TableName>(
  tableName: Name,
  values: Partial<RowByTable[Name]>,
): RowByTable[Name] {
  const schema: Schema = TABLE_SCHEMAS[tableName];
  return schema.validateSync(values, { stripUnknown: true });
}
