import {listAlertSubscriptions} from 'database/alertSubscriptionRepository';
import {StationOverview} from 'domain/stations/pollState';
import {StationReading} from 'domain/stations/reading';
import {findNewStrike} from 'domain/stations/strikes';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {formatDistanceKm} from 'domain/units';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {readLocationUnits} from 'store/locationUnits';
import {showLightningNotification} from 'store/notifications';

/** Null while the location's lightning alerts are off. */
const readLightningKm = async (executor: SqlExecutor, locationId: string): Promise<number | null> =>
  (await listAlertSubscriptions(executor)).find(subscription => subscription.locationId === locationId)?.lightningKm ?? null;

/** Notifies if `reading` adds a strike to `pollState` that is within the linked location's lightning distance. */
export const notifyOfNewStrike = async (
  services: Services,
  {station, pollState, location}: StationOverview,
  reading: StationReading,
): Promise<void> => {
  const {clock, database, regionSettings} = services;
  const strike = findNewStrike(reading, pollState.reading, clock.getTime());
  if (strike === null || location === null) {
    return;
  }
  const lightningKm = await readLightningKm(database, location.id);
  if (lightningKm === null || Math.round(strike.distanceKm) > lightningKm) {
    return;
  }
  const distanceText = formatDistanceKm(strike.distanceKm, await readLocationUnits(services, location.id));
  const timeText = createTimeFormatter(location.timezone, regionSettings.uses24HourClock).formatTime(strike.time);
  await showLightningNotification(
    services,
    {
      id: `station-${station.id}-${strike.time}`,
      channel: 'lightning',
      title: `Lightning ${distanceText} from ${station.name}`,
      body: `Your station detected a strike at ${timeText}.`,
      target: {type: 'station', locationId: location.id, stationId: station.id},
      isTimeSensitive: true,
    },
    {...strike, locationId: location.id, source: 'station'},
  );
};
