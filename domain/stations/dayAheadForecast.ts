import {z} from 'zod';

import {Forecast} from 'domain/forecast';
import {DAY_MS} from 'domain/time/instant';

/** The temperature that a provider predicted for `time` about a day before. */
export const dayAheadForecastSchema = z.object({
  locationId: z.uuid(),
  provider: z.string(),
  time: z.int(),
  temp: z.number(),
});
export type DayAheadForecast = z.infer<typeof dayAheadForecastSchema>;

/** The hours from 24 to 48 hours after the forecast was fetched. A later fetch replaces them until they are less than a day ahead. */
export const selectDayAheadForecasts = (locationId: string, {provider, fetchedAt, hourly}: Forecast): DayAheadForecast[] =>
  hourly
    .filter(({time}) => fetchedAt + DAY_MS <= time && time < fetchedAt + 2 * DAY_MS)
    .flatMap(({time, temp}) => (temp === null ? [] : {locationId, provider, time, temp}));
