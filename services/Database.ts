export type SqlValue = string | number | boolean | null;

export interface SqlExecutor {
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  queryRows: (sql: string, parameters?: SqlValue[]) => Promise<unknown[]>;
}

export interface Database extends SqlExecutor {
  /** `operation` must use its argument: a call on the database waits for the transaction and would deadlock. */
  runTransaction: <Result>(operation: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}
