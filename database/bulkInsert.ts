import {SqlExecutor, SqlValue} from 'services/Database';

/**
 * Writes rows of one shape in a single statement, because one statement for each would keep every other query waiting.
 * `tableName` and `columnNames` become SQL identifiers, so they must come from the code and never from input.
 */
export const insertOrReplaceRows = (
  executor: SqlExecutor,
  tableName: string,
  columnNames: string[],
  rows: Record<string, SqlValue>[],
): Promise<void> =>
  executor.runStatement(
    `INSERT OR REPLACE INTO ${tableName} (${columnNames.map(name => `"${name}"`).join(', ')})
     SELECT ${columnNames.map(name => `value ->> '${name}'`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
