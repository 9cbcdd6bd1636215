import {compact, range, sortBy, uniqBy} from 'es-toolkit';

import {Strike, StrikeList} from 'domain/map/lightning';
import {LayerFrame, MapLayerId} from 'domain/map/mapLayer';
import {HOUR_MS, Instant, MINUTE_MS} from 'domain/time/instant';

/** The timeline reaches this far into both the past and the future. */
export const TIMELINE_RADIUS_MS = 2 * HOUR_MS;
const TIMELINE_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_FRAME_DELAY_MS = 30 * MINUTE_MS;

export interface TimelineStep {
  time: Instant;
  isObserved: boolean;
  /** Null for lightning. */
  frame: LayerFrame | null;
}

export interface Timeline {
  layerId: MapLayerId;
  fetchedAt: Instant;
  /** Oldest first. Empty where the layer is not available. */
  steps: TimelineStep[];
  strikes: Strike[];
  /** True if the layer's feed has fallen behind, so that the newest weather is missing. */
  isDelayed: boolean;
}

export const listTimelineTimes = (now: Instant): Instant[] =>
  range(now - TIMELINE_RADIUS_MS, now + TIMELINE_RADIUS_MS + 1, TIMELINE_INTERVAL_MS);

/** `frames` has the frame, or null, for each of the timeline's times. */
export const createTileTimeline = (layerId: MapLayerId, frames: (LayerFrame | null)[], now: Instant): Timeline => {
  const uniqueFrames = uniqBy(compact(frames), frame => frame.time);
  const steps = sortBy(uniqueFrames, ['time']).map(frame => ({time: frame.time, isObserved: frame.layerName === 'radar', frame}));
  return {layerId, fetchedAt: now, steps, strikes: [], isDelayed: now - (steps.at(-1)?.time ?? now) > MAX_FRAME_DELAY_MS};
};

export const createLightningTimeline = ({strikes, coverage}: StrikeList, now: Instant): Timeline => {
  // The phone's clock can be behind the server's, which must not hide the newest strikes.
  const endTime = Math.max(now, strikes.at(-1)?.time ?? now);
  const times = coverage === 'none' ? [] : listTimelineTimes(endTime).filter(time => time <= endTime);
  return {
    layerId: 'lightning',
    fetchedAt: now,
    steps: times.map(time => ({time, isObserved: true, frame: null})),
    strikes,
    isDelayed: coverage === 'stale' || coverage === 'incomplete',
  };
};
