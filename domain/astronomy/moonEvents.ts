import {Body, Equator, Horizon, Illumination, MoonPhase, Observer, SearchMoonPhase, SearchRiseSet} from 'astronomy-engine';
import {sortBy} from 'es-toolkit';

import {SUNRISE_ALTITUDE} from 'domain/astronomy/sunAltitude';
import {Position} from 'domain/position';
import {DAY_MS, Instant, TimeRange} from 'domain/time/instant';
import {getDayRange, LocalDate} from 'domain/time/localDate';

const MAX_LUNATION_DAYS = 31;
const RISE_DIRECTION = 1;
const SET_DIRECTION = -1;

/** Each principal phase, with the name of the days that follow it. */
const PRINCIPAL_PHASES = [
  {phaseAngle: 0, name: 'New moon', followingName: 'Waxing crescent'},
  {phaseAngle: 90, name: 'First quarter', followingName: 'Waxing gibbous'},
  {phaseAngle: 180, name: 'Full moon', followingName: 'Waning gibbous'},
  {phaseAngle: 270, name: 'Last quarter', followingName: 'Waning crescent'},
] as const;

export interface LunarPhase {
  name: string;
  /** 0 at new moon and 180 at full moon. */
  phaseAngle: number;
}

/** The next new moon, first quarter, full moon and last quarter, in time order. */
export const listNextPrincipalPhases = (start: Instant): (LunarPhase & {time: Instant})[] =>
  sortBy(
    PRINCIPAL_PHASES.flatMap(({name, phaseAngle}) => {
      const time = SearchMoonPhase(phaseAngle, new Date(start), MAX_LUNATION_DAYS)?.date.getTime();
      return time === undefined ? [] : [{name, phaseAngle, time}];
    }),
    ['time'],
  );

/** The phase at local noon. Only the date on which a principal phase occurs has its name. */
export const computeMoonPhase = (date: LocalDate, timezone: string): LunarPhase & {illuminationPercent: number} => {
  const {start, end} = getDayRange(date, timezone);
  const findLatestPhase = (time: Instant): (typeof PRINCIPAL_PHASES)[number] =>
    PRINCIPAL_PHASES[Math.floor(MoonPhase(new Date(time)) / 90)] ?? PRINCIPAL_PHASES[0];
  const latestPhase = findLatestPhase(end);
  const noon = new Date((start + end) / 2);
  return {
    name: latestPhase === findLatestPhase(start) ? latestPhase.followingName : latestPhase.name,
    phaseAngle: MoonPhase(noon),
    illuminationPercent: 100 * Illumination(Body.Moon, noon).phase_fraction,
  };
};

/** Null means that the event does not occur. */
export interface MoonEvents {
  moonrise: Instant | null;
  /** The one that follows `moonrise`, which can be on the next date; otherwise the date's own. */
  moonset: Instant | null;
  isUpAllDay: boolean;
}

export const computeMoonEvents = (date: LocalDate, timezone: string, {lat, lon}: Position): MoonEvents => {
  const observer = new Observer(lat, lon, 0);
  const day = getDayRange(date, timezone);
  const findEvent = (direction: number, {start, end}: TimeRange): Instant | null =>
    SearchRiseSet(Body.Moon, observer, direction, new Date(start), (end - start) / DAY_MS)?.date.getTime() ?? null;
  const isUpAtNoon = (): boolean => {
    const noon = new Date((day.start + day.end) / 2);
    const {ra, dec} = Equator(Body.Moon, noon, observer, true, true);
    // The Moon has the Sun's apparent size, so it rises at the same altitude.
    return Horizon(noon, observer, ra, dec).altitude > SUNRISE_ALTITUDE;
  };

  const moonrise = findEvent(RISE_DIRECTION, day);
  const followingMoonset = moonrise === null ? null : findEvent(SET_DIRECTION, {start: moonrise, end: moonrise + DAY_MS});
  const moonset = followingMoonset ?? findEvent(SET_DIRECTION, day);
  return {moonrise, moonset, isUpAllDay: moonrise === null && moonset === null && isUpAtNoon()};
};
