import {z} from 'zod';

import {SqlExecutor, SqlValue} from 'services/Database';

export const booleanColumnSchema = z.int().transform(value => value !== 0);

/** Pipe it into the schema of the column's content. */
export const jsonColumnSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Column is not valid JSON');
    return z.NEVER;
  }
});

/** `tableName` and the keys of `row` become SQL identifiers, so they must come from the code and never from input. */
export const insertRow = (executor: SqlExecutor, tableName: string, row: Record<string, SqlValue>): Promise<void> => {
  const columnNames = Object.keys(row).map(name => `"${name}"`);
  const placeholders = columnNames.map(() => '?');
  return executor.runStatement(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
};
