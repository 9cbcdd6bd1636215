import {Body, Equator, Horizon, Illumination, Observer} from 'astronomy-engine';
import {range} from 'es-toolkit';
import * as fc from 'fast-check';

import {getHourlyAstronomyReader} from 'domain/astronomy/hourlyAstronomy';
import {computeSunAltitude} from 'domain/astronomy/sunAltitude';
import {MINUTE_MS} from 'domain/time/instant';

const LISBON = {lat: 38.72, lon: -9.14};
const times = fc.integer({min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01')});
const positions = fc.record({lat: fc.integer({min: -90, max: 90}), lon: fc.integer({min: -180, max: 180})});

it('counts golden and blue minutes in an hour that starts with the Sun at 9°', () => {
  expect(getHourlyAstronomyReader(LISBON)(Date.parse('2025-06-01T19:00Z')).goldenBlueMinutes).toBe(44);
});

it('computes an hour of a position once', () => {
  const time = Date.parse('2025-06-01T19:00Z');

  expect(getHourlyAstronomyReader({...LISBON})(time)).toBe(getHourlyAstronomyReader({...LISBON})(time));
});

it('counts the same golden and blue minutes as sampling every minute', () => {
  fc.assert(
    fc.property(times, positions, (time, position) => {
      const minutes = range(60).filter(minute => Math.abs(computeSunAltitude(time + (minute + 0.5) * MINUTE_MS, position)) <= 6);
      expect(getHourlyAstronomyReader(position)(time).goldenBlueMinutes).toBe(minutes.length);
    }),
    {seed: 1, numRuns: 300},
  );
});

it('matches the uninterpolated Moon unless it is within 0.05° of the horizon', () => {
  fc.assert(
    fc.property(times, positions, (time, position) => {
      const date = new Date(time + 30 * MINUTE_MS);
      const observer = new Observer(position.lat, position.lon, 0);
      const {ra, dec} = Equator(Body.Moon, date, observer, true, true);
      const {altitude} = Horizon(date, observer, ra, dec);
      fc.pre(Math.abs(altitude) > 0.05);
      const expectedPercent = altitude > 0 ? 100 * Illumination(Body.Moon, date).phase_fraction : 0;
      expect(Math.abs(getHourlyAstronomyReader(position)(time).visibleMoonIllumination - expectedPercent)).toBeLessThan(0.6);
    }),
    {seed: 1, numRuns: 300},
  );
});
