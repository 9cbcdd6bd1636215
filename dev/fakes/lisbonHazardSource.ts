import {range} from 'es-toolkit';

import {createFakeHazardSource, createHazard, createPointShape} from 'dev/fakes/fakeHazardSource';
import {HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {Services} from 'services';
import {HazardSource} from 'services/HazardSource';

/** An alert that covers Lisbon, with an earthquake and a line of lightning off its coast. */
export const createLisbonHazardSource = ({clock, connectivity}: Services): HazardSource => {
  const now = clock.getTime();
  const alert = createHazard({title: 'Sample: thunderstorms and heavy rain', start: now - HOUR_MS, end: now + 6 * HOUR_MS});
  const earthquake = createHazard({
    id: 'earthquake-1',
    kind: 'earthquake',
    eventType: 'earthquake',
    title: 'Sample: M 5.4, 58 km W of Sines',
    severity: 'moderate',
    start: now - HOUR_MS,
    end: null,
    description: null,
    instruction: null,
    ...createPointShape({lat: 38.1, lon: -9.5}),
  });
  const strikes = range(-120, 0, 2).map(minutes => ({
    time: now + minutes * MINUTE_MS,
    lat: 38.7 + 0.1 * Math.sin(minutes),
    lon: -9.4 + minutes / 150,
    strikeCount: 1,
  }));

  const hazardSource = createFakeHazardSource(connectivity);
  hazardSource.updateFeeds({hazards: [alert, earthquake], strikes});
  return hazardSource;
};
