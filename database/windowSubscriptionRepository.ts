import {insertRow} from 'database/rows';
import {WindowSubscription, windowSubscriptionSchema} from 'domain/activities/windowSubscription';
import {Instant} from 'domain/time/instant';
import {SqlExecutor} from 'services/Database';

/** The earliest comes first. */
export const listWindowSubscriptions = async (executor: SqlExecutor): Promise<WindowSubscription[]> =>
  windowSubscriptionSchema.array().parse(await executor.queryRows('SELECT * FROM windowSubscription ORDER BY start, id'));

/** Replaces the subscriptions of the same location and activity that overlap it. */
export const saveWindowSubscription = async (transaction: SqlExecutor, subscription: WindowSubscription): Promise<void> => {
  // An invalid row would make every later `listWindowSubscriptions` fail.
  const row = windowSubscriptionSchema.parse(subscription);
  await transaction.runStatement('DELETE FROM windowSubscription WHERE locationId = ? AND activityId = ? AND start < ? AND "end" > ?', [
    row.locationId,
    row.activityId,
    row.end,
    row.start,
  ]);
  await insertRow(transaction, 'windowSubscription', row);
};

export const deleteWindowSubscription = (executor: SqlExecutor, id: string): Promise<void> =>
  executor.runStatement('DELETE FROM windowSubscription WHERE id = ?', [id]);

export const deleteEndedWindowSubscriptions = (executor: SqlExecutor, now: Instant): Promise<void> =>
  executor.runStatement('DELETE FROM windowSubscription WHERE "end" <= ?', [now]);
