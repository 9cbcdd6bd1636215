import {memoize} from 'es-toolkit';

import {findNotifiedStrike, hasShownNotification, insertShownNotification, saveNotifiedStrike} from 'database/notificationRepository';
import {isLightningNotificationDue, NearbyStrike} from 'domain/alerts/nearbyStrike';
import {LocalNotification} from 'domain/notifications/localNotification';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {Notifier} from 'services/Notifier';

/** The ids that this process has shown. On a full disk, they are the only record that prevents a repeat at every sync. */
const getShownIds = memoize<(notifier: Notifier) => Set<string>>(() => new Set());

/**
 * Returns whether the id was new. The transaction keeps the app and the background task from both showing the notification.
 * It is shown before it is recorded, so a process that ends in between loses nothing; the notification centre then prevents the repeat.
 */
const showNewNotification = async (
  transaction: SqlExecutor,
  {clock, notifier}: Services,
  notification: LocalNotification,
): Promise<boolean> => {
  const shownIds = getShownIds(notifier);
  if (shownIds.has(notification.id) || (await hasShownNotification(transaction, notification.id))) {
    return false;
  }
  if (!(await notifier.listPresentedIds()).includes(notification.id)) {
    await notifier.showNotification(notification);
  }
  shownIds.add(notification.id);
  await insertShownNotification(transaction, notification.id, clock.getTime());
  return true;
};

/** Does nothing if a notification with this id has been shown before. */
export const showNotificationOnce = async (services: Services, notification: LocalNotification): Promise<void> => {
  await services.database.runTransaction(transaction => showNewNotification(transaction, services, notification));
};

/** Like `showNotificationOnce`, and also does nothing if the server or a station has just reported the same storm. */
export const showLightningNotification = (services: Services, notification: LocalNotification, strike: NearbyStrike): Promise<void> =>
  services.database.runTransaction(async transaction => {
    const isDue = isLightningNotificationDue(strike, await findNotifiedStrike(transaction, strike.locationId));
    if (isDue && (await showNewNotification(transaction, services, notification))) {
      await saveNotifiedStrike(transaction, strike);
    }
  });
