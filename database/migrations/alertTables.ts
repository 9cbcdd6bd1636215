export const CREATE_ALERT_TABLES = `
  CREATE TABLE alertSubscription (
    locationId TEXT PRIMARY KEY REFERENCES location (id) ON DELETE CASCADE,
    official INTEGER NOT NULL,
    lightningKm INTEGER,
    pushToken TEXT
  ) STRICT;

  -- No foreign key: a row outlives its location until the server has confirmed the removal.
  CREATE TABLE pushRegistration (
    locationId TEXT PRIMARY KEY,
    preferences TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shownNotification (
    id TEXT PRIMARY KEY,
    shownAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE notifiedStrike (
    locationId TEXT PRIMARY KEY REFERENCES location (id) ON DELETE CASCADE,
    source TEXT NOT NULL,
    time INTEGER NOT NULL,
    distanceKm REAL NOT NULL
  ) STRICT
`;
