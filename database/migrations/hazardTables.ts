export const CREATE_HAZARD_TABLES = `
  CREATE TABLE hazardReport (
    id INTEGER PRIMARY KEY,
    locationId TEXT UNIQUE REFERENCES location (id) ON DELETE CASCADE,
    boundingBox TEXT NOT NULL,
    coverage TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE hazard (
    reportId INTEGER NOT NULL REFERENCES hazardReport (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    eventType TEXT NOT NULL,
    title TEXT NOT NULL,
    severity TEXT NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER,
    geometry TEXT NOT NULL,
    marker TEXT NOT NULL,
    source TEXT NOT NULL,
    description TEXT,
    instruction TEXT,
    link TEXT,
    hazardCount INTEGER NOT NULL,
    isSummary INTEGER NOT NULL,
    PRIMARY KEY (reportId, "order")
  ) STRICT
`;
