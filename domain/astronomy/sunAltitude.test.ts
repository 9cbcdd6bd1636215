import {Body, Equator, Horizon, Observer} from 'astronomy-engine';
import * as fc from 'fast-check';

import {computeSunAltitude} from 'domain/astronomy/sunAltitude';

it('is within 0.01° of the uninterpolated altitude', () => {
  const times = fc.integer({min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01')});

  fc.assert(
    fc.property(times, fc.integer({min: -90, max: 90}), fc.integer({min: -180, max: 180}), (time, lat, lon) => {
      const observer = new Observer(lat, lon, 0);
      const {ra, dec} = Equator(Body.Sun, new Date(time), observer, true, true);
      const expectedAltitude = Horizon(new Date(time), observer, ra, dec).altitude;
      expect(Math.abs(computeSunAltitude(time, {lat, lon}) - expectedAltitude)).toBeLessThan(0.01);
    }),
    {seed: 1},
  );
});
