import { randomUUID } from 'node:crypto';

import { createRow } from '../../src/domain/diary/diary';
import { ENTRY_TABLE_NAMES, sortChronologically } from '../../src/domain/entries/timeline';
import { saveEntry } from '../../src/services/database/entryRepository';
import { saveRow } from '../../src/services/database/rows';

// Each add function saves a valid row, and also adds its parent unless `values` names one.

const SESSION_START_AT = '2027-06-01T06:00:00+02:00';
const ENTRY_AT = '2027-06-01T09:00:00+02:00';

const REQUIRED_ENTRY_VALUES = {
  feeding: { method: 'spomb', baitDesc: 'Hemp and corn' },
  rig: { rodNo: 1, rigName: 'Ronnie' },
  bait: { bait: 'Boilie' },
  catch: { species: 'mirror' },
  weather: {},
  idea: { text: 'Try the margin' },
  rod: { rodNo: 1, type: 'cast' },
};

function addRow(database, tableName, values) {
  return saveRow(database, tableName, { id: randomUUID(), createdAt: SESSION_START_AT, ...values });
}

export function addVenue(database, values = {}) {
  return addRow(database, 'venues', { name: 'North Lake', ...values });
}

export function addSwim(database, { venueId = addVenue(database).id, ...values } = {}) {
  return addRow(database, 'swims', { venueId, name: 'Peg 4', ...values });
}

export function addReading(database, { swimId = addSwim(database).id, ...values } = {}) {
  return addRow(database, 'readings', {
    swimId,
    angleDeg: 0,
    wraps: 10,
    depthM: 2.4,
    bottom: 'gravel',
    ...values,
  });
}

export function addHotspot(database, { swimId = addSwim(database).id, ...values } = {}) {
  return addRow(database, 'hotspots', {
    swimId,
    label: 'Gravel bar',
    type: 'feeding',
    angleDeg: -10,
    wraps: 17,
    ...values,
  });
}

export function addRigTemplate(database, values = {}) {
  return addRow(database, 'rigTemplates', { name: 'Winter Ronnie', ...values });
}

/** The session is active unless `values` has an `endAt`. */
export function addSession(database, { swimId = addSwim(database).id, ...values } = {}) {
  const status = values.endAt ? 'ended' : 'active';
  return addRow(database, 'sessions', { swimId, startAt: SESSION_START_AT, status, ...values });
}

export function addEntry(database, kind, { sessionId = addSession(database).id, ...values } = {}) {
  return saveEntry(database, kind, {
    id: randomUUID(),
    sessionId,
    at: ENTRY_AT,
    ...REQUIRED_ENTRY_VALUES[kind],
    ...values,
  });
}

/** Builds a Timeline without a database from `{ kind, ...values }` objects in insertion order. */
export function createTimeline(entries) {
  return sortChronologically(
    entries.map(({ kind, ...values }, index) => ({
      kind,
      ...createRow(ENTRY_TABLE_NAMES[kind], {
        id: randomUUID(),
        sessionId: 'session-1',
        at: ENTRY_AT,
        sequence: index + 1,
        ...REQUIRED_ENTRY_VALUES[kind],
        ...values,
      }),
    })),
  );
}

/** Builds one TimelineEntry without a database. */
export function createEntry(kind, values) {
  return createTimeline([{ kind, ...values }])[0];
}
