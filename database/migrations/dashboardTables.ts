export const CREATE_DASHBOARD_TABLES = `
  CREATE TABLE location (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    timezone TEXT NOT NULL,
    elevation REAL,
    isCurrent INTEGER NOT NULL,
    nearestTown TEXT,
    "order" INTEGER NOT NULL,
    stationId TEXT REFERENCES station (id) ON DELETE SET NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX singleCurrentLocation ON location (isCurrent) WHERE isCurrent;

  CREATE TABLE dashboard (
    id TEXT PRIMARY KEY,
    locationId TEXT NOT NULL UNIQUE REFERENCES location (id) ON DELETE CASCADE,
    themeMode TEXT NOT NULL,
    background TEXT NOT NULL,
    photoUri TEXT,
    units TEXT NOT NULL
  ) STRICT;

  CREATE TABLE card (
    id TEXT PRIMARY KEY,
    dashboardId TEXT NOT NULL REFERENCES dashboard (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    options TEXT NOT NULL
  ) STRICT;
  CREATE INDEX cardByDashboard ON card (dashboardId, "order");

  CREATE TABLE provider (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    attribution TEXT,
    "order" INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE forecastCache (
    locationId TEXT NOT NULL REFERENCES location (id) ON DELETE CASCADE,
    provider TEXT NOT NULL,
    fetchedAt INTEGER NOT NULL,
    modelRunAt INTEGER NOT NULL,
    hasThunderstormData INTEGER NOT NULL,
    hourly TEXT NOT NULL,
    daily TEXT NOT NULL,
    PRIMARY KEY (locationId, provider)
  ) STRICT;

  CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT
`;
