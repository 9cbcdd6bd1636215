import {createForecast} from 'dev/fakes/forecastFactory';
import {findHourAt, isForecastStale, selectPrimaryForecast} from 'domain/forecast';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time/instant';

const NOW = Date.parse('2026-06-01T08:20Z');

describe('isForecastStale', () => {
  it.each([
    [30, false],
    [31, true],
    [-31, true],
  ])('at an age of %i minutes is %s', (ageMinutes, expected) => {
    expect(isForecastStale(createForecast({now: NOW}), NOW + ageMinutes * MINUTE_MS)).toBe(expected);
  });
});

describe('findHourAt', () => {
  it('finds the current hour in a three-day-old forecast', () => {
    const forecast = createForecast({now: NOW - 3 * DAY_MS});

    expect(findHourAt(forecast, NOW)?.time).toBe(Date.parse('2026-06-01T08:00Z'));
  });
});

describe('selectPrimaryForecast', () => {
  const secondForecast = createForecast({now: NOW, provider: 'ifs'});

  it('selects the first provider when both were fetched together', () => {
    expect(selectPrimaryForecast([createForecast({now: NOW}), secondForecast], NOW)?.provider).toBe('gfs');
  });

  it('selects the next provider when the first was not refreshed', () => {
    expect(selectPrimaryForecast([createForecast({now: NOW - HOUR_MS}), secondForecast], NOW)?.provider).toBe('ifs');
  });

  it('selects nothing when every hour is in the past', () => {
    expect(selectPrimaryForecast([secondForecast], NOW + 30 * DAY_MS)).toBeUndefined();
  });
});
