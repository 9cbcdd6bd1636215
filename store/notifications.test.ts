import {saveLocation} from 'dev/fakes/fakeServices';
import {showLightningNotification, showNotificationOnce} from 'store/notifications';
import {createTestServices} from 'tests/support/testServices';

const createNotification = id => ({
  id,
  channel: 'alerts',
  title: 'Title',
  body: 'Body',
  target: {type: 'location', locationId: 'location'},
});

const listShownIds = ({notifier}) => notifier.shownNotifications.map(({id}) => id);

describe('showNotificationOnce', () => {
  const notification = createNotification('first');

  it('shows a notification once when two callers race', async () => {
    const services = createTestServices();

    await Promise.all([showNotificationOnce(services, notification), showNotificationOnce(services, notification)]);

    expect(listShownIds(services)).toEqual(['first']);
  });

  it('does not repeat a notification that the user has dismissed', async () => {
    const services = createTestServices();
    await showNotificationOnce(services, notification);
    await services.notifier.cancelNotification('first');

    await showNotificationOnce(services, notification);

    expect(listShownIds(services)).toEqual(['first']);
  });

  it('does not repeat a notification in a new process', async () => {
    const services = createTestServices();
    await showNotificationOnce(services, notification);
    const restartedServices = {...createTestServices(), database: services.database};

    await showNotificationOnce(restartedServices, notification);

    expect(listShownIds(restartedServices)).toEqual([]);
  });

  it('does not repeat a notification that was shown but not recorded', async () => {
    const services = createTestServices();
    await services.notifier.showNotification(notification);

    await showNotificationOnce(services, notification);

    expect(listShownIds(services)).toEqual(['first']);
  });

  it('shows a notification whose first attempt failed', async () => {
    const services = createTestServices();
    jest.spyOn(services.notifier, 'showNotification').mockRejectedValueOnce(new Error('Native failure'));
    await expect(showNotificationOnce(services, notification)).rejects.toThrow('Native failure');

    await showNotificationOnce(services, notification);

    expect(listShownIds(services)).toEqual(['first']);
  });
});

describe('showLightningNotification', () => {
  it('compares each strike with the last notified one, not with the last dropped one', async () => {
    const services = createTestServices();
    const strike = {locationId: (await saveLocation(services)).id, time: services.clock.getTime()};

    await showLightningNotification(services, createNotification('12 km'), {...strike, source: 'server', distanceKm: 12});
    await showLightningNotification(services, createNotification('9 km'), {...strike, source: 'station', distanceKm: 9});
    await showLightningNotification(services, createNotification('6 km'), {...strike, source: 'station', distanceKm: 6});

    expect(listShownIds(services)).toEqual(['12 km', '6 km']);
  });
});
