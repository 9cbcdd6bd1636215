export const CREATE_ACTIVITY_TABLE = `
  CREATE TABLE activity (
    id TEXT PRIMARY KEY,
    isEnabled INTEGER NOT NULL,
    rules TEXT NOT NULL,
    availability TEXT NOT NULL,
    minWindowHours INTEGER NOT NULL
  ) STRICT
`;
