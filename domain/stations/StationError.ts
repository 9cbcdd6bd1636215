export const STATION_FAILURES = ['unreachable', 'unauthorised', 'no data'] as const;
export type StationFailure = (typeof STATION_FAILURES)[number];

/** An anticipated failure to read a station. `message` is logged, so it must contain no key, URL or response text. */
export class StationError extends Error {
  override readonly name = 'StationError';
  readonly failure: StationFailure;

  constructor(failure: StationFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
