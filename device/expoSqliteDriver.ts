import {openDatabaseAsync} from 'expo-sqlite';

import {SqlExecutor} from 'services/Database';

const DEFAULT_DATABASE_NAME = 'clearspell.db';

export const openExpoSqliteDriver = async (databaseName: string = DEFAULT_DATABASE_NAME): Promise<SqlExecutor> => {
  const connection = await openDatabaseAsync(databaseName);
  return {
    executeScript: sql => connection.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
  };
};
