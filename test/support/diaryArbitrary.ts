import fc from 'fast-check';

import { createRow, TABLE_NAMES, TABLE_SCHEMAS } from '../../src/domain/diary/diary';
import { createSampleSeed } from './createSampleSeed';

const TEXT_UNITS = ['"', "'", '\\', '\n', '\u2028', ' ', '%', ']}', '🎣', '👍🏽', 'Ж', 'ё', 'é', 'a'];

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...TEXT_UNITS), minLength: 1, maxLength: 10 })
  .filter((text) => text.trim() !== '');

/** Ids, references, timestamps and the session status keep `sampleValue`, which is consistent. */
function createValueArbitrary(columnName, { type, oneOf, tests, nullable }, sampleValue) {
  if (/^(id|at|status|photoPath)$|(Id|At)$/.test(columnName)) return fc.constant(sampleValue);
  if (nullable) return fc.option(createValueArbitrary(columnName, { type, oneOf, tests }));
  if (oneOf.length > 0) return fc.constantFrom(...oneOf);
  if (type === 'boolean') return fc.boolean();
  if (type === 'string') return textArbitrary;

  const range = Object.assign({}, ...tests.map(({ params }) => params));
  if (tests.some(({ name }) => name === 'integer')) return fc.integer(range);
  return fc.double({ ...range, noNaN: true });
}

export function createValuesArbitrary(schema, sampleValues) {
  const entries = Object.entries(schema.describe().fields).map(([columnName, description]) => [
    columnName,
    createValueArbitrary(columnName, description, sampleValues[columnName]),
  ]);
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

/** The first row keeps the id that other tables reference; the others have unordered ids. */
function createTableArbitrary(tableName) {
  const [sampleRow] = createSampleSeed().diary[tableName];
  const valuesArbitrary = createValuesArbitrary(TABLE_SCHEMAS[tableName], sampleRow);
  return fc
    .uniqueArray(fc.tuple(fc.uuid(), valuesArbitrary), {
      minLength: 1,
      maxLength: 4,
      selector: ([id]) => id,
    })
    .map((rows) =>
      rows.map(([id, values], index) =>
        createRow(tableName, index === 0 ? values : { ...values, id }),
      ),
    );
}

/** Valid diaries whose values are generated from the schemas, so that new columns are covered. */
export const diaryArbitrary = fc.record(
  Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, createTableArbitrary(tableName)])),
);
