import {Instant} from 'domain/time/instant';
import {Clock} from 'services/Clock';
import {createEmitter} from 'utils/emitter';

export interface FakeClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

/** A clock that stands still between calls of `advanceTime`. */
export const createFakeClock = (startTime: Instant): FakeClock => {
  const changes = createEmitter();
  let time = startTime;
  return {
    getTime: () => time,
    subscribe: changes.subscribe,
    advanceTime: durationMs => {
      time += durationMs;
      changes.emit();
    },
  };
};
