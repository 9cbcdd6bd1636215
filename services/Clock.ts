import {Instant} from 'domain/time/instant';

export interface Clock {
  getTime: () => Instant;
  /** Calls `listener` whenever the minute may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
