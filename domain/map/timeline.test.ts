import {range} from 'es-toolkit';
import * as fc from 'fast-check';

import {selectFrame} from 'domain/map/mapLayer';
import {createLightningTimeline, createTileTimeline, listTimelineTimes} from 'domain/map/timeline';
import {MINUTE_MS} from 'domain/time/instant';

// Times are in minutes from now.
const createRadarTimeline = frameMinutes => {
  const frames = frameMinutes.map(minutes => ({layerName: 'radar', time: minutes * MINUTE_MS}));
  const selectedFrames = listTimelineTimes(0).map(time => selectFrame(frames, time));
  return createTileTimeline('radar', selectedFrames, 0);
};

const listStepMinutes = ({steps}) => steps.map(step => step.time / MINUTE_MS);

it('has each frame of a 15-minute feed once', () => {
  expect(listStepMinutes(createRadarTimeline([-57, -42, -27, -12]))).toEqual([-57, -42, -27, -12]);
});

it('ends with the newest observation, whatever its delay', () => {
  const property = fc.property(fc.integer({min: -60, max: -1}), fc.integer({min: 1, max: 10}), (newestMinutes, lastGapMinutes) => {
    const earlierMinutes = range(-60, 1, 10).map(minutes => minutes + newestMinutes - lastGapMinutes);

    expect(listStepMinutes(createRadarTimeline([...earlierMinutes, newestMinutes])).at(-1)).toBe(newestMinutes);
  });

  fc.assert(property, {seed: 1});
});

it.each([
  [-30, false],
  [-31, true],
])('with the last frame at %d minutes, isDelayed is %s', (minutes, expected) => {
  expect(createRadarTimeline([minutes]).isDelayed).toBe(expected);
});

it('has no future steps for lightning', () => {
  expect(listStepMinutes(createLightningTimeline({strikes: [], coverage: 'current'}, 0))).toEqual(range(-120, 1, 10));
});

it("reaches a strike that is ahead of the phone's clock", () => {
  const strikes = [{lat: 0, lon: 0, strikeCount: 1, time: 2 * MINUTE_MS}];

  expect(listStepMinutes(createLightningTimeline({strikes, coverage: 'current'}, 0)).at(-1)).toBe(2);
});

it('has no steps where no lightning feed covers the area', () => {
  expect(createLightningTimeline({strikes: [], coverage: 'none'}, 0).steps).toEqual([]);
});
