import {booleanColumnSchema} from 'database/rows';
import {AlertChoices, AlertSubscription, alertSubscriptionSchema, DEFAULT_ALERT_CHOICES} from 'domain/alerts/alertSubscription';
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

/** Creates the row if the location has none. */
export const updateAlertChoices = async (transaction: SqlExecutor, locationId: string, changes: Partial<AlertChoices>): Promise<void> => {
  const [subscription] = rowsSchema.parse(
    await transaction.queryRows('SELECT * FROM alertSubscription WHERE locationId = ?', [locationId]),
  );
  await saveAlertSubscription(transaction, {locationId, pushToken: null, ...DEFAULT_ALERT_CHOICES, ...subscription, ...changes});
};

export const updatePushToken = (executor: SqlExecutor, locationId: string, pushToken: string): Promise<void> =>
  executor.runStatement('UPDATE alertSubscription SET pushToken = ? WHERE locationId = ?', [pushToken, locationId]);
