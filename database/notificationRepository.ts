import {getRetentionTime} from 'database/retentionTime';
import {insertRow} from 'database/rows';
import {NearbyStrike, nearbyStrikeSchema} from 'domain/alerts/nearbyStrike';
import {DAY_MS, Instant} from 'domain/time/instant';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

// The server keeps acknowledgements for the same time.
const SHOWN_NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

export const hasShownNotification = async (executor: SqlExecutor, id: string): Promise<boolean> =>
  (await executor.queryRows('SELECT 1 FROM shownNotification WHERE id = ?', [id])).length > 0;

export const insertShownNotification = async (transaction: SqlExecutor, id: string, shownAt: Instant): Promise<void> => {
  const retentionTime = await getRetentionTime(transaction, shownAt);
  await transaction.runStatement('DELETE FROM shownNotification WHERE shownAt < ?', [retentionTime - SHOWN_NOTIFICATION_RETENTION_MS]);
  await insertRow(transaction, 'shownNotification', {id, shownAt});
};

/** The strike of the location's last lightning notification. */
export const findNotifiedStrike = async (executor: SqlExecutor, locationId: string): Promise<NearbyStrike | null> =>
  parseValidItems(nearbyStrikeSchema, await executor.queryRows('SELECT * FROM notifiedStrike WHERE locationId = ?', [locationId]))[0] ??
  null;

/** Does nothing if the location has been deleted. */
export const saveNotifiedStrike = (executor: SqlExecutor, {locationId, source, time, distanceKm}: NearbyStrike): Promise<void> =>
  executor.runStatement(
    'INSERT OR REPLACE INTO notifiedStrike (locationId, source, time, distanceKm) SELECT id, ?, ?, ? FROM location WHERE id = ?',
    [source, time, distanceKm, locationId],
  );
