import {openDatabaseAsync} from 'expo-sqlite';

import {SqlExecutor} from 'services/Database';

const DATABASE_NAME = 'clearspell.db';

export const openExpoSqliteDriver = async (): Promise<SqlExecutor> => {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: sql => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
};
