import { isDeepStrictEqual } from 'node:util';

import { createInvalidColumnFinder } from '../../../src/domain/backup/createInvalidColumnFinder';
import { TABLE_NAMES, TABLE_SCHEMAS } from '../../../src/domain/diary/diary';
import { createSampleSeed } from '../../support/createSampleSeed';

const TEXTS = ['', ' a', 'a', '1', 'a'.repeat(2001)];
const TIMESTAMPS = ['2020-02-29T09:00:00Z', '2026-02-29T09:00:00Z', '2026-13-01T09:00:00Z'];
const OTHER_VALUES = [undefined, null, true, 0, 1.5, Infinity, ['a'], {}];

function listCandidateValues(field) {
  const bounds = field.describe().tests.flatMap(({ params }) => params?.min ?? params?.max ?? []);
  const boundaryValues = bounds.flatMap((bound) => [bound - 1, bound, bound + 0.01, bound + 1]);
  return [...TEXTS, ...TIMESTAMPS, ...OTHER_VALUES, ...boundaryValues];
}

function isAcceptedByYup(schema, row) {
  try {
    return isDeepStrictEqual(schema.validateSync(row, { disableStackTrace: true }), row);
  } catch {
    return false;
  }
}

describe('createInvalidColumnFinder', () => {
  it.each(TABLE_NAMES)(
    'accepts the same %s rows as a yup validation of the whole row',
    (tableName) => {
      const schema = TABLE_SCHEMAS[tableName];
      const [sampleRow] = createSampleSeed().diary[tableName];
      const rows = Object.entries(schema.fields).flatMap(([columnName, field]) =>
        listCandidateValues(field).map((value) => ({ ...sampleRow, [columnName]: value })),
      );
      const findInvalidColumn = createInvalidColumnFinder(tableName);

      const acceptedRows = rows.filter((row) => findInvalidColumn(row) === undefined);

      expect(acceptedRows).toEqual(rows.filter((row) => isAcceptedByYup(schema, row)));
    },
  );
});
