import { getHotspotRecord } from '../../../src/services/database/hotspotRepository';
import { createTestDatabase } from '../../support/createTestDatabase';
import { addEntry, addHotspot, addSession } from '../../support/factories';

/** `entries` refer to the hotspot unless they set hotspotId. */
function getRecordOf(entries) {
  const database = createTestDatabase();
  const { id: hotspotId, swimId } = addHotspot(database);
  const sessionId = addSession(database, { swimId }).id;
  for (const { kind, ...values } of entries)
    addEntry(database, kind, { sessionId, hotspotId, ...values });
  return getHotspotRecord(database, hotspotId);
}

describe('getHotspotRecord', () => {
  it('ignores entries that do not refer to the hotspot', () => {
    expect(getRecordOf([{ kind: 'catch', weightKg: 9, hotspotId: null }])).toMatchObject({
      catchCount: 0,
      maxWeightKg: null,
      lastFishedAt: null,
    });
  });

  it('counts weighed and unweighed catches', () => {
    const catches = [9, 14.2, null].map((weightKg) => ({ kind: 'catch', weightKg }));
    expect(getRecordOf(catches)).toMatchObject({ catchCount: 3, maxWeightKg: 14.2 });
  });

  it('does not count a lost fish as a catch', () => {
    expect(getRecordOf([{ kind: 'rod', type: 'lost_fish' }])).toMatchObject({
      catchCount: 0,
      rodEventCount: 1,
    });
  });

  it('sums the weighed feed', () => {
    const feedings = [1, 1.5, null].map((quantityKg) => ({ kind: 'feeding', quantityKg }));
    expect(getRecordOf(feedings)).toMatchObject({
      feedingCount: 3,
      unweighedFeedingCount: 1,
      feedQuantityKg: 2.5,
    });
  });

  it('selects lastFishedAt by instant, across UTC offsets', () => {
    const record = getRecordOf([
      { kind: 'rod', at: '2027-06-01T09:30:00+01:00' },
      { kind: 'catch', at: '2027-06-01T10:00:00+02:00' },
    ]);
    expect(record.lastFishedAt).toBe('2027-06-01T09:30:00+01:00');
  });
});
