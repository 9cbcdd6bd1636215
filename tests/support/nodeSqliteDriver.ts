import {Database} from 'node-sqlite3-wasm';

/** Real SQLite for tests, in memory unless `filePath` is given. */
export const openNodeSqliteDriver = (filePath = ':memory:') => {
  const connection = new Database(filePath);
  return {
    executeScript: async sql => connection.exec(sql),
    runStatement: async (sql, parameters = []) => void connection.run(sql, parameters),
    queryRows: async (sql, parameters = []) => connection.all(sql, parameters),
    close: () => connection.close(),
  };
};
