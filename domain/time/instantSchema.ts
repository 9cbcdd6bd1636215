import {z} from 'zod';

/** An `Instant` that the date formatters accept. They throw a `RangeError` for one beyond the range of `Date`. */
export const instantSchema = z.number().min(0).max(Date.UTC(9999, 0));
