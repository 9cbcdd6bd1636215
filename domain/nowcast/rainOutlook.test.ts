import * as fc from 'fast-check';

import {createNowcast} from 'dev/fakes/fakeNowcastSource';
import {createForecast} from 'dev/fakes/forecastFactory';
import {describeRainOutlook, isWetStep, listIntensitySteps} from 'domain/nowcast/rainOutlook';
import {createTimeFormatter} from 'domain/time/timeFormatter';

const OBSERVED_AT = Date.parse('2026-06-01T14:00Z');
const NOW = Date.parse('2026-06-01T14:07Z');
const RAIN = {precipitation: 2, rainProb: 90, weatherCode: 63};

const createHourlyForecast = scenario => createForecast({now: NOW, timezone: 'UTC', scenario});
const DRY_FORECAST = createHourlyForecast(() => ({}));
const WET_FORECAST = createHourlyForecast(() => RAIN);

/** Each period is a range of minutes after `OBSERVED_AT`. */
const createShowers = (periods, rainRate = 3, isSnow = false) =>
  createNowcast(OBSERVED_AT, lead => (periods.some(([start, end]) => lead >= start && lead < end) ? rainRate : 0), isSnow);

const describeOutlook = (nowcast, forecast) => describeRainOutlook({nowcast, forecast}, NOW, createTimeFormatter('UTC', true));

describe('describeRainOutlook', () => {
  it('gives the start and duration of a coming shower', () => {
    expect(describeOutlook(createShowers([[25, 55]]), DRY_FORECAST)).toBe('Rain from 14:25 for about 30 min');
  });

  it('gives no duration for rain that outlasts the nowcast', () => {
    expect(describeOutlook(createShowers([[100, 999]]), DRY_FORECAST)).toBe('Rain from 15:40');
  });

  it('gives the end of the current rain', () => {
    expect(describeOutlook(createShowers([[0, 40]]), DRY_FORECAST)).toBe('Rain until about 14:40');
  });

  it('promises no end where the radar data runs out', () => {
    const nowcast = createNowcast(OBSERVED_AT, lead => (lead < 40 ? 3 : null));

    expect(describeOutlook(nowcast, DRY_FORECAST)).toBe('Rain until at least 14:40');
  });

  it.each([
    [0.3, false, 'Light rain'],
    [12, false, 'Heavy rain'],
    [2, true, 'Snow'],
  ])('calls %d mm/h with isSnow %s "%s"', (rainRate, isSnow, expected) => {
    expect(describeOutlook(createShowers([[25, 55]], rainRate, isSnow), DRY_FORECAST)).toBe(`${expected} from 14:25 for about 30 min`);
  });

  it.each([
    [10, 'Rain from 14:20 for about 60 min'],
    [15, 'Rain from 14:20 for about 10 min'],
  ])('with a break of %d minutes, says "%s"', (breakMinutes, expected) => {
    const secondShower = [30 + breakMinutes, 80];

    expect(describeOutlook(createShowers([[20, 30], secondShower]), DRY_FORECAST)).toBe(expected);
  });

  it('ignores a shower that has passed', () => {
    expect(describeOutlook(createShowers([[0, 5]]), DRY_FORECAST)).toBe('Dry for the next 24 hours');
  });

  it('prefers a dry radar to a wet forecast for as long as the radar reaches', () => {
    expect(describeOutlook(createShowers([]), WET_FORECAST)).toBe('Dry until 16:05, then rain');
  });

  it('uses the hourly forecast without radar', () => {
    const forecast = createHourlyForecast(({localHour}) => (localHour === 15 ? RAIN : {}));

    expect(describeOutlook(null, forecast)).toBe('Dry until 15:00, then rain');
  });

  it('claims no dry weather beyond the radar without a forecast', () => {
    expect(describeOutlook(createShowers([]), undefined)).toBe('Dry until at least 16:05');
  });

  it('does not call missing radar data dry', () => {
    const nowcast = createNowcast(OBSERVED_AT, () => null);

    expect(describeOutlook(nowcast, undefined)).toBe('No rain forecast available');
  });
});

describe('listIntensitySteps', () => {
  it('continues with the hourly forecast where the radar data runs out', () => {
    const nowcast = createNowcast(OBSERVED_AT, lead => (lead < 15 ? 5 : null));

    const steps = listIntensitySteps({nowcast, forecast: WET_FORECAST}, NOW);

    expect(steps.map(step => step.rainRate)).toEqual([5, 5, ...Array(22).fill(2)]);
  });

  it('is wet now exactly when the text says so', () => {
    const ratesArbitrary = fc.array(fc.constantFrom(null, 0, 0, 0.05, 0.1, 4), {minLength: 25, maxLength: 25});
    const property = fc.property(ratesArbitrary, fc.constantFrom(DRY_FORECAST, WET_FORECAST), (rates, forecast) => {
      const nowcast = createNowcast(OBSERVED_AT, lead => rates[lead / 5]);
      const [currentStep] = listIntensitySteps({nowcast, forecast}, NOW);

      expect(isWetStep(currentStep)).toBe(!/^Dry| from /.test(describeOutlook(nowcast, forecast)));
    });

    fc.assert(property, {seed: 1});
  });
});
