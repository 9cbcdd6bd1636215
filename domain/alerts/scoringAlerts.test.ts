import {createHazard} from 'dev/fakes/fakeHazardSource';
import {listScoringAlerts} from 'domain/alerts/scoringAlerts';
import {HOUR_MS} from 'domain/time/instant';

it.each([
  ['severe', 'wind', 12, true],
  ['extreme', 'flood', 48, true],
  ['severe', 'a type that a later server adds', 12, true],
  ['moderate', 'thunderstorm', 3, true],
  ['moderate', 'thunderstorm', 4, false],
  ['minor', 'thunderstorm', 1, false],
  ['moderate', 'wind', 1, false],
  ['extreme', 'heat', 12, false],
  ['severe', 'marine', 12, false],
  ['severe', 'fire_weather', 12, false],
])('sets capsScore for a %s alert of %s that lasts %i h to %s', (severity, eventType, hourCount, expectedCapsScore) => {
  const alert = createHazard({severity, eventType, start: 0, end: hourCount * HOUR_MS});

  expect(listScoringAlerts([alert], 'current')[0].capsScore).toBe(expectedCapsScore);
});

it('ignores a hazard that is no official alert', () => {
  expect(listScoringAlerts([createHazard({kind: 'earthquake'})], 'current')).toEqual([]);
});

it.each(['none', 'stale', 'incomplete', undefined])('is unknown without alerts when the coverage is %s', coverageStatus => {
  expect(listScoringAlerts([], coverageStatus)).toBeNull();
});

it('keeps an alert from a stale report', () => {
  expect(listScoringAlerts([createHazard()], 'stale')).toHaveLength(1);
});
