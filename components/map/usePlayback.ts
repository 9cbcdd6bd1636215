import {useFocusEffect} from '@react-navigation/native';
import {clamp} from 'es-toolkit';
import {useCallback, useEffect, useState} from 'react';

import {findNearestInTime} from 'domain/map/mapLayer';
import {TimelineStep} from 'domain/map/timeline';
import {Instant} from 'domain/time/instant';
import {useNow} from 'hooks/useNow';

const LOOP_DURATION_MS = 7500;
const MIN_STEP_DURATION_MS = 300;
const MAX_STEP_DURATION_MS = 800;
const LAST_STEP_DURATION_MS = 1500;

export interface Playback {
  step: TimelineStep | undefined;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Pauses at the step nearest to `time`. */
  selectTime: (time: Instant) => void;
}

/** Plays `steps` in a loop. It waits at each step until the page shows its tiles. */
export const usePlayback = (steps: TimelineStep[], shownTileUrlTemplate: string | null): Playback => {
  const now = useNow();
  // An offset instead of an instant, so that a map that was left open does not fall behind.
  const [offsetMs, setOffsetMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);

  const step = findNearestInTime(steps, now + offsetMs);
  const followingStep = step && steps[steps.indexOf(step) + 1];
  const nextTime = (followingStep ?? steps[0])?.time;
  const isStepShown = !step?.frame || step.frame.tileUrlTemplate === shownTileUrlTemplate;
  const durationMs = followingStep
    ? clamp(LOOP_DURATION_MS / steps.length, MIN_STEP_DURATION_MS, MAX_STEP_DURATION_MS)
    : LAST_STEP_DURATION_MS;

  useEffect(() => {
    if (isPlaying && isStepShown && nextTime !== undefined) {
      const timeoutId = setTimeout(() => setOffsetMs(nextTime - now), durationMs);
      return () => clearTimeout(timeoutId);
    }
  }, [isPlaying, isStepShown, nextTime, now, durationMs]);

  const pauseAtOffset = useCallback((newOffsetMs: number) => {
    setIsPlaying(false);
    setOffsetMs(newOffsetMs);
  }, []);
  // Leaving the screen returns the timeline to the present.
  useFocusEffect(useCallback(() => () => pauseAtOffset(0), [pauseAtOffset]));

  const togglePlayback = useCallback(() => setIsPlaying(wasPlaying => !wasPlaying), []);
  const selectTime = useCallback((time: Instant) => pauseAtOffset(time - now), [pauseAtOffset, now]);
  return {step, isPlaying, togglePlayback, selectTime};
};
