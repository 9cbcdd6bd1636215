export const CREATE_WINDOW_SUBSCRIPTION_TABLE = `
  CREATE TABLE windowSubscription (
    id TEXT PRIMARY KEY,
    locationId TEXT NOT NULL REFERENCES location (id) ON DELETE CASCADE,
    activityId TEXT NOT NULL,
    start INTEGER NOT NULL,
    "end" INTEGER NOT NULL,
    reminderAt INTEGER
  ) STRICT
`;
