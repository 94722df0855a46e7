const ENTRY_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  at TEXT NOT NULL,
  sequence INTEGER NOT NULL`;

const RIG_COMPONENT_COLUMNS = `
  pattern TEXT,
  hookPattern TEXT,
  hookSize INTEGER,
  hookBarb TEXT,
  hooklink TEXT,
  hooklinkLengthCm REAL,
  breakingStrainLb REAL,
  hooklinkDiameterMm REAL,
  leadSystem TEXT,
  leadType TEXT,
  leadWeightG REAL,
  leader TEXT,
  presentation TEXT`;

/** Timestamps carry different UTC offsets, so time indexes are on `unixepoch(column)`. */
export const VERSION_1_SQL = `
CREATE TABLE venues (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  notes TEXT,
  createdAt TEXT NOT NULL
);

CREATE TABLE swims (
  id TEXT PRIMARY KEY NOT NULL,
  venueId TEXT NOT NULL REFERENCES venues (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  landmark TEXT,
  wrapLengthM REAL NOT NULL,
  distanceMode TEXT NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX swimsByVenue ON swims (venueId);

CREATE TABLE readings (
  id TEXT PRIMARY KEY NOT NULL,
  swimId TEXT NOT NULL REFERENCES swims (id) ON DELETE CASCADE,
  angleDeg REAL NOT NULL,
  wraps REAL NOT NULL,
  depthM REAL NOT NULL,
  bottom TEXT NOT NULL,
  sinkDurationSeconds REAL,
  note TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX readingsBySwim ON readings (swimId);

CREATE TABLE hotspots (
  id TEXT PRIMARY KEY NOT NULL,
  swimId TEXT NOT NULL REFERENCES swims (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  type TEXT NOT NULL,
  angleDeg REAL NOT NULL,
  wraps REAL NOT NULL,
  landmark TEXT,
  rodClipWraps REAL,
  spodClipWraps REAL,
  note TEXT
);
CREATE INDEX hotspotsBySwim ON hotspots (swimId);

CREATE TABLE rigTemplates (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  discipline TEXT NOT NULL,${RIG_COMPONENT_COLUMNS},
  note TEXT,
  createdAt TEXT NOT NULL
);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  swimId TEXT NOT NULL REFERENCES swims (id) ON DELETE CASCADE,
  startAt TEXT NOT NULL,
  endAt TEXT,
  status TEXT NOT NULL,
  discipline TEXT NOT NULL,
  matchStartAt TEXT,
  matchDurationMinutes REAL,
  matchScoring TEXT,
  matchBestFishCount INTEGER,
  keepnetWeightKg REAL,
  keepnetIncludesWeighedFish INTEGER NOT NULL
);
CREATE INDEX sessionsBySwim ON sessions (swimId, unixepoch(startAt));
CREATE INDEX sessionsByTime ON sessions (unixepoch(startAt));
CREATE UNIQUE INDEX singleActiveSession ON sessions (status) WHERE status = 'active';

CREATE TABLE feedingEntries (${ENTRY_COLUMNS},
  hotspotId TEXT REFERENCES hotspots (id) ON DELETE SET NULL,
  method TEXT NOT NULL,
  baitDesc TEXT NOT NULL,
  quantityKg REAL,
  feedCastCount INTEGER
);
CREATE INDEX feedingEntriesBySession ON feedingEntries (sessionId, sequence);
CREATE INDEX feedingEntriesByHotspot ON feedingEntries (hotspotId);
CREATE INDEX feedingEntriesByTime ON feedingEntries (unixepoch(at));

CREATE TABLE rigEntries (${ENTRY_COLUMNS},
  rodNo INTEGER NOT NULL,
  rigName TEXT NOT NULL,
  rigTemplateId TEXT REFERENCES rigTemplates (id) ON DELETE SET NULL,${RIG_COMPONENT_COLUMNS}
);
CREATE INDEX rigEntriesBySession ON rigEntries (sessionId, sequence);
CREATE INDEX rigEntriesByTemplate ON rigEntries (rigTemplateId);
CREATE INDEX rigEntriesByTime ON rigEntries (unixepoch(at));

CREATE TABLE baitEntries (${ENTRY_COLUMNS},
  rodNo INTEGER,
  bait TEXT NOT NULL,
  size TEXT,
  flavour TEXT
);
CREATE INDEX baitEntriesBySession ON baitEntries (sessionId, sequence);
CREATE INDEX baitEntriesByTime ON baitEntries (unixepoch(at));

CREATE TABLE catches (${ENTRY_COLUMNS},
  species TEXT NOT NULL,
  weightKg REAL,
  rodNo INTEGER,
  hotspotId TEXT REFERENCES hotspots (id) ON DELETE SET NULL,
  bait TEXT,
  rig TEXT,
  rigTemplateId TEXT REFERENCES rigTemplates (id) ON DELETE SET NULL,
  photoPath TEXT,
  released INTEGER NOT NULL,
  isTallied INTEGER NOT NULL,
  note TEXT
);
CREATE INDEX catchesBySession ON catches (sessionId, sequence);
CREATE INDEX catchesBySessionWeight ON catches (sessionId, weightKg);
CREATE INDEX catchesBySpecies ON catches (species, weightKg);
CREATE INDEX catchesByHotspot ON catches (hotspotId, weightKg);
CREATE INDEX catchesByTemplate ON catches (rigTemplateId, weightKg);
CREATE INDEX catchesByTime ON catches (unixepoch(at));
CREATE INDEX catchesByPhoto ON catches (photoPath) WHERE photoPath IS NOT NULL;

CREATE TABLE weatherEntries (${ENTRY_COLUMNS},
  airTempC REAL,
  waterTempC REAL,
  pressureHpa REAL,
  windDir TEXT,
  windStrength TEXT,
  sky TEXT,
  note TEXT
);
CREATE INDEX weatherEntriesBySession ON weatherEntries (sessionId, sequence);

CREATE TABLE ideaEntries (
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
  at TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX ideaEntriesBySession ON ideaEntries (sessionId, sequence);
CREATE INDEX ideaEntriesByTime ON ideaEntries (unixepoch(at));

CREATE TABLE rodEvents (${ENTRY_COLUMNS},
  rodNo INTEGER NOT NULL,
  type TEXT NOT NULL,
  hotspotId TEXT REFERENCES hotspots (id) ON DELETE SET NULL,
  note TEXT
);
CREATE INDEX rodEventsBySession ON rodEvents (sessionId, sequence);
CREATE INDEX rodEventsByHotspot ON rodEvents (hotspotId, unixepoch(at));
CREATE INDEX lostFishBySession ON rodEvents (sessionId) WHERE type = 'lost_fish';

CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  valueJson TEXT NOT NULL
);

CREATE TABLE catchDrafts (
  sessionId TEXT PRIMARY KEY NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  photoPath TEXT,
  valuesJson TEXT NOT NULL
);
`;
