// The next rain from the radar nowcast as far as it reaches, and from the hourly forecast after that.
import {dropWhile, range, takeWhile} from 'es-toolkit';

import {findHourAt, Forecast} from 'domain/forecast';
import {Nowcast, NOWCAST_STEP_MS, NowcastStep} from 'domain/nowcast/nowcast';
import {describeIntensity, MIN_RAIN_RATE} from 'domain/nowcast/rainRate';
import {findNextRain, NextRain} from 'domain/summary/nextRain';
import {describeNextRain} from 'domain/summary/summaryText';
import {HOUR_MS, Instant, MINUTE_MS} from 'domain/time/instant';
import {TimeFormatter} from 'domain/time/timeFormatter';

/** A shorter break is too brief to go out in, and below the nowcast's accuracy. */
const MIN_DRY_PERIOD_MS = 15 * MINUTE_MS;
const INTENSITY_DURATION_MS = 2 * HOUR_MS;

export interface RainSources {
  nowcast: Nowcast | null;
  forecast: Forecast | undefined;
}

export interface IntensityStep {
  time: Instant;
  /** In mm/h. */
  rainRate: number | null;
  isFromRadar: boolean;
}

export const isWetStep = ({rainRate}: Pick<NowcastStep, 'rainRate'>): boolean => rainRate !== null && rainRate >= MIN_RAIN_RATE;

/** From the current step to the first one without data. */
const listKnownSteps = (nowcast: Nowcast | null, now: Instant): NowcastStep[] => {
  const upcomingSteps = dropWhile(nowcast?.steps ?? [], step => step.time + NOWCAST_STEP_MS <= now);
  return takeWhile(upcomingSteps, step => step.rainRate !== null);
};

const getEndTime = (steps: NowcastStep[]): Instant => Math.max(...steps.map(step => step.time + NOWCAST_STEP_MS));

const listFirstShowerSteps = (steps: NowcastStep[]): NowcastStep[] =>
  takeWhile(steps.filter(isWetStep), (step, index, wetSteps) => step.time - (wetSteps[index - 1] ?? step).time <= MIN_DRY_PERIOD_MS);

const describeShower = (steps: NowcastStep[], radarEnd: Instant, now: Instant, {formatTime}: TimeFormatter): string => {
  const start = Math.min(...steps.map(step => step.time));
  const end = getEndTime(steps);
  const isMostlySnow = steps.filter(step => step.isSnow).length > steps.length / 2;
  const noun = describeIntensity(Math.max(...steps.flatMap(step => step.rainRate ?? [])), isMostlySnow);
  const isEndKnown = end < radarEnd;
  if (start <= now) {
    return `${noun} until ${isEndKnown ? 'about' : 'at least'} ${formatTime(end)}`;
  }
  return `${noun} from ${formatTime(start)}${isEndKnown ? ` for about ${(end - start) / MINUTE_MS} min` : ''}`;
};

const findRainAfter = (forecast: Forecast | undefined, dryUntil: Instant, now: Instant): NextRain => {
  const nextRain: NextRain = forecast ? findNextRain(forecast, dryUntil) : {status: 'unknown'};
  if (nextRain.status === 'expected') {
    return {...nextRain, start: Math.max(nextRain.start, dryUntil)};
  }
  return nextRain.status === 'unknown' && dryUntil > now ? {status: 'dry', until: dryUntil} : nextRain;
};

/** "Rain from 14:25 for about 30 min" or "Dry until 18:00, then showers". */
export const describeRainOutlook = ({nowcast, forecast}: RainSources, now: Instant, timeFormatter: TimeFormatter): string => {
  const radarSteps = listKnownSteps(nowcast, now);
  const radarEnd = Math.max(now, getEndTime(radarSteps));
  const showerSteps = listFirstShowerSteps(radarSteps);
  return showerSteps.length > 0
    ? describeShower(showerSteps, radarEnd, now, timeFormatter)
    : describeNextRain(findRainAfter(forecast, radarEnd, now), now, timeFormatter);
};

/** Every five minutes of the two hours from `now`. */
export const listIntensitySteps = ({nowcast, forecast}: RainSources, now: Instant): IntensityStep[] => {
  const radarSteps = listKnownSteps(nowcast, now);
  return range(now, now + INTENSITY_DURATION_MS, NOWCAST_STEP_MS).map((time, index) => ({
    time,
    rainRate: radarSteps[index]?.rainRate ?? (forecast && findHourAt(forecast, time))?.precipitation ?? null,
    isFromRadar: index < radarSteps.length,
  }));
};
