export const CREATE_STATION_TABLES = `
  CREATE TABLE station (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    host TEXT,
    mac TEXT,
    stationRef TEXT,
    secretRef TEXT NOT NULL,
    status TEXT NOT NULL,
    lastSeen INTEGER
  ) STRICT;

  CREATE TABLE stationPollState (
    stationId TEXT PRIMARY KEY REFERENCES station (id) ON DELETE CASCADE,
    state TEXT NOT NULL
  ) STRICT;

  CREATE TABLE observation (
    stationId TEXT NOT NULL REFERENCES station (id) ON DELETE CASCADE,
    time INTEGER NOT NULL,
    temp REAL,
    humidity REAL,
    pressure REAL,
    windSpeed REAL,
    windGust REAL,
    windDir REAL,
    rainRate REAL,
    uv REAL,
    lightningCount INTEGER NOT NULL,
    lightningKm REAL,
    PRIMARY KEY (stationId, time)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE dayAheadForecast (
    locationId TEXT NOT NULL REFERENCES location (id) ON DELETE CASCADE,
    provider TEXT NOT NULL,
    time INTEGER NOT NULL,
    temp REAL NOT NULL,
    PRIMARY KEY (locationId, time, provider)
  ) STRICT, WITHOUT ROWID
`;
