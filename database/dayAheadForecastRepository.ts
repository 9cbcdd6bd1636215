import {insertOrReplaceRows} from 'database/bulkInsert';
import {DayAheadForecast, dayAheadForecastSchema} from 'domain/stations/dayAheadForecast';
import {SqlExecutor} from 'services/Database';

export const listDayAheadForecasts = async (executor: SqlExecutor): Promise<DayAheadForecast[]> =>
  dayAheadForecastSchema.array().parse(await executor.queryRows('SELECT * FROM dayAheadForecast ORDER BY locationId, time, provider'));

/** Replaces a forecast of the same location, provider and time. */
export const insertDayAheadForecasts = (executor: SqlExecutor, forecasts: DayAheadForecast[]): Promise<void> =>
  insertOrReplaceRows(executor, 'dayAheadForecast', Object.keys(dayAheadForecastSchema.shape), forecasts);
