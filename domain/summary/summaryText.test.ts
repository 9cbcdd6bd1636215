import * as fc from 'fast-check';

import {createForecast} from 'dev/fakes/forecastFactory';
import {findNextRain} from 'domain/summary/nextRain';
import {describeExtremes, describeNextRain} from 'domain/summary/summaryText';
import {HOUR_MS} from 'domain/time/instant';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

// Monday, 08:20 in Lisbon.
const NOW = Date.parse('2026-06-01T07:20:00Z');
const CURRENT_HOUR_START = Date.parse('2026-06-01T07:00:00Z');

const DRY = {};
const RAIN = {precipitation: 2, rainProb: 90, weatherCode: 63};
const SNOW = {...RAIN, weatherCode: 73};
const LIKELY = {rainProb: 60};
const MISSING = {precipitation: null, rainProb: null, weatherCode: null};

/** `hours` start with the current one; the others are dry. */
const createForecastWith = hours => createForecast({now: NOW, scenario: ({time}) => hours[(time - CURRENT_HOUR_START) / HOUR_MS] ?? DRY});

it.each([
  ['Dry for the next 24 hours', []],
  ['Dry for the next 24 hours', [...Array(25).fill(DRY), RAIN]],
  ['Dry until 10:00, then rain', [DRY, DRY, RAIN]],
  ['Dry until tomorrow 07:00, then snow', [...Array(23).fill(DRY), SNOW]],
  ['Dry until 09:00, then showers likely', [DRY, LIKELY]],
  ['Dry until 09:00, then snow likely', [DRY, LIKELY, SNOW]],
  ['Rain until 10:00', [RAIN, RAIN]],
  ['Rain until Wed 08:00', Array(48).fill(RAIN)],
  ['Rain now', [RAIN, MISSING]],
  ['Dry until at least 10:00', [DRY, DRY, MISSING, RAIN]],
  ['No rain forecast available', [MISSING]],
])('describes the next rain as "%s"', (expectedText, hours) => {
  const nextRain = findNextRain(createForecastWith(hours), NOW);

  expect(describeNextRain(nextRain, NOW, createTimeFormatter('Europe/Lisbon', true))).toBe(expectedText);
});

it('does not call the time before the first forecast hour dry', () => {
  const forecast = createForecast({now: NOW + 40 * HOUR_MS});

  expect(findNextRain(forecast, NOW)).toEqual({status: 'unknown'});
});

it('ends the dry period exactly at the first hour that is wet or has no data', () => {
  const property = fc.property(fc.integer({min: 1, max: 24}), fc.constantFrom(RAIN, SNOW, LIKELY, MISSING), (dryHourCount, nextHour) => {
    const {start, until} = findNextRain(createForecastWith([...Array(dryHourCount).fill(DRY), nextHour]), NOW);

    expect(start ?? until).toBe(CURRENT_HOUR_START + dryHourCount * HOUR_MS);
  });

  fc.assert(property, {seed: 1, numRuns: 40});
});

it('names strong gusts, very high UV and frost in the given units', () => {
  const forecast = createForecastWith([{gust: 50}, {uv: 9}, {temp: -5}]);

  expect(describeExtremes(forecast, NOW, UNITS_BY_MEASUREMENT_SYSTEM.us)).toBe('Gusts up to 31 mph · UV up to 9 · Frost, down to 23°');
});

it('names no extremes for missing values', () => {
  const forecast = createForecast({now: NOW, scenario: () => ({gust: null, uv: null, temp: null})});

  expect(describeExtremes(forecast, NOW, METRIC_UNITS)).toBe('');
});
