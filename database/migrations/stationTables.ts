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
  ) STRICT
`;
