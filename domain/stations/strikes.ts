import {NearbyStrike} from 'domain/alerts/nearbyStrike';
import {StationLightning, StationReading} from 'domain/stations/reading';
import {getAgeMs} from 'domain/time/age';
import {HOUR_MS, Instant, MINUTE_MS} from 'domain/time/instant';

const MAX_NEW_STRIKE_AGE_MS = 15 * MINUTE_MS;
const MAX_ACTIVE_STRIKE_AGE_MS = HOUR_MS;

const isRecent = (time: Instant, now: Instant): boolean => getAgeMs(time, now) <= MAX_NEW_STRIKE_AGE_MS;

/** The strike of the last few minutes that `reading` has and `previousReading` lacks. */
export const findNewStrike = (
  {lightning}: StationReading,
  previousReading: StationReading | null,
  now: Instant,
): Pick<NearbyStrike, 'time' | 'distanceKm'> | null => {
  const {count = 0, km = null, lastStrike = null} = lightning ?? {};
  if (km === null || lastStrike === null || lastStrike === previousReading?.lightning?.lastStrike) {
    return null;
  }
  if (isRecent(lastStrike, now)) {
    return {time: lastStrike, distanceKm: km};
  }
  // A gateway's clock or time zone can be wrong, but a count that has risen since a recent reading also proves that the strike is new.
  const hasCountRisen = previousReading?.lightning && count > previousReading.lightning.count;
  return hasCountRisen && isRecent(previousReading.observation.time, now) ? {time: now, distanceKm: km} : null;
};

/** The distance of the last strike, unless it is so old that its storm has passed. */
export const findActiveStrikeKm = ({km, lastStrike}: StationLightning, now: Instant): number | null =>
  lastStrike !== null && getAgeMs(lastStrike, now) <= MAX_ACTIVE_STRIKE_AGE_MS ? km : null;
