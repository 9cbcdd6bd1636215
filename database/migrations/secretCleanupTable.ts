export const CREATE_SECRET_CLEANUP_TABLE = `
  CREATE TABLE secretCleanup (
    secretRef TEXT PRIMARY KEY
  ) STRICT
`;
