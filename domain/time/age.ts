import {minBy} from 'es-toolkit';

import {Instant, MINUTE_MS} from 'domain/time/instant';

/**
 * A `time` in the future means that the clock was set back, and counts as that old. The exception is the next minute, because `now` can
 * be floored to the minute: there the age is negative.
 */
export const getAgeMs = (time: Instant, now: Instant): number => (time - now >= MINUTE_MS ? time - now : now - time);

/** The first of `items` wins a tie. */
export const findLatestFetched = <Item extends {fetchedAt: Instant}>(items: Item[], now: Instant): Item | undefined =>
  minBy(items, ({fetchedAt}) => getAgeMs(fetchedAt, now));
