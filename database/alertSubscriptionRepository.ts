import {booleanColumnSchema} from 'database/rows';
import {AlertSubscription, alertSubscriptionSchema} from 'domain/alerts/alertSubscription';
import {SqlExecutor} from 'services/Database';

const rowsSchema = alertSubscriptionSchema.extend({official: booleanColumnSchema}).array();

/** A location whose alerts the user has never changed has no row. */
export const listAlertSubscriptions = async (executor: SqlExecutor): Promise<AlertSubscription[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM alertSubscription ORDER BY locationId'));

export const saveAlertSubscription = (executor: SqlExecutor, subscription: AlertSubscription): Promise<void> => {
  // An invalid row would make every later `listAlertSubscriptions` fail.
  const {locationId, official, lightningKm, pushToken} = alertSubscriptionSchema.parse(subscription);
  return executor.runStatement(
    'INSERT OR REPLACE INTO alertSubscription (locationId, official, lightningKm, pushToken) VALUES (?, ?, ?, ?)',
    [locationId, official, lightningKm, pushToken],
  );
};
