import {z} from 'zod';

import {booleanColumnSchema, jsonColumnSchema} from 'database/rows';
import {Activity, activitySchema} from 'domain/activities/activity';
import {SqlExecutor} from 'services/Database';

// A corrupt JSON column counts as its default, so that the app still starts.
const rowsSchema = z
  .looseObject({
    isEnabled: booleanColumnSchema,
    rules: jsonColumnSchema.pipe(activitySchema.shape.rules).catch([]),
    availability: jsonColumnSchema.pipe(activitySchema.shape.availability).catch(null),
  })
  .array();

/** An activity that the user has never changed has no row. */
export const listActivities = async (executor: SqlExecutor): Promise<Activity[]> =>
  activitySchema.array().parse(rowsSchema.parse(await executor.queryRows('SELECT * FROM activity ORDER BY id')));

export const saveActivity = async (transaction: SqlExecutor, activity: Activity): Promise<void> => {
  // An invalid row would make every later `listActivities` fail.
  const {id, isEnabled, rules, availability, minWindowHours} = activitySchema.parse(activity);
  await transaction.runStatement(
    'INSERT OR REPLACE INTO activity (id, isEnabled, rules, availability, minWindowHours) VALUES (?, ?, ?, ?, ?)',
    [id, isEnabled, JSON.stringify(rules), JSON.stringify(availability), minWindowHours],
  );
};
