import { createDemoSeed } from '../../dev/demo/createDemoSeed';
import { TABLE_NAMES, TABLE_SCHEMAS } from '../../src/domain/diary/diary';
import { createFakeClock } from '../fakes/createFakeClock';

const { diary } = createDemoSeed(createFakeClock('2027-06-01T15:00:00+02:00'), 'carp');

it.each(TABLE_NAMES)('generates valid %s', (tableName) => {
  const validRows = diary[tableName].filter((row) =>
    TABLE_SCHEMAS[tableName].isValidSync(row, { strict: true }),
  );
  expect(validRows.length).toBeGreaterThan(0);
  expect(validRows).toEqual(diary[tableName]);
});
